import {
  ASSESSMENT_AREAS,
  ASSESSMENT_LABELS,
  ASSESSMENT_SECTIONS,
  getLevelFieldName,
  MAX_TYPED_SECTION_LENGTH,
} from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/Input';
import { spacing } from '../../theme';
import { LevelPicker } from './LevelPicker';

function SectionField({ section, autosave: { content, changeField, saveChanges }, inputRef, errorMessage }) {
  const { t, i18n } = useTranslation('assessments');
  const label = ASSESSMENT_LABELS[i18n.language][section];
  const levelName = getLevelFieldName(section);
  const text = content[section];
  const hint = text.length >= MAX_TYPED_SECTION_LENGTH ? t('sectionFull') : undefined;

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} isOptional={section !== 'summary'}>
      {ASSESSMENT_AREAS.includes(section) && (
        <LevelPicker
          label={label}
          value={content[levelName]}
          onChange={(level) => changeField(levelName, level)}
        />
      )}
      <Input
        ref={inputRef}
        multiline
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        isInvalid={Boolean(errorMessage)}
        // A text that was merged with a colleague's can exceed the limit, and must not be truncated.
        maxLength={Math.max(MAX_TYPED_SECTION_LENGTH, text.length)}
        placeholder={t(`placeholders.${section}`)}
        scrollEnabled={false}
        value={text}
        onBlur={saveChanges}
        onChangeText={(value) => changeField(section, value)}
      />
    </Field>
  );
}

/** `autosave` is a result of `useAutosave`. `summaryProps` holds the summary's `inputRef` and `errorMessage`. */
export function AssessmentFields({ autosave, summaryProps }) {
  return (
    <View style={styles.fields}>
      {ASSESSMENT_SECTIONS.map((section) => (
        <SectionField
          key={section}
          section={section}
          autosave={autosave}
          {...(section === 'summary' && summaryProps)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl, paddingTop: spacing.xs },
});

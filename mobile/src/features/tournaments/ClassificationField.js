import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/Input';
import { spacing } from '../../theme';
import {
  createClassificationOptions,
  normalizeClassificationValue,
  STANDARD_VALUES,
} from './classifications';
import { useClassifications } from './hooks';

const OTHER_VALUE = null;

/** A category or a level, by `kind`: a standard one, one that the catalogue already uses, or a typed one. */
export function ClassificationField({ name, kind, label }) {
  const { t } = useTranslation('tournaments');
  const { field, fieldState } = useController({ name });
  const { data: classifications } = useClassifications();
  const [isTyping, setIsTyping] = useState(false);
  const values = [...STANDARD_VALUES[kind], ...(classifications?.[kind] ?? []), !isTyping && field.value];
  const otherOption = { value: OTHER_VALUE, label: t('fields.other') };

  function selectValue(value) {
    setIsTyping(value === OTHER_VALUE);
    field.onChange(value ?? '');
  }

  return (
    <Field field={field} label={label} errorMessage={fieldState.error?.message}>
      <View style={styles.controls}>
        <ChipGroup
          label={label}
          options={[...createClassificationOptions(kind, values.filter(Boolean)), otherOption]}
          value={isTyping ? OTHER_VALUE : normalizeClassificationValue(kind, field.value)}
          onChange={selectValue}
        />
        {isTyping && (
          <Input
            autoFocus
            aria-label={t(`fields.otherLabels.${kind}`)}
            placeholder={t(`fields.otherLabels.${kind}`)}
            enterKeyHint="done"
            isInvalid={fieldState.invalid}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});

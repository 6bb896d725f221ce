import { MAX_OBJECTIVE_ITEM_COUNT } from '@tamis/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../theme';
import { createRow } from './rows';

/** `rowArray` is the form's field array of `rows`. */
export function ObjectiveRowFields({ rowArray: { fields, append, remove } }) {
  const { t } = useTranslation('objectives');

  return (
    <>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          multiline
          name={`rows.${index}.text`}
          label={t('form.label', { number: index + 1 })}
          placeholder={index === 0 ? t('form.placeholder') : undefined}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          style={styles.input}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon={X}
                variant="plain"
                label={t('form.remove', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_OBJECTIVE_ITEM_COUNT && (
        <Button variant="secondary" icon={Plus} label={t('form.add')} onPress={() => append(createRow())} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, paddingBottom: spacing.md },
});

import { MAX_REMARK_LENGTH } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { createRequiredTextSchema } from '../../utils/validation';

export const remarkBodySchema = createRequiredTextSchema(MAX_REMARK_LENGTH);

export function RemarkBodyField(fieldProps) {
  const { t } = useTranslation('remarks');

  return (
    <TextField
      multiline
      name="body"
      label={t('body')}
      placeholder={t('bodyPlaceholder')}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 132 },
});

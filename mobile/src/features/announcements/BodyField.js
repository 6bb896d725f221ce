import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/form/TextField';

export function BodyField({ hint }) {
  const { t } = useTranslation('announcements');
  return <TextField multiline name="body" label={t('form.body')} hint={hint} style={styles.input} />;
}

const styles = StyleSheet.create({
  input: { minHeight: 128 },
});

import { yupResolver } from '@hookform/resolvers/yup';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PasswordField } from '../../components/form/PasswordField';
import { sizes, spacing } from '../../theme';
import { createCurrentPasswordSchema } from '../../utils/validation';

const schema = object({ password: createCurrentPasswordSchema() });

// Keeps the error and the button above the keyboard.
const KEYBOARD_OFFSET = 2 * sizes.control + spacing.xl;

export function PdfPasswordForm({ hasFailed, onSubmit }) {
  const { t } = useTranslation('files');
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { password: '' } });
  const { setError } = form;
  const submitForm = form.handleSubmit(({ password }) => onSubmit(password));

  useEffect(() => {
    if (hasFailed) {
      setError('password', { message: t('viewer.wrongPassword') }, { shouldFocus: true });
    }
  }, [hasFailed, setError, t]);

  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
        <EmptyState icon={Lock} title={t('viewer.lockedTitle')} message={t('viewer.lockedMessage')}>
          <View style={styles.form}>
            <PasswordField
              name="password"
              label={t('viewer.password')}
              // The password manager would offer the account's password.
              autoComplete="off"
              onSubmitEditing={submitForm}
            />
            <Button label={t('viewer.unlock')} onPress={submitForm} />
          </View>
        </EmptyState>
      </KeyboardAwareScrollView>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  form: { alignSelf: 'stretch', gap: spacing.lg, marginTop: spacing.lg },
});

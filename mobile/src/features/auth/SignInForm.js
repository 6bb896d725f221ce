import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/form/EmailField';
import { PasswordField } from '../../components/form/PasswordField';
import { Text } from '../../components/Text';
import { useAccountStore } from '../../services/accountStore';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { createCurrentPasswordSchema, createEmailSchema } from '../../utils/validation';
import { requestSignIn } from './api';
import { useSignIn } from './hooks';
import { OrganisationSheet } from './OrganisationSheet';

const schema = object({ email: createEmailSchema(), password: createCurrentPasswordSchema() });

export function SignInForm({ onForgotPassword }) {
  const { t } = useTranslation('auth');
  const completeSignIn = useSignIn();
  const signOutCode = useAccountStore((state) => state.signOutCode);
  const [error, setError] = useState(signOutCode && { code: signOutCode });
  const [organisations, setOrganisations] = useState([]);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: '', password: '' } });

  async function submitCredentials(credentials) {
    setError(null);
    setOrganisations([]);
    try {
      await completeSignIn(await requestSignIn(credentials));
    } catch (signInError) {
      if (signInError.code === 'ORGANISATION_REQUIRED') {
        setOrganisations(signInError.details.organisations);
      } else {
        setError(signInError);
      }
    }
  }

  function submitForm(organisation) {
    return form.handleSubmit((values) => submitCredentials({ ...values, org_id: organisation?.id }))();
  }

  return (
    <FormProvider {...form}>
      <View style={styles.form}>
        {error && <Banner tone="danger" message={getErrorMessage(error)} />}
        <EmailField name="email" label={t('email')} autoComplete="username" nextFieldName="password" />
        <View style={styles.passwordGroup}>
          <PasswordField
            name="password"
            label={t('password')}
            enterKeyHint="go"
            onSubmitEditing={() => submitForm()}
          />
          <Button
            variant="link"
            label={t('signIn.forgotPassword')}
            style={styles.forgotPassword}
            onPress={() => onForgotPassword(form.getValues('email'))}
          />
          <Button
            label={t('signIn.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={() => submitForm()}
          />
        </View>
        <Text variant="caption" tone="secondary" isCentered style={styles.note}>
          {error?.code === 'ACCOUNT_SUSPENDED' ? t('signIn.suspendedNote') : t('signIn.invitationNote')}
        </Text>
      </View>
      <OrganisationSheet
        organisations={organisations}
        onSelect={submitForm}
        onClose={() => setOrganisations([])}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  // Shares a tall phone's spare height with the hero above.
  form: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  passwordGroup: { gap: spacing.xs },
  forgotPassword: { alignSelf: 'flex-end' },
  note: { marginTop: spacing.lg },
});

import { yupResolver } from '@hookform/resolvers/yup';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatEmail } from '../../features/accounts/formatters';
import { requestPasswordReset } from '../../features/auth/api';
import { createEmailSchema } from '../../utils/validation';

const schema = object({ email: createEmailSchema() });

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const [recipient, setRecipient] = useState(null);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: route.params.email } });

  if (recipient) {
    return (
      <Screen isScrollable title={t('forgotPassword.title')}>
        <EmptyState
          icon={MailCheck}
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage', { email: formatEmail(recipient) })}
          actionLabel={t('backToSignIn')}
          onAction={() => navigation.goBack()}
        >
          <Button
            variant="link"
            label={t('forgotPassword.changeAddress')}
            onPress={() => setRecipient(null)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('forgotPassword.title')}
      submitLabel={t('forgotPassword.submit')}
      onSubmit={requestPasswordReset}
      onSuccess={() => setRecipient(form.getValues('email').trim())}
    >
      <Text tone="secondary">{t('forgotPassword.instructions')}</Text>
      <EmailField name="email" label={t('email')} />
    </FormScreen>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, ref } from 'yup';
import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { showToast } from '../../components/toast';
import { EmailChangeEffects } from '../../features/accounts/EmailChangeEffects';
import { useManagedAccount, useUpdateAccount } from '../../features/accounts/hooks';
import { createEmailSchema, createMessage } from '../../utils/validation';

const schema = object({
  email: createEmailSchema()
    .lowercase()
    .notOneOf([ref('$currentEmail')], createMessage('accounts:correctEmail.unchanged')),
});

export function CorrectEmailScreen({ route }) {
  const { t } = useTranslation('accounts');
  const accountQuery = useManagedAccount(route.params.accountId);

  return (
    <RecordFormLoader query={accountQuery} title={t('correctEmail.title')}>
      {(account) => <CorrectEmailForm account={account} />}
    </RecordFormLoader>
  );
}

function CorrectEmailForm({ account }) {
  const { t } = useTranslation('accounts');
  const updateAccount = useUpdateAccount(account.id);
  const form = useForm({
    resolver: yupResolver(schema),
    context: { currentEmail: account.email },
    defaultValues: { email: account.email },
  });

  async function saveEmail(values) {
    const { email, status, invited_at } = await updateAccount.mutateAsync(values);
    const isLinkSent = status === 'invited' && invited_at !== null;
    showToast({ message: isLinkSent ? t('invitationSent', { email }) : t('correctEmail.success') });
  }

  return (
    <FormScreen
      form={form}
      title={t('correctEmail.title')}
      subtitle={account.display_name}
      fieldNamesByErrorCode={{ EMAIL_TAKEN: 'email', VALIDATION_FAILED: 'email' }}
      onSubmit={saveEmail}
    >
      <EmailField name="email" label={t('fields.email')} autoComplete="off" />
      <EmailChangeEffects account={account} />
    </FormScreen>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAdapters } from '../../adapters/AdaptersContext';
import { FormScreen } from '../../components/form/FormScreen';
import { NameField } from '../../components/form/NameField';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { showToast } from '../../components/toast';
import { formatEmail } from '../../features/accounts/formatters';
import { useManagedAccount, useUpdateAccount } from '../../features/accounts/hooks';
import { LocaleField } from '../../features/accounts/LocaleField';
import { RoleField } from '../../features/accounts/RoleField';
import { useAccount } from '../../services/accountStore';
import { pickChangedFields } from '../../utils/forms';
import { createRequiredTextSchema } from '../../utils/validation';

const schema = object({ display_name: createRequiredTextSchema() });

export function EditAccountScreen({ route }) {
  const { t } = useTranslation('accounts');
  const accountQuery = useManagedAccount(route.params.accountId);

  return (
    <RecordFormLoader query={accountQuery} title={t('edit.title')}>
      {(account) => <EditAccountForm account={account} />}
    </RecordFormLoader>
  );
}

function EditAccountForm({ account }) {
  const { t } = useTranslation('accounts');
  const { dialogs } = useAdapters();
  const isOwnAccount = useAccount().id === account.id;
  const updateAccount = useUpdateAccount(account.id);
  const { display_name, role, locale } = account;
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { display_name, role, locale } });

  async function confirmOwnDemotion(values) {
    if (!isOwnAccount || values.role === role) return true;
    return dialogs.confirm({
      title: t('demotion.title'),
      message: t('demotion.message'),
      confirmLabel: t('demotion.confirm'),
      isDestructive: true,
    });
  }

  async function saveAccount(values) {
    const changes = pickChangedFields(account, values);
    if (Object.keys(changes).length === 0) return;
    await updateAccount.mutateAsync(changes);
    showToast({ message: t('edit.success') });
  }

  return (
    <FormScreen
      form={form}
      title={t('edit.title')}
      subtitle={formatEmail(account.email)}
      fieldNamesByErrorCode={{ LAST_ADMIN: 'role' }}
      confirmSubmit={confirmOwnDemotion}
      onSubmit={saveAccount}
    >
      <NameField name="display_name" label={t('fields.displayName')} />
      <RoleField />
      {/* The signed-in account's locale follows the language of this app. */}
      {!isOwnAccount && <LocaleField />}
    </FormScreen>
  );
}

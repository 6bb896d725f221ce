import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { reportOutcome } from '../../components/toast';
import { getDisplayStatus } from './displayStatus';
import { useReactivateAccount, useResendActivation, useSuspendAccount } from './hooks';

export function ResendActivationButton({ account }) {
  const { t } = useTranslation('accounts');
  const resendActivation = useResendActivation();

  function handlePress() {
    const successMessage = t(account.invited_at ? 'resend.success' : 'invitationSent', {
      email: account.email,
    });
    reportOutcome(resendActivation.mutateAsync(account.id), successMessage);
  }

  return (
    <Button
      icon={Send}
      label={account.invited_at ? t('resend.action') : t('create.submit')}
      isLoading={resendActivation.isPending}
      onPress={handlePress}
    />
  );
}

export function SuspendAccountRow({ account }) {
  const { t } = useTranslation('accounts');
  const { dialogs } = useAdapters();
  const suspendAccount = useSuspendAccount();
  const name = account.display_name;

  async function handlePress() {
    const isConfirmed = await dialogs.confirm({
      title: t('suspend.title', { name }),
      message: t(`suspend.messages.${getDisplayStatus(account)}`),
      confirmLabel: t('suspend.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) reportOutcome(suspendAccount.mutateAsync(account.id), t('suspend.success', { name }));
  }

  return (
    <ListRow
      leading={<IconTile icon={Ban} tone="warning" />}
      title={t('suspend.action')}
      subtitle={t('suspend.description')}
      isDisabled={suspendAccount.isPending}
      onPress={handlePress}
    />
  );
}

export function ReactivateButton({ account }) {
  const { t } = useTranslation('accounts');
  const reactivateAccount = useReactivateAccount();

  function getSuccessMessage() {
    if (account.activated_at) return t('reactivate.success', { name: account.display_name });
    return account.invited_at ? t('invitationSent', { email: account.email }) : t('reactivate.notInvited');
  }

  function handlePress() {
    reportOutcome(reactivateAccount.mutateAsync(account.id), getSuccessMessage());
  }

  return (
    <Button
      icon={RotateCcw}
      label={t('reactivate.action')}
      isLoading={reactivateAccount.isPending}
      onPress={handlePress}
    />
  );
}

import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showToast } from '../../components/toast';
import { getErrorMessage } from '../../utils/errors';
import { useSendInvitations } from './hooks';

export function SendInvitationsButtons({ progress: { not_invited_count, invited_count } }) {
  const { t } = useTranslation('invitations');
  const { dialogs, haptics } = useAdapters();
  const { mutate, isPending, error } = useSendInvitations();

  function reportSuccess({ sent_count, resent_count }) {
    haptics.playSuccess();
    showToast({ message: t('send.success', { count: sent_count + resent_count }) });
  }

  async function confirmSending(recipients, resentCount) {
    const isConfirmed = await dialogs.confirm({
      title: t('send.title', { count: not_invited_count + resentCount }),
      message: t('send.message', { count: resentCount }),
      confirmLabel: t('common:send'),
    });
    if (isConfirmed) mutate(recipients, { onSuccess: reportSuccess });
  }

  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        icon={Send}
        label={t(not_invited_count > 0 ? 'send.all' : 'send.again', {
          count: not_invited_count + invited_count,
        })}
        isLoading={isPending}
        onPress={() => confirmSending('not_activated', invited_count)}
      />
      {not_invited_count > 0 && invited_count > 0 && (
        <Button
          variant="link"
          label={t('send.newOnly', { count: not_invited_count })}
          isDisabled={isPending}
          onPress={() => confirmSending('not_invited', 0)}
        />
      )}
    </>
  );
}

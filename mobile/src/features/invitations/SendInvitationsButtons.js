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

  const sendFirstInvitations = () => confirmSending('not_invited', 0);
  const sendAllInvitations = () => confirmSending('not_activated', invited_count);

  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {/* Resending voids a link, so it is the main action only when everybody has had one. */}
      {not_invited_count > 0 ? (
        <Button
          icon={Send}
          label={t('send.first', { count: not_invited_count })}
          isLoading={isPending}
          onPress={sendFirstInvitations}
        />
      ) : (
        <Button
          icon={Send}
          label={t('send.again', { count: invited_count })}
          isLoading={isPending}
          onPress={sendAllInvitations}
        />
      )}
      {not_invited_count > 0 && invited_count > 0 && (
        <Button
          variant="link"
          label={t('send.alsoAgain', { count: invited_count })}
          isDisabled={isPending}
          onPress={sendAllInvitations}
        />
      )}
    </>
  );
}

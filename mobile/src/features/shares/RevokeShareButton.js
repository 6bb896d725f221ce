import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { reportOutcome } from '../../components/toast';
import { useRevokeShare } from './hooks';

export function RevokeShareButton({ share, player }) {
  const { t } = useTranslation('shares');
  const { dialogs } = useAdapters();
  const revokeShare = useRevokeShare();

  async function confirmRevocation() {
    const isConfirmed = await dialogs.confirm({
      title: t('revoke.title'),
      message: t('revoke.message', { context: share.organisation_type, name: player.first_name }),
      confirmLabel: t('revoke.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reportOutcome(revokeShare.mutateAsync(share), t('revoke.success'));
  }

  return (
    <Button
      variant="danger"
      icon={EyeOff}
      label={t('revoke.action')}
      isLoading={revokeShare.isPending}
      onPress={confirmRevocation}
    />
  );
}

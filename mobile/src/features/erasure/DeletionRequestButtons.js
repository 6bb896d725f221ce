import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { useCreateDeletionRequest, useDeclineDeletionRequest, useWithdrawDeletionRequest } from './hooks';

/** Without `player`, the request is for the signed-in account. */
export function SendRequestButton({ player }) {
  const { t } = useTranslation('erasure');
  const { dialogs } = useAdapters();
  const creation = useCreateDeletionRequest();
  const kind = player ? 'player' : 'account';

  async function handlePress() {
    const isConfirmed = await dialogs.confirm({
      title: t(`${kind}.confirmTitle`, { name: player?.first_name }),
      message: t(`${kind}.confirmMessage`),
      confirmLabel: t('common:send'),
      isDestructive: true,
    });
    if (isConfirmed) creation.mutate(player?.id);
  }

  return (
    <Button variant="danger" label={t('request.send')} isLoading={creation.isPending} onPress={handlePress} />
  );
}

export function WithdrawRequestButton({ request }) {
  const { t } = useTranslation('erasure');
  const withdrawal = useWithdrawDeletionRequest();

  return (
    <Button
      variant="secondary"
      icon={Undo2}
      label={t('request.withdraw')}
      isLoading={withdrawal.isPending}
      onPress={() => withdrawal.mutate(request.id)}
    />
  );
}

export function DeclineRequestButton({ request }) {
  const { t } = useTranslation('erasure');
  const { dialogs } = useAdapters();
  const refusal = useDeclineDeletionRequest();

  async function handlePress() {
    const isConfirmed = await dialogs.confirm({
      title: t('decline.title'),
      message: t('decline.message'),
      confirmLabel: t('decline.action'),
    });
    if (isConfirmed) refusal.mutate(request.id);
  }

  return (
    <Button
      variant="secondary"
      label={t('decline.action')}
      isLoading={refusal.isPending}
      onPress={handlePress}
    />
  );
}

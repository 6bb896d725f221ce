import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { reportOutcome } from '../../components/toast';
import { formatFullName } from '../../utils/names';
import { useSetPlayerArchived } from './hooks';

/** `action` is `archive` or `restore`. `confirmAction()` asks first, then reports the result. */
function useArchiveAction(player, action) {
  const { t } = useTranslation('playerAdmin', { keyPrefix: action });
  const { dialogs } = useAdapters();
  const mutation = useSetPlayerArchived(player.id);
  const names = { name: formatFullName(player), firstName: player.first_name };

  async function confirmAction() {
    const isConfirmed = await dialogs.confirm({
      title: t('title', names),
      message: t('message', names),
      confirmLabel: t('confirm'),
      isDestructive: action === 'archive',
    });
    if (!isConfirmed) return;
    await reportOutcome(mutation.mutateAsync(action === 'archive'), t('success', names));
  }

  return { confirmAction, isPending: mutation.isPending };
}

export function ArchivePlayerRow({ player }) {
  const { t } = useTranslation('playerAdmin');
  const { confirmAction, isPending } = useArchiveAction(player, 'archive');

  return (
    <ListRow
      leading={<IconTile icon={Archive} tone="warning" />}
      title={t('archive.action')}
      subtitle={t('archive.description')}
      isDisabled={isPending}
      onPress={confirmAction}
    />
  );
}

export function RestorePlayerButton({ player }) {
  const { t } = useTranslation('playerAdmin');
  const { confirmAction, isPending } = useArchiveAction(player, 'restore');

  return (
    <Button icon={ArchiveRestore} label={t('restore.action')} isLoading={isPending} onPress={confirmAction} />
  );
}

import { PROGRAMME_STATUSES } from '@tamis/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { showErrorToast } from '../../components/toast';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { formatFullName } from '../../utils/names';
import { ENTRY_APPEARANCES, EntryStatusBadge } from './EntryStatusBadge';
import { useDeleteEntry, useSetEntryStatus } from './hooks';

/** Sets the status of `entry` or removes it, and offers `extraAction` too. Open while mounted. */
export function EntrySheet({ entry, extraAction, onClose }) {
  const { t } = useTranslation('programme');
  const setStatus = useSetEntryStatus(entry.id);
  const deleteEntry = useDeleteEntry(entry.id);
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: t('delete.message', { name: entry.player.first_name }),
    successMessage: t('delete.success'),
    deleteRecord: deleteEntry.mutateAsync,
    onDeleted: onClose,
  });

  const otherStatuses = entry.tournament.is_cancelled
    ? []
    : PROGRAMME_STATUSES.filter((status) => status !== entry.status);
  const statusActions = otherStatuses.map((status) => ({
    label: t(`statusActions.${status}`),
    description: t(`statusDescriptions.${status}`),
    icon: ENTRY_APPEARANCES[status].icon,
    onPress: () => setStatus.mutateAsync(status).catch(showErrorToast),
  }));

  return (
    <ActionSheet
      isOpen
      title={formatFullName(entry.player)}
      subtitle={entry.tournament.name}
      accessory={<EntryStatusBadge entry={entry} />}
      actions={[
        ...statusActions,
        extraAction,
        { label: t('delete.action'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ]}
      onClose={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { reportOutcome, showToast } from '../../components/toast';
import { isLinkedToPlayer } from '../../services/accountStore';
import { formatFullName } from '../../utils/names';
import { useCreateFamilyLink, useDeleteFamilyLink } from './hooks';

function getNames(account, player) {
  return { guardianName: account.display_name, playerName: formatFullName(player) };
}

/** Both actions ask first: a wrong link exposes a child's record to another family. */
export function useFamilyLinkActions() {
  const { t } = useTranslation('accounts');
  const { dialogs } = useAdapters();
  const createLink = useCreateFamilyLink();
  const deleteLink = useDeleteFamilyLink();

  async function confirmLink(account, player) {
    const names = getNames(account, player);
    if (isLinkedToPlayer(account, player.id)) {
      showToast({ message: t('link.alreadyLinked', names) });
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: t('link.title', names),
      message: t('link.message', names),
      confirmLabel: t('link.confirm'),
    });
    if (!isConfirmed) return;
    const link = { accountId: account.id, playerId: player.id };
    await reportOutcome(createLink.mutateAsync(link), t('link.success', names));
  }

  async function confirmUnlink(account, player) {
    const names = getNames(account, player);
    const isConfirmed = await dialogs.confirm({
      title: t('unlink.title', names),
      message: t('unlink.message', names),
      confirmLabel: t('unlink.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const link = { accountId: account.id, playerId: player.id };
    await reportOutcome(deleteLink.mutateAsync(link), t('unlink.success', names));
  }

  return { confirmLink, confirmUnlink, isPending: createLink.isPending || deleteLink.isPending };
}

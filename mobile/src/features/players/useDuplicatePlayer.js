import { toPlayerKey } from '@tamis/domain';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { fetchAllPages } from '../../services/pagination';
import { formatDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { fetchPlayerPage } from './api';

/**
 * Looks for another player with the name and birth date of `player`, by the import's matching rule. Returns
 * that `duplicate` with its `message`, and `confirmDuplicate()`, which resolves to whether to save anyway.
 */
export function useDuplicatePlayer(player) {
  const { t } = useTranslation('playerAdmin');
  const { dialogs } = useAdapters();
  const { birth_date } = player;
  const candidatesQuery = useQuery({
    queryKey: ['players', 'born', birth_date],
    queryFn: () => fetchAllPages((page) => fetchPlayerPage({ ...page, birth_date, status: 'all' })),
    enabled: Boolean(birth_date),
    // Offline, the check must fail at once, so that the save reports the missing network.
    networkMode: 'always',
    retry: false,
  });

  function findDuplicate(candidates = []) {
    return candidates.find(
      (candidate) => candidate.id !== player.id && toPlayerKey(candidate) === toPlayerKey(player),
    );
  }

  function formatMessage(otherPlayer) {
    const key = otherPlayer.archived_at ? 'duplicate.archivedMessage' : 'duplicate.message';
    return t(key, { name: formatFullName(otherPlayer), date: formatDate(birth_date) });
  }

  async function confirmDuplicate() {
    const { data: candidates } = await candidatesQuery.refetch();
    const otherPlayer = findDuplicate(candidates);
    if (!otherPlayer) return true;
    return dialogs.confirm({
      title: t('duplicate.title'),
      message: formatMessage(otherPlayer),
      confirmLabel: t('duplicate.confirm'),
    });
  }

  const duplicate = findDuplicate(candidatesQuery.data);
  return { duplicate, message: duplicate && formatMessage(duplicate), confirmDuplicate };
}

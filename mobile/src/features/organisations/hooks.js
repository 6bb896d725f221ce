import { COACHING_ROLES } from '@tamis/domain';
import { useAccount } from '../../services/accountStore';
import { keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import { fetchClubPage } from './api';

/** Queries the clubs whose players the account's organisation follows. */
export function useClubs(search, options) {
  const filters = { search: search || undefined };
  return useCursorList({
    queryKey: ['clubs', 'list', filters],
    fetchPage: (page) => fetchClubPage({ ...filters, ...page }),
    placeholderData: keepPreviousDataWhileOnline,
    ...options,
  });
}

export function useCanFilterByClub() {
  const { role, organisation } = useAccount();
  return organisation.type !== 'club' && COACHING_ROLES.includes(role);
}

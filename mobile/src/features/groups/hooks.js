import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '../../services/pagination';
import { fetchGroup, fetchGroupPage } from './api';

/** Queries every group that matches `filters`, which include `player_id`, `session_id` or `member_id`. */
export function useGroups(filters, options) {
  return useQuery({
    queryKey: ['groups', 'list', filters],
    queryFn: () => fetchAllPages((page) => fetchGroupPage({ ...filters, ...page })),
    ...options,
  });
}

export function useGroup(groupId) {
  return useQuery({ queryKey: ['groups', 'detail', groupId], queryFn: () => fetchGroup(groupId) });
}

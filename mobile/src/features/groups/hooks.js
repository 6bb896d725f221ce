import { useMutation, useQuery } from '@tanstack/react-query';
import { listRecords } from '../../services/cachedRecords';
import { fetchAllPages, keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import { cacheRecord, invalidateResources } from '../../services/queryClient';
import { useDetailQuery } from '../../services/useDetailQuery';
import {
  addMember,
  closeGroup,
  createGroup,
  fetchGroup,
  fetchGroupPage,
  fetchStaffPage,
  removeMember,
  renameGroup,
  updateMember,
} from './api';

/** Queries every group that matches `filters`, which include `player_id`, `session_id` or `member_id`. */
export function useGroups(filters, options) {
  return useQuery({
    queryKey: ['groups', 'list', filters],
    queryFn: () => fetchAllPages((page) => fetchGroupPage({ ...filters, ...page })),
    ...options,
  });
}

export function useGroup(groupId) {
  return useDetailQuery('groups', groupId, { queryFn: () => fetchGroup(groupId) });
}

/** Queries the staff who match `search` and are not in `group` yet. */
export function useMemberCandidates(group, search) {
  const filters = { search: search || undefined };
  const memberIds = group.members.map((member) => member.account_id);
  return useCursorList({
    queryKey: ['staff', 'list', filters],
    fetchPage: (page) => fetchStaffPage({ ...filters, ...page }),
    placeholderData: keepPreviousDataWhileOnline,
    // An admin may have created the account a moment ago.
    staleTime: 0,
    select: (queryData) => listRecords(queryData).filter((account) => !memberIds.includes(account.id)),
  });
}

function cacheGroup(group) {
  if (group) {
    cacheRecord('groups', group);
  }
}

// After a refusal too, since it means that another member changed the group.
function invalidateGroups() {
  invalidateResources(['groups', 'players']);
}

function useGroupMutation(mutationFn) {
  return useMutation({ mutationFn, onSuccess: cacheGroup, onSettled: invalidateGroups });
}

export function useCreateGroup() {
  return useGroupMutation(createGroup);
}

export function useRenameGroup(groupId) {
  return useGroupMutation((name) => renameGroup(groupId, name));
}

export function useCloseGroup(groupId) {
  return useGroupMutation(() => closeGroup(groupId));
}

export function useAddMember(groupId) {
  return useGroupMutation((member) => addMember(groupId, member));
}

export function useUpdateMember(groupId) {
  return useGroupMutation((member) => updateMember(groupId, member));
}

export function useRemoveMember(groupId) {
  return useGroupMutation((accountId) => removeMember(groupId, accountId));
}

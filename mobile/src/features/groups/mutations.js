import { useMutation } from '@tanstack/react-query';
import { cacheRecord, invalidateResources } from '../../services/queryClient';
import { addMember, closeGroup, createGroup, removeMember, renameGroup, updateMember } from './api';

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

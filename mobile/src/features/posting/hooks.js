import { COACHING_ROLES, getRecordPermissions, POST_WRITE_RULE } from '@tamis/domain';
import { useAccount, useAudience } from '../../services/accountStore';
import { useGroups } from '../groups/hooks';

/** Returns the account's own `groups` around `player`, and whether it may also post to the general audience. */
export function usePostAudiences(player) {
  const account = useAccount();
  const groupsQuery = useGroups({ member_id: account.id });
  return {
    hasGeneralAudience: COACHING_ROLES.includes(account.role),
    groups: (groupsQuery.data ?? []).filter((group) => group.player_id === player.id),
    areGroupsUnavailable: !groupsQuery.data && (groupsQuery.isPaused || groupsQuery.isError),
  };
}

export function useCanPost(player) {
  const account = useAccount();
  const isStaff = useAudience() === 'staff';
  if (!isStaff || !player) {
    return false;
  }
  // Offline, a coach may have only the player's row of a list, which has no relations.
  return player.relations
    ? getRecordPermissions(account, player.relations, POST_WRITE_RULE).canCreate
    : player.has_full_record;
}

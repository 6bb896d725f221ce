import { getGroupPermissions } from '@tamis/domain';
import { isLinkedToPlayer, useAccount } from '../../services/accountStore';
import { useGroups } from '../groups/hooks';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { useRecordPermissions } from '../players/useRecordPermissions';

export function useCanAnnotate({ org_id, player_id, group_id }) {
  const account = useAccount();
  const isOrganisationCoach = useRecordPermissions().canCreate && org_id === account.org_id;
  // Seeing a post proves that a coach follows its player and is in its group, except for their own child.
  const isOwnChild = isOrganisationCoach && isLinkedToPlayer(account, player_id);
  const { isCoach } = usePlayerPermissions(isOwnChild ? player_id : null);
  const { data: groups = [] } = useGroups({ player_id }, { enabled: isOwnChild && Boolean(group_id) });

  if (!isOwnChild) {
    return isOrganisationCoach;
  }
  const isMember = groups.some(
    (group) => group.id === group_id && getGroupPermissions(account, group).isMember,
  );
  return isCoach && (!group_id || isMember);
}

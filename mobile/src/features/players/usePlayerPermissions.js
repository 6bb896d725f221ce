import { getRecordPermissions } from '@tamis/domain';
import { isLinkedToPlayer, useAccount, useAudience } from '../../services/accountStore';
import { usePlayer } from './hooks';

// A coach whose child plays acts as a guardian in the family tabs, and as a coach in the staff tabs.
function useRelations(playerId) {
  const account = useAccount();
  const isStaff = useAudience() === 'staff';
  const { data: player } = usePlayer(isStaff ? playerId : null);
  if (isStaff) {
    return player?.relations?.filter((relation) => relation !== 'guardian') ?? [];
  }
  return isLinkedToPlayer(account, playerId) ? ['guardian'] : [];
}

/**
 * Says what the signed-in account may do for a player: `isGuardian`, `isCoach`, `isSpecialist`, and the
 * result of `getRecordPermissions` for the write `rule`. Staff may do nothing until the player has loaded.
 */
export function usePlayerPermissions(playerId, rule) {
  const account = useAccount();
  const relations = useRelations(playerId);
  return {
    isGuardian: relations.includes('guardian'),
    isCoach: relations.includes('coach'),
    isSpecialist: relations.includes('specialist'),
    ...getRecordPermissions(account, relations, rule),
  };
}

import { getRecordPermissions } from '@tamis/domain';
import { useAccount, useAudience } from '../../services/accountStore';

/**
 * `usePlayerPermissions` for a record on screen, without its request per player: whoever sees a post or a
 * call-up already has the relation of their role to its player.
 */
export function useRecordPermissions(rule) {
  const account = useAccount();
  const isGuardian = useAudience() === 'family';
  const staffRelation = account.role === 'specialist' ? 'specialist' : 'coach';
  return { isGuardian, ...getRecordPermissions(account, [isGuardian ? 'guardian' : staffRelation], rule) };
}

import { getRecordPermissions } from '@tamis/domain';
import { useAccount, useAudience } from '../../services/accountStore';

/**
 * `usePlayerPermissions` for a post or a comment, without its request per player: whoever sees a post already
 * has the relation of their role to its player.
 */
export function usePostPermissions(rule) {
  const account = useAccount();
  const isGuardian = useAudience() === 'family';
  const staffRelation = account.role === 'specialist' ? 'specialist' : 'coach';
  return { isGuardian, ...getRecordPermissions(account, [isGuardian ? 'guardian' : staffRelation], rule) };
}

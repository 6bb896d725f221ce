import { canPlanTournament } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccount } from '../../services/accountStore';
import { getTodayDate } from '../../utils/dates';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { CallUpButton } from './CallUpButton';
import { CallUpCard } from './CallUpCard';
import { useTournamentCallUps } from './hooks';
import { useDeadlineClock } from './useDeadlineClock';

/** The call-ups of `player` for `tournament`. Without any, only a coach who can issue one sees the section. */
export function CallUpSection({ tournament, player }) {
  const { t } = useTranslation('callUps');
  const { org_id } = useAccount();
  const { isCoach } = usePlayerPermissions(player.id);
  const query = useTournamentCallUps(tournament.id, player.id);
  const now = useDeadlineClock(query.data);
  const canIssue = isCoach && canPlanTournament(tournament, getTodayDate());

  if (query.data?.length === 0 && !canIssue) return null;
  return (
    <>
      <SectionHeader title={t('callUp')} />
      <QueryView isCompact query={query}>
        {(callUps) => (
          <>
            {callUps.map((callUp) => (
              <CallUpCard key={callUp.id} callUp={callUp} now={now} hasTournament={false} />
            ))}
            {canIssue && callUps.every((callUp) => callUp.org_id !== org_id) && (
              <CallUpButton variant="secondary" tournament={tournament} player={player} />
            )}
          </>
        )}
      </QueryView>
    </>
  );
}

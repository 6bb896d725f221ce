import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { SummaryTile } from '../../components/SummaryTile';
import { isAwaitingAnswer } from '../callUps/callUpLists';
import { usePlayerCallUps } from '../callUps/hooks';
import { useDeadlineClock } from '../callUps/useDeadlineClock';
import { useScheduledEntries } from '../programme/hooks';

/** Opens a child's tournaments from the Schedule tab, and counts the call-ups to answer. */
export function TournamentsTile({ playerId }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const { data: callUps = [] } = usePlayerCallUps(playerId);
  const now = useDeadlineClock(callUps);
  const entries = useScheduledEntries(playerId, now);
  const pendingCount = callUps.filter((callUp) => isAwaitingAnswer(callUp, now)).length;
  const plannedCount = entries.filter((entry) => !entry.tournament.is_cancelled).length;

  function formatSummary() {
    if (pendingCount > 0) return t('tile.pending', { count: pendingCount });
    return plannedCount > 0 ? t('tile.planned', { count: plannedCount }) : t('tile.empty');
  }

  return (
    <SummaryTile
      icon={Trophy}
      title={t('title')}
      summary={formatSummary()}
      isUrgent={pendingCount > 0}
      onPress={() => {
        const segment = pendingCount === 0 && plannedCount > 0 ? 'programme' : 'callUps';
        navigation.navigate('Tournaments', { playerId, segment });
      }}
    />
  );
}

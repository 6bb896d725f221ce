import { useNavigation } from '@react-navigation/native';
import { isTournamentUpcoming } from '@tamis/domain';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { toCalendarDate } from '../../utils/dates';
import { formatDatesAndLocation } from '../tournaments/TournamentRow';
import { AnswerCounts } from './AnswerCounts';
import { DeadlineBadge } from './DeadlineBadge';
import { useCallUpSummaries } from './hooks';
import { useDeadlineClock } from './useDeadlineClock';

/** The call-ups of the account's organisation, by tournament: the next one first, then the past ones. */
export function CallUpSummaryList({ header }) {
  const { t } = useTranslation('callUps');
  const query = useCallUpSummaries();
  const summaries = query.data ?? [];
  const now = useDeadlineClock(summaries);
  const isUpcoming = (summary) => isTournamentUpcoming(summary.tournament, toCalendarDate(now));

  return (
    <QueryList
      query={query}
      items={[
        ...summaries.filter(isUpcoming).reverse(),
        ...summaries.filter((summary) => !isUpcoming(summary)),
      ]}
      isGrouped={false}
      header={header}
      empty={<EmptyState icon={Send} title={t('empty.title')} message={t('empty.overviewMessage')} />}
      getSectionTitle={(summary) =>
        t(isUpcoming(summary) ? 'programme:sections.upcoming' : 'sections.closed')
      }
      renderItem={({ item }) => <SummaryCard summary={item} now={now} />}
    />
  );
}

function SummaryCard({ summary, now }) {
  const navigation = useNavigation();
  const { tournament } = summary;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('TournamentPlayers', { tournamentId: tournament.id })}
    >
      <DeadlineBadge summary={summary} now={now} />
      <View>
        <Text variant="heading">{tournament.name}</Text>
        <Text variant="caption" tone="secondary">
          {formatDatesAndLocation(tournament)}
        </Text>
      </View>
      <AnswerCounts summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

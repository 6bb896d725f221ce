import { useNavigation } from '@react-navigation/native';
import { hasDeadlinePassed } from '@tamis/domain';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { QueryList } from '../../components/QueryList';
import { spacing } from '../../theme';
import { compareFullNames } from '../../utils/names';
import { OverlapLabel } from '../programme/OverlapLabel';
import { invalidateTournaments } from '../tournaments/hooks';
import { ParticipantRow } from '../tournaments/ParticipantRow';
import { AnswerCounts } from './AnswerCounts';
import { ANSWER_GROUPS, getAnswerGroup, summarizeCallUps } from './callUpLists';
import { DeadlineBadge } from './DeadlineBadge';
import { formatAnswer, formatDeadline } from './formatters';
import { IssuerButtons } from './IssuerButtons';
import { useDeadlineClock } from './useDeadlineClock';

function sortCallUps(callUps) {
  const sortedByName = [...callUps].sort((first, second) => compareFullNames(first.player, second.player));
  return ANSWER_GROUPS.flatMap((group) => sortedByName.filter((callUp) => getAnswerGroup(callUp) === group));
}

/** Shows staff who has accepted, declined or not answered the call-ups of `query`. */
export function TournamentCallUpList({ query, header }) {
  const { t } = useTranslation('callUps');
  const navigation = useNavigation();
  const callUps = sortCallUps(query.data ?? []);
  const now = useDeadlineClock(callUps);
  const summary = callUps.length > 0 && summarizeCallUps(callUps);

  function describeCallUp(callUp) {
    if (callUp.answered_at) return formatAnswer(callUp);
    const deadline = formatDeadline(callUp.deadline, now);
    return t(hasDeadlinePassed(callUp, now) ? 'statuses.expired' : 'answerDue', { deadline });
  }

  function renderCallUp({ item: callUp }) {
    const params = { tournamentId: callUp.tournament_id, playerId: callUp.player_id };
    return (
      <ParticipantRow
        player={callUp.player}
        subtitle={describeCallUp(callUp)}
        onPress={() => navigation.navigate('Tournament', params)}
      >
        <OverlapLabel record={callUp} />
      </ParticipantRow>
    );
  }

  return (
    <QueryList
      query={query}
      items={callUps}
      header={
        <>
          {header}
          {summary && (
            <Card style={styles.summary}>
              <DeadlineBadge summary={summary} now={now} />
              <AnswerCounts summary={summary} />
              <IssuerButtons callUps={callUps} />
            </Card>
          )}
        </>
      }
      empty={
        <CompactEmptyState icon={Send} title={t('empty.title')} message={t('empty.tournamentMessage')} />
      }
      getSectionTitle={(callUp) => t(`groups.${getAnswerGroup(callUp)}`)}
      renderItem={renderCallUp}
      onRefresh={invalidateTournaments}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { isCallUpOpen } from '@tamis/domain';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { SectionHeader } from '../../components/SectionHeader';
import { useAudience } from '../../services/accountStore';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { TournamentRow } from '../tournaments/TournamentRow';
import { CallUpCard } from './CallUpCard';
import { CallUpStatusBadge } from './CallUpStatusBadge';
import { usePlayerCallUps } from './hooks';
import { useDeadlineClock } from './useDeadlineClock';

/** A player's open call-ups as cards, the most urgent first, above the list of the closed ones. */
export function PlayerCallUps({ player, header }) {
  const { t } = useTranslation('callUps');
  const navigation = useNavigation();
  const audience = useAudience();
  const query = usePlayerCallUps(player.id);
  const callUps = query.data ?? [];
  const now = useDeadlineClock(callUps);
  const openCallUps = callUps.filter((callUp) => isCallUpOpen(callUp, now)).reverse();

  const listHeader = (
    <>
      {header}
      <CardSection
        title={t(`sections.pending.${audience}`)}
        callUps={openCallUps.filter(({ status }) => status === 'pending')}
        now={now}
      />
      <CardSection
        title={t('sections.answered')}
        callUps={openCallUps.filter(({ status }) => status !== 'pending')}
        now={now}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={Send}
      title={t('empty.title')}
      message={t(`empty.messages.${audience}`, { name: player.first_name })}
    />
  );

  function renderCallUp({ item: callUp }) {
    return (
      <TournamentRow
        tournament={callUp.tournament}
        badge={<CallUpStatusBadge callUp={callUp} now={now} />}
        onPress={() =>
          navigation.navigate('Tournament', { tournamentId: callUp.tournament_id, playerId: player.id })
        }
      >
        <OrganisationLabel record={callUp} />
      </TournamentRow>
    );
  }

  return (
    <QueryList
      query={query}
      items={callUps.filter((callUp) => !isCallUpOpen(callUp, now))}
      header={listHeader}
      empty={callUps.length === 0 ? emptyState : null}
      getSectionTitle={() => t('sections.closed')}
      renderItem={renderCallUp}
    />
  );
}

function CardSection({ title, callUps, now }) {
  if (callUps.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {callUps.map((callUp) => (
        <CallUpCard key={callUp.id} callUp={callUp} now={now} />
      ))}
    </>
  );
}

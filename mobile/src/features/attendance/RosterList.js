import { useNavigation } from '@react-navigation/native';
import { COACHING_ROLES, MANAGER_ROLES } from '@tamis/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Skeleton } from '../../components/Skeleton';
import { useAccount } from '../../services/accountStore';
import { canWriteRosterRemarks, RosterRemarkRow } from '../remarks/RosterRemarkRow';
import { RosterPlayerSheet } from './RosterPlayerSheet';
import { RosterProgress } from './RosterProgress';
import { RosterRow } from './RosterRow';

/** The players of the session in `sessionQuery`. `draft` is the result of `useRosterDraft`. */
export function RosterList({ sessionQuery, draft, isReadOnly }) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const account = useAccount();
  const isManager = MANAGER_ROLES.includes(account.role);
  const [openedPlayer, setOpenedPlayer] = useState(null);
  const session = sessionQuery.data;
  const canAddRemark = session?.players.length > 0 && canWriteRosterRemarks(account, session);
  const deletedProps = {
    icon: CalendarOff,
    title: t('roster.deletedTitle'),
    message: t('roster.deletedMessage'),
  };

  function editSession() {
    navigation.navigate('EditSession', { sessionId: session.id });
  }

  function renderHeader() {
    if (session?.cancelled_at) {
      return <Banner tone="danger" icon={Ban} message={t('roster.cancelled')} />;
    }
    if (isReadOnly) {
      return null;
    }
    const hasOtherCoach = Boolean(session.coach_name) && session.coach_id !== account.id;
    return (
      <>
        {hasOtherCoach && (
          <Banner
            tone="neutral"
            icon={UserRound}
            message={t('roster.otherCoach', { name: session.coach_name })}
          />
        )}
        <RosterProgress
          markedCount={draft.markedCount}
          playerCount={session.players.length}
          onMarkRestPresent={draft.markRestPresent}
        />
      </>
    );
  }

  function renderRow({ item: player }) {
    return (
      <RosterRow
        player={player}
        status={isReadOnly ? player.status : draft.getStatus(player)}
        isReadOnly={isReadOnly}
        onToggle={draft.toggleStatus}
        onOpen={setOpenedPlayer}
      />
    );
  }

  return (
    <>
      <QueryList
        query={sessionQuery}
        items={session?.players}
        header={renderHeader()}
        footer={canAddRemark && <RosterRemarkRow session={session} getStatus={draft.getStatus} />}
        skeleton={<Skeleton rowCount={6} />}
        unavailableProps={{
          // A specialist also loses sessions that still exist.
          ...(COACHING_ROLES.includes(account.role) && deletedProps),
          actionLabel: t('roster.leave'),
          onAction: () => navigation.goBack(),
        }}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t('roster.emptyTitle')}
            message={t(isManager ? 'roster.emptyManagerMessage' : 'roster.emptyCoachMessage')}
            actionLabel={t('roster.addPlayers')}
            onAction={isManager ? editSession : undefined}
          />
        }
        renderItem={renderRow}
      />
      {openedPlayer && (
        <RosterPlayerSheet
          player={openedPlayer}
          canWriteRecord={canAddRemark}
          onClose={() => setOpenedPlayer(null)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryList } from '../../components/QueryList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { invalidateResources } from '../../services/queryClient';
import { useServerNow } from '../../services/serverClock';
import { useSchedule } from './hooks';
import { ScheduleEmptyState } from './ScheduleEmptyState';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleRow } from './ScheduleRow';
import { SessionSheet } from './SessionSheet';
import { formatWeekTitle } from './weekTitle';

const PERIODS = ['upcoming', 'past'];

/** One child's sessions, with the sheet of `openSessionId` above them. */
export function PlayerSchedule({ player, openSessionId, onOpenSession, onCloseSession }) {
  const { t } = useTranslation('schedule');
  const now = useServerNow();
  const schedule = useSchedule(player.id, now);
  const [selectedPeriod, setSelectedPeriod] = useState('upcoming');

  const loadedSessions = PERIODS.flatMap((name) => schedule[name].sessions ?? []);
  const { isLoading } = schedule.upcoming.query;
  const hasSegments = loadedSessions.length > 0;
  const period = hasSegments ? selectedPeriod : 'upcoming';
  const nextSession = schedule.upcoming.sessions?.find((session) => !session.cancelled_at);

  const header = (
    <>
      <ScheduleHeader player={player} nextSession={nextSession} now={now} onOpenSession={onOpenSession} />
      {hasSegments && (
        <SegmentedControl
          label={t('periods.label')}
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setSelectedPeriod}
        />
      )}
    </>
  );

  return (
    <>
      <QueryList
        query={schedule[period].query}
        items={schedule[period].sessions?.filter((session) => session !== nextSession)}
        header={isLoading ? null : header}
        skeleton={<Skeleton hasHero={period === 'upcoming'} />}
        empty={<ScheduleEmptyState player={player} period={period} hasNextSession={Boolean(nextSession)} />}
        getSectionTitle={(session) => formatWeekTitle(session.starts_at, now)}
        renderItem={({ item }) => (
          <ScheduleRow session={item} playerId={player.id} now={now} onPress={() => onOpenSession(item.id)} />
        )}
        contentContainerStyle={styles.content}
        onRefresh={() => invalidateResources(['announcements', 'sessions', 'training-logs'])}
      />
      {Boolean(openSessionId) && (
        <SessionSheet
          sessionId={openSessionId}
          loadedSession={loadedSessions.find((session) => session.id === openSessionId)}
          playerId={player.id}
          onClose={onCloseSession}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Centres the empty and error states.
  content: { flexGrow: 1 },
});

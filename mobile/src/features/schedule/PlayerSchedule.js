import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../components/QueryList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { invalidateResources } from '../../services/queryClient';
import { useServerNow } from '../../services/serverClock';
import { useScheduledEntries } from '../programme/hooks';
import { formatWeekTitle } from './formatters';
import { useSchedule } from './hooks';
import { ScheduleEmptyState } from './ScheduleEmptyState';
import { ScheduleHeader } from './ScheduleHeader';
import { createScheduleItems } from './scheduleItems';
import { ScheduleRow } from './ScheduleRow';
import { ScheduleTournamentRow } from './ScheduleTournamentRow';
import { SessionSheet } from './SessionSheet';

const PERIODS = ['upcoming', 'past'];

/** One child's sessions and planned tournaments, with the sheet of `openSessionId` above them. */
export function PlayerSchedule({ player, openSessionId, onOpenSession, onCloseSession }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const now = useServerNow();
  const schedule = useSchedule(player.id, now);
  const entries = useScheduledEntries(player.id, now);
  const [selectedPeriod, setSelectedPeriod] = useState('upcoming');

  const loadedSessions = PERIODS.flatMap((name) => schedule[name].sessions ?? []);
  const { isLoading } = schedule.upcoming.query;
  const hasSegments = loadedSessions.length > 0;
  const period = hasSegments ? selectedPeriod : 'upcoming';
  const nextSession = schedule.upcoming.sessions?.find((session) => !session.cancelled_at);
  const { query, sessions } = schedule[period];
  const items =
    sessions &&
    createScheduleItems({
      sessions: sessions.filter((session) => session !== nextSession),
      entries: period === 'upcoming' ? entries : [],
      hasNextPage: query.hasNextPage,
      now,
    });

  function renderItem({ item: { session, entry, date } }) {
    if (entry) return <ScheduleTournamentRow entry={entry} date={date} />;
    return (
      <ScheduleRow
        session={session}
        playerId={player.id}
        now={now}
        onPress={() => onOpenSession(session.id)}
      />
    );
  }

  const calendarAction = {
    actionLabel: isNarrowScreen ? t('calendar:narrowShortcut') : t('calendar:shortcut'),
    actionAriaLabel: t('calendar:shortcut'),
    onAction: () => navigation.navigate('CalendarSubscription'),
  };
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
        query={query}
        items={items}
        header={isLoading ? null : header}
        skeleton={<Skeleton hasHero={period === 'upcoming'} />}
        empty={<ScheduleEmptyState player={player} period={period} hasNextSession={Boolean(nextSession)} />}
        getSectionTitle={(item) => formatWeekTitle(item.date, now)}
        firstSectionProps={period === 'upcoming' && calendarAction}
        renderItem={renderItem}
        onRefresh={() =>
          invalidateResources(['announcements', 'callups', 'programme', 'sessions', 'training-logs'])
        }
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

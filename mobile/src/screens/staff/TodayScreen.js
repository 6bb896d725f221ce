import { canAnnounceCancellation, getWeekStartDate } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { HeroSkeleton, Skeleton } from '../../components/Skeleton';
import { CancelSessionsButton } from '../../features/announcements/CancelSessionsButton';
import { CurrentAnnouncements } from '../../features/announcements/CurrentAnnouncements';
import { DraftAttachmentBanners } from '../../features/attachments/DraftAttachmentBanners';
import { UnsavedRosterBanners } from '../../features/attendance/UnsavedRosterBanners';
import { AccountButton } from '../../features/me/AccountButton';
import { BellButton } from '../../features/notifications/BellButton';
import {
  useCurrentOrNextSession,
  useSelectedDate,
  useSessionScope,
  useWeekSessions,
} from '../../features/today/hooks';
import { NoSessionsState } from '../../features/today/NoSessionsState';
import { TodayHero } from '../../features/today/TodayHero';
import { TodaySessionRow } from '../../features/today/TodaySessionRow';
import { TodayShortcuts } from '../../features/today/TodayShortcuts';
import { WeekStrip } from '../../features/today/WeekStrip';
import { useAccount } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';
import { formatDayTitle, toCalendarDate } from '../../utils/dates';

export function TodayScreen({ navigation }) {
  const { t } = useTranslation('today');
  const account = useAccount();
  const now = useServerNow();
  const todayDate = toCalendarDate(now);
  const [selectedDate, selectDate] = useSelectedDate(todayDate);
  const [scope, selectScope] = useSessionScope(todayDate);
  const coachId = scope === 'own' ? account.id : undefined;
  const weekQuery = useWeekSessions(getWeekStartDate(selectedDate), coachId);
  const currentOrNextSession = useCurrentOrNextSession(now, coachId);

  const isToday = selectedDate === todayDate;
  const heroSession = isToday ? currentOrNextSession : undefined;
  const weekSessions = weekQuery.data ?? [];
  const daySessions = weekSessions.filter((session) => toCalendarDate(session.starts_at) === selectedDate);
  const hasSessions = daySessions.length > 0;
  const canCancel = daySessions.some((session) => canAnnounceCancellation(account, session, now));
  const listedSessions = daySessions.filter((session) => session.id !== heroSession?.id);
  const listTitle =
    listedSessions.length < daySessions.length ? t('alsoToday') : formatDayTitle(selectedDate);

  function getCardProps(session) {
    const onOpen = () => navigation.navigate('Roster', { sessionId: session.id });
    return { session, now, isCoachShown: scope === 'organisation', onOpen };
  }

  const actions = (
    <>
      <BellButton />
      <AccountButton />
    </>
  );
  const header = (
    <>
      <UnsavedRosterBanners />
      <DraftAttachmentBanners />
      <WeekStrip
        selectedDate={selectedDate}
        todayDate={todayDate}
        sessions={weekSessions}
        onSelect={selectDate}
      />
      <SegmentedControl
        label={t('scopes.label')}
        options={[
          { value: 'own', label: t('scopes.own') },
          { value: 'organisation', label: t(`scopes.${account.organisation.type}`) },
        ]}
        value={scope}
        onChange={selectScope}
      />
      {heroSession && <TodayHero {...getCardProps(heroSession)} />}
      {isToday && !heroSession && weekQuery.isLoading && <HeroSkeleton />}
      <TodayShortcuts />
      <CurrentAnnouncements now={now} />
    </>
  );

  return (
    <Screen title={t('tabs:today')} actions={actions}>
      <QueryList
        query={weekQuery}
        items={listedSessions}
        header={header}
        footer={canCancel && <CancelSessionsButton date={selectedDate} />}
        skeleton={<Skeleton rowCount={3} />}
        empty={
          hasSessions ? null : (
            <NoSessionsState
              date={selectedDate}
              todayDate={todayDate}
              scope={scope}
              isCompact={Boolean(heroSession)}
            />
          )
        }
        getSectionTitle={() => listTitle}
        renderItem={({ item }) => <TodaySessionRow {...getCardProps(item)} />}
      />
    </Screen>
  );
}

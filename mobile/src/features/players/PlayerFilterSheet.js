import { getWeekStartDate } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { QueryFallback } from '../../components/QueryFallback';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAccount } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';
import { formatClockTime, formatTime, formatWeekday, toCalendarDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { useGroups } from '../groups/hooks';
import { useSeriesList } from '../series/hooks';
import { formatSessionTitle } from '../sessions/formatters';
import { useWeekSessions } from '../today/hooks';

function createSessionFilter(session) {
  return {
    id: session.id,
    label: formatSessionTitle(session),
    description: formatTime(session.starts_at),
    params: { session_id: session.id },
    players: session.players,
  };
}

function createClassFilter(series) {
  return {
    id: series.id,
    label: series.title,
    description: `${formatWeekday(series.weekday_index)} ${formatClockTime(series.start_time)}`,
    params: { series_id: series.id },
    players: series.players,
  };
}

function createGroupFilter(group) {
  return {
    id: group.id,
    label: group.name,
    description: formatFullName(group.player),
    params: { group_id: group.id },
    players: [group.player],
  };
}

/**
 * Chooses `value`, which is null or `{ id, label, description, params, players? }`. `params` go to
 * `GET /players`, and `players` are listed instead while the phone is offline.
 */
export function PlayerFilterSheet({ value, onChange, onClose }) {
  const { t } = useTranslation('players');
  const account = useAccount();
  const todayDate = toCalendarDate(useServerNow());
  const weekSessions = useWeekSessions(getWeekStartDate(todayDate)).data;
  const ownWeekSessions = useWeekSessions(getWeekStartDate(todayDate), account.id).data;
  const seriesQuery = useSeriesList();
  const ownGroups = useGroups({ member_id: account.id }).data ?? [];

  // Only the account's own sessions are always on the phone.
  const todaySessions = (weekSessions ?? ownWeekSessions ?? []).filter(
    (session) => toCalendarDate(session.starts_at) === todayDate && !session.cancelled_at,
  );
  const classes = seriesQuery.data ?? [];
  const ownClasses = classes.filter((series) => series.coach_id === account.id);
  const otherClasses = classes.filter((series) => series.coach_id !== account.id);
  const anyGroupFilter = {
    id: 'anyGroup',
    label: t('filter.anyGroup'),
    description: t('filter.anyGroupDescription'),
    params: { has_group: true },
  };

  function renderOption(filter, title, subtitle) {
    const isSelected = filter?.id === value?.id;
    return (
      <SelectionRow
        key={filter?.id}
        isSelected={isSelected}
        title={title}
        subtitle={subtitle}
        onPress={() => {
          onChange(filter);
          onClose();
        }}
      />
    );
  }

  function formatRosterSubtitle({ description, players }) {
    return `${description} · ${t('playerCount', { count: players.length })}`;
  }

  function renderSection(title, filters, getSubtitle = formatRosterSubtitle) {
    if (filters.length === 0) {
      return null;
    }
    return (
      <>
        <SectionHeader title={title} />
        <ListGroup>
          {filters.map((filter) => renderOption(filter, filter.label, getSubtitle(filter)))}
        </ListGroup>
      </>
    );
  }

  return (
    <Sheet isOpen title={t('filter.title')} onClose={onClose}>
      <ListGroup>{renderOption(null, t('filter.all'))}</ListGroup>
      {renderSection(t('filter.todaySessions'), todaySessions.map(createSessionFilter))}
      {renderSection(
        t('groups:sectionTitle'),
        [anyGroupFilter, ...ownGroups.map(createGroupFilter)],
        (filter) => filter.description,
      )}
      {renderSection(t('filter.ownClasses'), ownClasses.map(createClassFilter))}
      {renderSection(
        t(ownClasses.length > 0 ? 'filter.otherClasses' : 'classes'),
        otherClasses.map(createClassFilter),
      )}
      {seriesQuery.data === undefined && <QueryFallback query={seriesQuery} />}
      {seriesQuery.data?.length === 0 && <Text tone="secondary">{t('filter.noClasses')}</Text>}
    </Sheet>
  );
}

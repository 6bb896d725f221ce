import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatDayTitle, formatTime } from '../../utils/dates';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { formatSessionTitle } from '../sessions/formatters';

const COLLAPSED_ROW_COUNT = 10;

/** Lists `entries`, each `{ session, player }`. */
export function AbsenceEntryList({ entries }) {
  const { t } = useTranslation('absences');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenRowCount = entries.length - visibleEntries.length;

  return (
    <ListGroup>
      {visibleEntries.map(({ session, player }) => (
        <ListRow
          key={`${session.id}/${player.id}`}
          title={`${formatDayTitle(session.starts_at)}, ${formatTime(session.starts_at)}`}
          subtitle={`${player.first_name} · ${formatSessionTitle(session)}`}
          leading={<PlayerAvatar player={player} size={36} />}
        />
      ))}
      {hiddenRowCount > 0 && (
        <Button
          variant="link"
          label={t('range.showMore', { count: hiddenRowCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

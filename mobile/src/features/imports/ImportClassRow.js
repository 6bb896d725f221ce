import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Split from 'lucide-react-native/icons/split';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatSeriesSlot } from '../series/formatters';
import { useSeriesList } from '../series/hooks';

const TILES_BY_STATUS = {
  matched: { icon: Check, tone: 'success' },
  ignored: { icon: Minus, tone: 'neutral' },
  unknown: { icon: CalendarPlus, tone: 'warning' },
  ambiguous: { icon: Split, tone: 'warning' },
  full: { icon: TriangleAlert, tone: 'danger' },
};

export function ImportClassRow({ fileClass: { title, status, series_ids, player_count }, onPress }) {
  const { t } = useTranslation('imports');
  const { data: seriesList = [] } = useSeriesList();
  const matchedSeries = status === 'matched' ? seriesList.filter(({ id }) => series_ids.includes(id)) : [];

  return (
    <ListRow
      leading={<IconTile {...TILES_BY_STATUS[status]} />}
      title={title}
      subtitle={t('counts.players', { count: player_count })}
      onPress={onPress}
    >
      {status !== 'matched' && (
        <Text variant="caption" tone={status === 'ignored' ? 'secondary' : TILES_BY_STATUS[status].tone}>
          {t(`classes.statuses.${status}`)}
        </Text>
      )}
      {matchedSeries.map((series) => (
        <Text key={series.id} variant="caption" tone="secondary">
          {series.title === title
            ? formatSeriesSlot(series)
            : `${series.title} · ${formatSeriesSlot(series)}`}
        </Text>
      ))}
    </ListRow>
  );
}

import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatClockTime } from '../../utils/dates';
import { formatCourtAndCoach } from '../sessions/formatters';
import { TimeBlock } from '../sessions/TimeBlock';
import { formatLaterStart, formatSeriesSlot } from './formatters';

export function SeriesRow({ series }) {
  const { t } = useTranslation('playerPicker');
  const navigation = useNavigation();
  const playerCount = series.players.length;
  const subtitle = formatCourtAndCoach(series);
  const laterStart = formatLaterStart(series);

  return (
    <ListRow
      aria-label={[
        series.title,
        formatSeriesSlot(series),
        subtitle,
        t('playerCount', { count: playerCount }),
      ].join(', ')}
      title={series.title}
      subtitle={subtitle}
      leading={
        <TimeBlock start={formatClockTime(series.start_time)} end={formatClockTime(series.end_time)} />
      }
      figure={<Badge icon={Users} label={playerCount} tone={playerCount > 0 ? 'info' : 'warning'} />}
      onPress={() => navigation.navigate('Series', { seriesId: series.id })}
    >
      {laterStart && (
        <Text variant="captionStrong" tone="link">
          {laterStart}
        </Text>
      )}
    </ListRow>
  );
}

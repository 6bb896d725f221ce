import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { formatRate } from '../../utils/numbers';
import { OverviewPlayerRow } from './OverviewPlayerRow';

export function PlayerAttendanceRow({ player }) {
  const { t } = useTranslation('overview');
  const { present, late, excused } = player.attendance_counts;
  const markCount = present + late + player.missed_count;
  const details = [
    player.missed_count > 0
      ? t('players.missed', { count: player.missed_count, total: markCount })
      : t('players.noneMissed', { count: markCount }),
    excused > 0 && t('players.excused', { count: excused }),
  ];

  return (
    <OverviewPlayerRow
      player={player}
      subtitle={details.filter(Boolean).join(', ')}
      figure={<Text variant="bodyStrong">{formatRate(player.attendance_rate)}</Text>}
    />
  );
}

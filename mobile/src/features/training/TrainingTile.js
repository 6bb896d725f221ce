import { useNavigation } from '@react-navigation/native';
import { summarizeTrainingWeeks } from '@tamis/domain';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useTranslation } from 'react-i18next';
import { SummaryTile } from '../../components/SummaryTile';
import { formatMinuteCount, toCalendarDate } from '../../utils/dates';
import { useTrainingLogs } from './hooks';

export function TrainingTile({ player, now }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const { query, logs } = useTrainingLogs(player.id);
  const [{ minutes }] = summarizeTrainingWeeks(logs, toCalendarDate(now), 1);
  const total = minutes > 0 ? t('tile.total', { duration: formatMinuteCount(minutes) }) : t('tile.empty');

  return (
    <SummaryTile
      icon={Dumbbell}
      title={t('title')}
      summary={query.data ? total : t('segments.logs')}
      onPress={() => navigation.navigate('Training', { playerId: player.id })}
    />
  );
}

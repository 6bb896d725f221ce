import { REPEATED_ABSENCE_MIN_COUNT, REPEATED_ABSENCE_MIN_PERCENTAGE } from '@tamis/domain';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePlayerAttendance } from '../../features/overview/hooks';
import { PlayerAttendanceRow } from '../../features/overview/PlayerAttendanceRow';

export function RepeatedAbsencesScreen({ route }) {
  const { t } = useTranslation('overview');
  const { periodName } = route.params;
  const playersQuery = usePlayerAttendance(periodName, { has_repeated_absences: true });
  const definition = t('absences.definition', {
    minCount: REPEATED_ABSENCE_MIN_COUNT,
    minPercentage: REPEATED_ABSENCE_MIN_PERCENTAGE,
  });

  return (
    <Screen title={t('absences.title')} subtitle={t(`periods.${periodName}`)}>
      <QueryList
        query={playersQuery}
        header={
          <Text variant="caption" tone="secondary">
            {definition}
          </Text>
        }
        empty={
          <EmptyState
            icon={UserRoundCheck}
            title={t('absences.emptyTitle')}
            message={t('absences.emptyMessage')}
          />
        }
        renderItem={({ item }) => <PlayerAttendanceRow player={item} />}
      />
    </Screen>
  );
}

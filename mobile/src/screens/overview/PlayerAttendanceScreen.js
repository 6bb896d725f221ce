import { ONE_OFF_CLASS_ID } from '@tamis/domain';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { AttendanceHero } from '../../features/overview/AttendanceHero';
import { formatClassSlot, formatClassTitle } from '../../features/overview/formatters';
import { useOverview, usePlayerAttendance } from '../../features/overview/hooks';
import { NoAttendanceState } from '../../features/overview/NoAttendanceState';
import { PlayerAttendanceRow } from '../../features/overview/PlayerAttendanceRow';
import { invalidateResources } from '../../services/queryClient';

/** Each player's attendance in the class of the route param `classId`, or in all sessions without it. */
export function PlayerAttendanceScreen({ navigation, route }) {
  const { t } = useTranslation('overview');
  const { periodName, classId } = route.params;
  const playersQuery = usePlayerAttendance(periodName, { class_id: classId });
  const classFigures = useOverview(periodName).data?.classes.find(({ id }) => id === classId);

  const showSeries = () => navigation.navigate('Series', { seriesId: classId });
  const header = classFigures && (
    <AttendanceHero
      figures={classFigures}
      actionLabel={formatClassSlot(classFigures)}
      onPress={classId === ONE_OFF_CLASS_ID ? undefined : showSeries}
    />
  );
  const exportButton = (
    <Button
      variant="secondary"
      icon={Download}
      label={t('export.title')}
      onPress={() => navigation.navigate('AttendanceExport', { periodName, selectedClass: classFigures })}
    />
  );

  return (
    <Screen
      title={classFigures ? formatClassTitle(classFigures) : t('players.title')}
      subtitle={t(`periods.${periodName}`)}
      footer={exportButton}
    >
      <QueryList
        query={playersQuery}
        header={header}
        empty={<NoAttendanceState />}
        renderItem={({ item }) => <PlayerAttendanceRow player={item} />}
        onRefresh={() => invalidateResources(['overview'])}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ClassAttendanceRow } from '../../features/overview/ClassAttendanceRow';
import { useOverview } from '../../features/overview/hooks';
import { NoAttendanceState } from '../../features/overview/NoAttendanceState';

export function ClassAttendanceScreen({ route }) {
  const { t } = useTranslation('overview');
  const { periodName } = route.params;
  const overviewQuery = useOverview(periodName);

  return (
    <Screen title={t('classes.title')} subtitle={t(`periods.${periodName}`)}>
      <QueryList
        query={overviewQuery}
        items={overviewQuery.data?.classes}
        header={
          <Text variant="caption" tone="secondary">
            {t('classes.definition')}
          </Text>
        }
        empty={<NoAttendanceState />}
        renderItem={({ item }) => <ClassAttendanceRow classFigures={item} periodName={periodName} />}
      />
    </Screen>
  );
}

import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { useOverview } from '../../features/overview/hooks';
import { NoPlayersState } from '../../features/overview/NoPlayersState';
import { OverviewFigures } from '../../features/overview/OverviewFigures';
import { OVERVIEW_PERIOD_NAMES } from '../../features/overview/periods';
import { useAccount } from '../../services/accountStore';

export function OverviewScreen({ navigation }) {
  const { t } = useTranslation('overview');
  const { organisation } = useAccount();
  const [periodName, setPeriodName] = useState('last30Days');
  const overviewQuery = useOverview(periodName);
  const isEmpty = overviewQuery.data?.player_count === 0;

  const exportButton = (
    <IconButton
      icon={Download}
      label={t('export.title')}
      onPress={() => navigation.navigate('AttendanceExport', { periodName })}
    />
  );

  return (
    <Screen
      isScrollable
      title={t('title')}
      subtitle={organisation.name}
      actions={exportButton}
      onRefresh={overviewQuery.refetch}
    >
      {!isEmpty && (
        <SegmentedControl
          label={t('period')}
          options={OVERVIEW_PERIOD_NAMES.map((value) => ({ value, label: t(`shortPeriods.${value}`) }))}
          value={periodName}
          onChange={setPeriodName}
        />
      )}
      <QueryView query={overviewQuery} skeleton={<Skeleton hasHero />}>
        {(overview) =>
          isEmpty ? <NoPlayersState /> : <OverviewFigures overview={overview} periodName={periodName} />
        }
      </QueryView>
    </Screen>
  );
}

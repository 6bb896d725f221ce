import { MANAGER_ROLES } from '@tamis/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { useSeries } from '../../features/series/hooks';
import { SeriesActionsButton } from '../../features/series/SeriesActionsButton';
import { SeriesHero } from '../../features/series/SeriesHero';
import { SeriesPlayers } from '../../features/series/SeriesPlayers';
import { PastSeriesSessions, UpcomingSeriesSessions } from '../../features/series/SeriesSessions';
import { TimeZoneBanner } from '../../features/sessions/TimeZoneBanner';
import { useAccount } from '../../services/accountStore';
import { getTodayDate } from '../../utils/dates';

const SEGMENTS = ['players', 'upcoming', 'past'];

export function SeriesScreen({ navigation, route }) {
  const { t } = useTranslation('series');
  const { seriesId } = route.params;
  const isManager = MANAGER_ROLES.includes(useAccount().role);
  const [segment, setSegment] = useState('players');
  const seriesQuery = useSeries(seriesId);
  const series = seriesQuery.data;

  if (!series) {
    return (
      <Screen isNetworkRequired isScrollable title={t('detail.title')}>
        <QueryFallback query={seriesQuery} skeleton={<Skeleton hasHero />} />
      </Screen>
    );
  }

  const hasEnded = series.end_date < getTodayDate();
  const isEditable = isManager && !hasEnded;
  const header = (
    <>
      <SeriesHero series={series} />
      <TimeZoneBanner messageKey="series:detail.timeZone" />
      <SegmentedControl
        label={series.title}
        options={SEGMENTS.map((value) => ({ value, label: t(`detail.segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </>
  );
  // A later end date brings an ended series back.
  const editButton = (
    <Button
      icon={Pencil}
      label={hasEnded ? t('edit.extend') : t('edit.title')}
      onPress={() => navigation.navigate('EditSeries', { seriesId })}
    />
  );

  return (
    <Screen
      isNetworkRequired
      title={series.title}
      subtitle={hasEnded ? t('detail.ended') : t('detail.title')}
      actions={isManager && <SeriesActionsButton series={series} hasEnded={hasEnded} />}
      footer={isManager && editButton}
    >
      {segment === 'players' && <SeriesPlayers query={seriesQuery} header={header} isEditable={isEditable} />}
      {segment === 'upcoming' && <UpcomingSeriesSessions series={series} header={header} />}
      {segment === 'past' && <PastSeriesSessions series={series} header={header} />}
    </Screen>
  );
}

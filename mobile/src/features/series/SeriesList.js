import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/NoMatchState';
import { QueryList } from '../../components/QueryList';
import { SearchField } from '../../components/SearchField';
import { formatWeekday } from '../../utils/dates';
import { CopySeriesButton } from '../seasons/CopySeriesButton';
import { TimeZoneBanner } from '../sessions/TimeZoneBanner';
import { useSeriesList } from './hooks';
import { SeriesRow } from './SeriesRow';

export function SeriesList({ header, search, onSearch }) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const seriesQuery = useSeriesList(search);
  const hasNoSeries = !search && seriesQuery.data?.length === 0;

  const emptyState = (
    <EmptyState
      icon={Repeat}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      actionLabel={t('new.title')}
      onAction={() => navigation.navigate('NewSeries')}
    >
      <CopySeriesButton />
    </EmptyState>
  );

  return (
    <QueryList
      query={seriesQuery}
      header={
        <>
          {header}
          {!hasNoSeries && <SearchField label={t('list.search')} onSearch={onSearch} />}
          <TimeZoneBanner messageKey="series:fields.timeZone" />
        </>
      }
      empty={search ? <NoMatchState /> : emptyState}
      getSectionTitle={(series) => formatWeekday(series.weekday_index)}
      renderItem={({ item }) => <SeriesRow series={item} />}
    />
  );
}

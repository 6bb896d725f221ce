import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/form/Field';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { Screen } from '../../components/Screen';
import { CopySeriesForm } from '../../features/seasons/CopySeriesForm';
import { useRecentSeries } from '../../features/seasons/hooks';
import { getDefaultSourceSeason, listSourceSeasons } from '../../features/seasons/sources';
import { formatSeason } from '../../features/statistics/formatters';
import { getTodayDate } from '../../utils/dates';

export function CopySeriesScreen({ navigation }) {
  const { t } = useTranslation('seasons');
  const seriesQuery = useRecentSeries();
  const [selectedSeason, setSelectedSeason] = useState(null);
  // Reads the live query, so that after a refusal the form shows which coach is no longer eligible.
  const seriesList = seriesQuery.data ?? [];
  const todayDate = getTodayDate();
  const seasons = listSourceSeasons(seriesList, todayDate);
  const season = seasons.includes(selectedSeason)
    ? selectedSeason
    : getDefaultSourceSeason(seasons, todayDate);

  const seasonField = seasons.length > 1 && (
    <Field label={t('sourceSeason')}>
      <ChipGroup
        label={t('sourceSeason')}
        options={seasons.map((value) => ({ value, label: formatSeason(value) }))}
        value={season}
        onChange={setSelectedSeason}
      />
    </Field>
  );

  function renderContent() {
    if (seasons.length > 0) {
      return <CopySeriesForm key={season} seriesList={seriesList} season={season} header={seasonField} />;
    }
    return (
      <Screen isScrollable title={t('title')}>
        <EmptyState
          icon={CopyPlus}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          actionLabel={t('series:new.title')}
          onAction={() => navigation.replace('NewSeries')}
        />
      </Screen>
    );
  }

  return (
    <RecordFormLoader query={seriesQuery} title={t('title')}>
      {renderContent}
    </RecordFormLoader>
  );
}

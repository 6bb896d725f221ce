import { yupResolver } from '@hookform/resolvers/yup';
import { hasSuccessor, listSeriesDates } from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ChipField } from '../../components/form/ChipField';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { getTodayDate } from '../../utils/dates';
import { describeSessionDates } from '../series/formatters';
import { SeriesDatesFields } from '../series/SeriesDatesFields';
import { selectManagementView } from '../sessions/managementView';
import { formatSeason } from '../statistics/formatters';
import { createCopySchema, getInitialCopyValues, listSelectedSources, toCopyFields } from './copyValues';
import { useCopySeries } from './hooks';
import { listSources, listSuggestedHolidays } from './sources';
import { SourcesField } from './SourcesField';

const FIELD_NAMES_BY_ERROR_CODE = {
  SERIES_EMPTY: 'end_date',
  SERIES_OVERLAP: 'start_date',
  SERIES_TOO_LONG: 'end_date',
};

/** A FormScreen that copies the series of `season`, among `seriesList`, to the next one. `header` comes first. */
export function CopySeriesForm({ seriesList, season, header }) {
  const { t } = useTranslation('seasons');
  const { dialogs } = useAdapters();
  const mutation = useCopySeries();
  const todayDate = getTodayDate();
  const sources = listSources(seriesList, season);
  const form = useForm({
    resolver: yupResolver(createCopySchema(seriesList)),
    defaultValues: getInitialCopyValues(sources, season, todayDate),
  });
  const values = useWatch({ control: form.control });
  const copyableSources = sources.filter((source) => !hasSuccessor(source, seriesList, values));
  const selectedSources = listSelectedSources(seriesList, values);
  const sessionDates = selectedSources
    .flatMap(({ weekday_index }) => listSeriesDates({ ...values, weekday_index }))
    .sort();

  function confirmMissingHolidays() {
    return dialogs.confirm({
      title: t('confirm.title', { count: sessionDates.length }),
      message: t('confirm.message'),
      confirmLabel: t('confirm.action'),
    });
  }

  async function saveCopies(validValues) {
    const { series_ids } = await mutation.mutateAsync(toCopyFields(seriesList, validValues));
    selectManagementView('series');
    showToast({ message: t('done', { count: series_ids.length }) });
  }

  function describeSelection() {
    if (copyableSources.length === 0) return t('notes.allPlanned');
    if (selectedSources.length === 0) return t('notes.noSelection');
    const count = selectedSources.filter(
      (source) => !source.has_eligible_coach && !values.coaches[source.id],
    ).length;
    return count > 0 ? t('notes.missingCoach', { count }) : describeSessionDates(sessionDates);
  }

  return (
    <FormScreen
      form={form}
      title={t('title')}
      subtitle={t('subtitle', { season: formatSeason(season + 1) })}
      submitLabel={t('submit', { count: selectedSources.length })}
      isSubmitDisabled={selectedSources.length === 0}
      footerNote={describeSelection()}
      fieldNamesByErrorCode={FIELD_NAMES_BY_ERROR_CODE}
      confirmSubmit={values.skipped_ranges.length === 0 ? confirmMissingHolidays : undefined}
      onSubmit={saveCopies}
    >
      {header}
      <SeriesDatesFields minDate={todayDate} suggestedRanges={listSuggestedHolidays(sources)} />
      <ChipField
        name="include_players"
        label={t('players.label')}
        hint={t('players.hint')}
        options={[
          { value: true, label: t('players.included') },
          { value: false, label: t('players.excluded') },
        ]}
      />
      <SourcesField
        title={t('classes.title', { season: formatSeason(season) })}
        sources={sources}
        copyableSources={copyableSources}
      />
    </FormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { showToast } from '../../components/toast';
import { listRemainingSessions } from '../../features/series/editEffects';
import { useEndSeries, useSeries, useUpcomingSeriesSessions } from '../../features/series/hooks';
import { SeriesHero } from '../../features/series/SeriesHero';
import { getFirstOpenDate } from '../../features/series/seriesValues';
import { useServerNow } from '../../services/serverClock';
import { formatRelativeDay, getTodayDate } from '../../utils/dates';

export function EndSeriesScreen({ route }) {
  const { t } = useTranslation('series');
  const seriesQuery = useSeries(route.params.seriesId);

  return (
    <RecordFormLoader query={seriesQuery} title={t('end.title')}>
      {(series) => <EndSeriesForm series={series} />}
    </RecordFormLoader>
  );
}

function EndSeriesForm({ series }) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const now = useServerNow();
  const firstOpenDate = getFirstOpenDate(series, getTodayDate());
  const { data: sessions } = useUpcomingSeriesSessions(series.id);
  const ending = useEndSeries(series.id);
  const form = useForm({ defaultValues: { from_date: firstOpenDate } });
  const fromDate = useWatch({ control: form.control, name: 'from_date' });

  function describeEffects() {
    const cancelledSessions = listRemainingSessions(sessions, now, fromDate);
    const hasPlayers = cancelledSessions.some((session) => session.player_ids.length > 0);
    const notification = hasPlayers ? t('sessions:notes.notified') : t('sessions:notes.notNotified');
    return `${t('effects.cancelled', { count: cancelledSessions.length })} ${notification}`;
  }

  function handleSuccess() {
    showToast({ message: t('end.done') });
    // Also closes the series' screen: the server deletes a series that has no session left.
    navigation.pop(2);
  }

  return (
    <FormScreen
      form={form}
      title={t('end.title')}
      subtitle={series.title}
      submitLabel={t('end.title')}
      submitVariant="danger"
      footerNote={sessions && describeEffects()}
      onSubmit={ending.mutateAsync}
      onSuccess={handleSuccess}
    >
      <SeriesHero series={series} />
      <DateField
        name="from_date"
        label={t('end.fromDate')}
        hint={t('end.hint')}
        minDate={firstOpenDate}
        maxDate={series.end_date}
        formatValue={formatRelativeDay}
      />
    </FormScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { PlayersField } from '../../features/players/PlayersField';
import { useSeries } from '../../features/series/hooks';
import { SeriesEditForm } from '../../features/series/SeriesEditForm';

export function EditSeriesPlayersScreen({ route }) {
  const { t } = useTranslation('series');
  const seriesQuery = useSeries(route.params.seriesId);

  return (
    <RecordFormLoader query={seriesQuery} title={t('roster.edit')}>
      {(series) => (
        <SeriesEditForm series={series} title={t('roster.edit')}>
          <PlayersField name="players" label={t('sessions:fields.players')} />
        </SeriesEditForm>
      )}
    </RecordFormLoader>
  );
}

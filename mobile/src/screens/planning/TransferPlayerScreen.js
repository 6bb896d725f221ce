import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { PlayerAvatar } from '../../features/players/PlayerAvatar';
import { formatSeriesSlot } from '../../features/series/formatters';
import { useTransferPlayer } from '../../features/series/hooks';
import { SeriesSelectField } from '../../features/series/SeriesSelectField';
import { formatRelativeDay, getTodayDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { createRequiredSelectionSchema } from '../../utils/validation';

const schema = object({ target_series: createRequiredSelectionSchema() });

export function TransferPlayerScreen({ route }) {
  const { t } = useTranslation('series');
  const { series, player } = route.params;
  const transfer = useTransferPlayer(series.id);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { target_series: null, from_date: getTodayDate() },
  });
  const targetSeries = useWatch({ control: form.control, name: 'target_series' });

  async function saveTransfer({ target_series, from_date }) {
    await transfer.mutateAsync({ player_id: player.id, target_series_id: target_series.id, from_date });
    showToast({ message: t('transfer.done', { name: player.first_name, title: target_series.title }) });
  }

  return (
    <FormScreen
      form={form}
      title={t('transfer.title')}
      submitLabel={t('transfer.submit')}
      footerNote={t('transfer.note')}
      fieldNamesByErrorCode={{ SERIES_ENDED: 'target_series' }}
      onSubmit={saveTransfer}
    >
      <ListGroup>
        <ListRow
          title={formatFullName(player)}
          subtitle={`${t('transfer.currentSeries', { title: series.title })}\n${formatSeriesSlot(series)}`}
          leading={<PlayerAvatar player={player} />}
        />
      </ListGroup>
      <SeriesSelectField
        name="target_series"
        label={t('transfer.targetSeries')}
        hint={targetSeries ? formatSeriesSlot(targetSeries) : undefined}
        excludedId={series.id}
      />
      <DateField
        name="from_date"
        label={t('transfer.fromDate')}
        hint={t('transfer.hint')}
        minDate={getTodayDate()}
        formatValue={formatRelativeDay}
      />
    </FormScreen>
  );
}

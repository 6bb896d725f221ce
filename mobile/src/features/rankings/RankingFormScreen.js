import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_RANKING_POINTS } from '@tamis/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { number, object } from 'yup';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { getTodayDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { createMessage, createRequiredSelectionSchema } from '../../utils/validation';
import { usePlayer } from '../players/hooks';
import { formatRankingLabel } from './formatters';
import { RankingField } from './RankingField';

const pointsMessage = createMessage('rankings:form.pointsInvalid');

const schema = object({
  ranking: createRequiredSelectionSchema(),
  date: createRequiredSelectionSchema(),
  points: number()
    .transform((points, text) => (text === '' ? null : points))
    .nullable()
    .typeError(pointsMessage)
    .integer(pointsMessage)
    .min(0, pointsMessage)
    .max(MAX_RANKING_POINTS, createMessage('rankings:form.pointsTooHigh')),
});

/** Edits `entry`, or without it a new one. `onSubmit` receives the API's fields. */
export function RankingFormScreen({ playerId, entry, ...screenProps }) {
  const { t } = useTranslation('rankings');
  const { data: player } = usePlayer(playerId);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      ranking: entry?.ranking ?? null,
      date: entry?.date ?? getTodayDate(),
      points: String(entry?.points ?? ''),
    },
  });
  const hint =
    !entry && player?.ranking
      ? t('form.current', { ranking: formatRankingLabel(player.ranking) })
      : undefined;

  return (
    <FormScreen
      form={form}
      subtitle={player && formatFullName(player)}
      fieldNamesByErrorCode={{ RANKING_DATE_TAKEN: 'date' }}
      {...screenProps}
    >
      <RankingField name="ranking" label={t('title')} hint={hint} />
      <DateField name="date" label={t('form.date')} hint={t('form.dateHint')} maxDate={getTodayDate()} />
      <TextField isOptional name="points" label={t('form.points')} inputMode="numeric" />
    </FormScreen>
  );
}

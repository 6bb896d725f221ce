import { yupResolver } from '@hookform/resolvers/yup';
import { formatEditableScore, MAX_TITLE_LENGTH, parseScore } from '@tamis/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { getTodayDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import {
  createMessage,
  createOptionalTextSchema,
  createRequiredSelectionSchema,
} from '../../utils/validation';
import { usePlayer } from '../players/hooks';
import { RankingField } from '../rankings/RankingField';
import { EventField } from './EventField';
import { RoundField } from './RoundField';
import { ScoreFields } from './ScoreFields';

const schema = object({
  score: string()
    .trim()
    .required(createMessage('results:form.scoreRequired'))
    .test({
      message: createMessage('results:form.scoreUnreadable'),
      test: (text) => !text || parseScore(text) !== null,
    }),
  won: createRequiredSelectionSchema(),
  date: createRequiredSelectionSchema(),
  event_name: createOptionalTextSchema(MAX_TITLE_LENGTH),
});

function toFormValues(fields, locale) {
  return {
    score: fields.score ? formatEditableScore(parseScore(fields.score), locale) : '',
    won: fields.won ?? null,
    date: fields.date ?? getTodayDate(),
    opponent_ranking: fields.opponent_ranking ?? null,
    tournament_id: fields.tournament_id ?? null,
    event_name: fields.event_name ?? '',
    round: fields.round ?? null,
  };
}

/** `initialFields`, and the values that `onSubmit` receives, are fields of the API's result. */
export function ResultFormScreen({ playerId, initialFields, ...screenProps }) {
  const { t, i18n } = useTranslation('results');
  const { data: player } = usePlayer(playerId);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: toFormValues(initialFields, i18n.language),
  });

  return (
    <FormScreen form={form} subtitle={player && formatFullName(player)} {...screenProps}>
      <ScoreFields playerName={player?.first_name} autoFocus={!initialFields.score} />
      <DateField name="date" label={t('form.date')} maxDate={getTodayDate()} />
      <RankingField isOptional name="opponent_ranking" label={t('form.opponentRanking')} />
      <EventField label={t('form.event')} />
      <RoundField name="round" label={t('form.round')} />
    </FormScreen>
  );
}

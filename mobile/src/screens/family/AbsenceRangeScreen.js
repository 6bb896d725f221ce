import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { CoveredSessions } from '../../features/absences/CoveredSessions';
import { useAbsenceActions, useAbsenceRange } from '../../features/absences/hooks';
import { ReasonField } from '../../features/absences/ReasonField';
import { LinkedPlayersField } from '../../features/family/LinkedPlayersField';
import { useAccount, useSelectedPlayer } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';
import { formatShortDate, toCalendarDate } from '../../utils/dates';
import { createEndDateSchema, createMessage, createRequiredSelectionSchema } from '../../utils/validation';

const schema = object({
  player_ids: array().min(1, createMessage('absences:range.playerRequired')),
  start_date: createRequiredSelectionSchema(),
  end_date: createEndDateSchema(),
  reason: createRequiredSelectionSchema(),
});

/** The optional route param `startDate` presets the first day. */
export function AbsenceRangeScreen({ route }) {
  const { t } = useTranslation('absences');
  const { players } = useAccount();
  const selectedPlayer = useSelectedPlayer();
  const { reportAbsences } = useAbsenceActions();
  const now = useServerNow();
  const todayDate = toCalendarDate(now);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      player_ids: selectedPlayer ? [selectedPlayer.id] : [],
      start_date: route.params?.startDate ?? todayDate,
      end_date: null,
      reason: null,
    },
  });
  const values = useWatch({ control: form.control });
  const range = useAbsenceRange(values, now);
  const entries = range?.unreportedEntries ?? [];

  function clearEarlierEndDate(startDate) {
    if (values.end_date && values.end_date < startDate) form.setValue('end_date', null);
  }

  return (
    <FormScreen
      isQueued
      form={form}
      title={t('range.title')}
      subtitle={players.length === 1 && players[0].first_name}
      submitLabel={entries.length > 0 ? t('range.submit', { count: entries.length }) : t('title')}
      isSubmitDisabled={range !== null && entries.length === 0}
      onSubmit={({ reason }) => reportAbsences(entries, reason)}
    >
      {players.length > 1 && (
        <LinkedPlayersField name="player_ids" label={t('range.players')} players={players} />
      )}
      <FieldRow>
        <DateField
          name="start_date"
          label={t('range.startDate')}
          minDate={todayDate}
          formatValue={formatShortDate}
          onChange={clearEarlierEndDate}
        />
        <DateField
          name="end_date"
          label={t('range.endDate')}
          minDate={values.start_date}
          formatValue={formatShortDate}
        />
      </FieldRow>
      <ReasonField name="reason" />
      <CoveredSessions range={range} onWithdraw={() => form.reset(form.getValues())} />
    </FormScreen>
  );
}

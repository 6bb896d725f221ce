import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { CallUpFields } from '../../features/callUps/CallUpFields';
import {
  CALL_UP_SCHEMAS,
  createCallUpValues,
  FIELD_NAMES_BY_ERROR_CODE,
  suggestDeadlineDate,
  toCallUpFields,
} from '../../features/callUps/callUpValues';
import { useIssueCallUps, useIssuedCallUps } from '../../features/callUps/hooks';
import {
  PARTICIPANT_SCHEMAS,
  ParticipantFields,
  toParticipantValues,
} from '../../features/tournaments/ParticipantFields';
import { formatNameList } from '../../utils/names';

const schema = object({ ...PARTICIPANT_SCHEMAS, ...CALL_UP_SCHEMAS });

/** The route params `tournament` and `player` are optional. */
export function NewCallUpsScreen({ route }) {
  const { t } = useTranslation('callUps');
  const issueCallUps = useIssueCallUps();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { ...toParticipantValues(route.params), ...createCallUpValues(route.params.tournament) },
  });
  const [tournament, players] = useWatch({ control: form.control, name: ['tournament', 'players'] });
  const { data: existingCallUps = [] } = useIssuedCallUps(tournament?.id);
  const isCalledUp = (player) => existingCallUps.some((callUp) => callUp.player_id === player.id);
  const skippedNames = players.filter(isCalledUp).map((player) => player.first_name);
  const player_ids = players.filter((player) => !isCalledUp(player)).map((player) => player.id);

  function suggestDeadline(selectedTournament) {
    const deadlineDate = form.getValues('deadline_date');
    if (!deadlineDate || deadlineDate >= selectedTournament.start_date) {
      form.setValue('deadline_date', suggestDeadlineDate(selectedTournament), { shouldValidate: true });
    }
  }

  async function sendCallUps(values) {
    await issueCallUps.mutateAsync({ ...toCallUpFields(values), tournament_id: tournament.id, player_ids });
    showToast({ message: t('issue.success', { count: player_ids.length }) });
  }

  return (
    <FormScreen
      form={form}
      title={t('issue.title')}
      submitLabel={t('issue.submit', { count: Math.max(player_ids.length, 1) })}
      footerNote={t('issue.note')}
      isSubmitDisabled={skippedNames.length > 0 && player_ids.length === 0}
      fieldNamesByErrorCode={FIELD_NAMES_BY_ERROR_CODE}
      onSubmit={sendCallUps}
    >
      <ParticipantFields onTournamentChange={suggestDeadline} />
      {skippedNames.length > 0 && !issueCallUps.isSuccess && (
        <Banner
          message={t('issue.skipped', { count: skippedNames.length, names: formatNameList(skippedNames) })}
        />
      )}
      <CallUpFields tournament={tournament} />
    </FormScreen>
  );
}

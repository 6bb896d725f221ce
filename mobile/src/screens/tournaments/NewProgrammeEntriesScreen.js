import { yupResolver } from '@hookform/resolvers/yup';
import { ACTIVE_PROGRAMME_STATUSES } from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { ChipField } from '../../components/form/ChipField';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { useAddEntries } from '../../features/programme/hooks';
import {
  PARTICIPANT_SCHEMAS,
  ParticipantFields,
  toParticipantValues,
} from '../../features/tournaments/ParticipantFields';
import { formatNameList } from '../../utils/names';

const schema = object(PARTICIPANT_SCHEMAS);

/** The route params `tournament` and `player` are optional. */
export function NewProgrammeEntriesScreen({ route }) {
  const { t } = useTranslation('programme');
  const addEntries = useAddEntries();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { ...toParticipantValues(route.params), status: 'planned' },
  });
  const [selectedStatus, selectedPlayers] = useWatch({ control: form.control, name: ['status', 'players'] });

  async function saveEntries({ tournament, players, status }) {
    const player_ids = players.map((player) => player.id);
    const entries = await addEntries.mutateAsync({ tournament_id: tournament.id, player_ids, status });
    const overlappingNames = entries
      .filter((entry) => entry.overlapping_tournaments.length > 0)
      .map((entry) => entry.player.first_name);
    const messageKey = overlappingNames.length > 0 ? 'add.successWithOverlap' : 'add.success';
    showToast({ message: t(messageKey, { names: formatNameList(overlappingNames) }) });
  }

  return (
    <FormScreen
      form={form}
      title={t('add.title')}
      submitLabel={t('add.submit')}
      footerNote={t('add.note', { count: selectedPlayers.length })}
      onSubmit={saveEntries}
    >
      <ParticipantFields />
      <ChipField
        name="status"
        label={t('add.status')}
        hint={t(`statusDescriptions.${selectedStatus}`)}
        options={ACTIVE_PROGRAMME_STATUSES.map((status) => ({
          value: status,
          label: t(`statuses.${status}`),
        }))}
      />
    </FormScreen>
  );
}

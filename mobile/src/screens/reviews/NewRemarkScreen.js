import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { PlayersField } from '../../features/players/PlayersField';
import { useCreateRemarks } from '../../features/remarks/hooks';
import { RemarkBodyField, remarkBodySchema } from '../../features/remarks/RemarkBodyField';
import { formatFullName } from '../../utils/names';
import { createMessage } from '../../utils/validation';

const schema = object({
  body: remarkBodySchema,
  players: array().min(1, createMessage('remarks:add.playersRequired')),
});

/** Writes a remark for `players`. With `sessionId`, they can be changed among that session's players. */
export function NewRemarkScreen({ route }) {
  const { t } = useTranslation('remarks');
  const { players: initialPlayers, sessionId } = route.params;
  const createRemarks = useCreateRemarks();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { body: '', players: initialPlayers },
  });
  const count = useWatch({ control: form.control, name: 'players' }).length;

  async function saveRemark({ body, players }) {
    await createRemarks.mutateAsync({ body, player_ids: players.map((player) => player.id) });
    showToast({ message: t('add.success', { count }) });
  }

  return (
    <FormScreen
      form={form}
      title={t('add.title')}
      subtitle={!sessionId && formatFullName(initialPlayers[0])}
      submitLabel={t('add.submit')}
      footerNote={count > 0 && t('add.note', { count })}
      onSubmit={saveRemark}
    >
      <RemarkBodyField autoFocus={!sessionId} hint={t('add.readers', { count })} />
      {sessionId && (
        <PlayersField name="players" label={t('add.players')} filters={{ session_id: sessionId }} />
      )}
    </FormScreen>
  );
}

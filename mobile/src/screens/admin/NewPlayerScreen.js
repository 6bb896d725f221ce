import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useCreatePlayer } from '../../features/players/hooks';
import { PlayerFormScreen } from '../../features/players/PlayerFormScreen';
import { formatFullName } from '../../utils/names';

export function NewPlayerScreen({ navigation }) {
  const { t } = useTranslation('playerAdmin');
  const createPlayer = useCreatePlayer();
  const [addedCount, setAddedCount] = useState(0);
  const [initialFields, setInitialFields] = useState({});

  async function savePlayer(fields) {
    const player = await createPlayer.mutateAsync(fields);
    showToast({ message: t('create.success', { name: formatFullName(player) }) });
    return player;
  }

  // Players are usually entered class by class, so the next one keeps the coach.
  function startNextPlayer({ club_coach_id, club_coach_name }) {
    setInitialFields({ club_coach_id, club_coach_name });
    setAddedCount(addedCount + 1);
  }

  return (
    <PlayerFormScreen
      // Remounting resets the values, the scroll position and the focus.
      key={addedCount}
      title={t('create.title')}
      subtitle={addedCount > 0 && t('create.addedCount', { count: addedCount })}
      initialFields={initialFields}
      secondarySubmit={{ label: t('create.submitAndContinue'), onSuccess: startNextPlayer }}
      onSubmit={savePlayer}
      onSuccess={(player) => navigation.replace('PlayerAdmin', { playerId: player.id })}
    />
  );
}

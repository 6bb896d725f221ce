import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { showToast } from '../../components/toast';
import { usePlayer, useUpdatePlayer } from '../../features/players/hooks';
import { PlayerFormScreen } from '../../features/players/PlayerFormScreen';
import { pickChangedFields } from '../../utils/forms';

export function EditPlayerScreen({ route }) {
  const { t } = useTranslation('playerAdmin');
  const { playerId } = route.params;
  const playerQuery = usePlayer(playerId);
  const updatePlayer = useUpdatePlayer(playerId);

  async function savePlayer(fields, player) {
    const changes = pickChangedFields(player, fields);
    if (Object.keys(changes).length === 0) return;
    await updatePlayer.mutateAsync(changes);
    showToast({ message: t('edit.success') });
  }

  return (
    <RecordFormLoader query={playerQuery} title={t('edit.title')}>
      {(player) => (
        <PlayerFormScreen
          title={t('edit.title')}
          initialFields={player}
          onSubmit={(fields) => savePlayer(fields, player)}
        />
      )}
    </RecordFormLoader>
  );
}

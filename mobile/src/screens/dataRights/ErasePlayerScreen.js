import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { PERSON_HEADER_AVATAR_SIZE, PersonHeader } from '../../components/PersonHeader';
import { erasePlayer } from '../../features/erasure/api';
import { PlayerErasureEffects } from '../../features/erasure/ErasureEffects';
import { ErasureFormScreen } from '../../features/erasure/ErasureFormScreen';
import { usePlayer } from '../../features/players/hooks';
import { PlayerAvatar } from '../../features/players/PlayerAvatar';
import { formatNonBreakingDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';

export function ErasePlayerScreen({ route }) {
  const { t } = useTranslation('erasure');
  const playerQuery = usePlayer(route.params.playerId);

  return (
    <RecordFormLoader query={playerQuery} title={t('player.erase')}>
      {(player) => (
        <ErasureFormScreen
          title={t('player.erase')}
          name={formatFullName(player)}
          onErase={() => erasePlayer(player.id)}
        >
          <PersonHeader
            avatar={<PlayerAvatar player={player} size={PERSON_HEADER_AVATAR_SIZE} />}
            name={formatFullName(player)}
            subtitle={t('player.birthDate', { date: formatNonBreakingDate(player.birth_date) })}
          />
          <PlayerErasureEffects />
        </ErasureFormScreen>
      )}
    </RecordFormLoader>
  );
}

import { MAX_ROSTER_SIZE } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { array } from 'yup';
import { createMessage, createRequiredSelectionSchema } from '../../utils/validation';
import { PlayersField } from '../players/PlayersField';
import { TournamentField } from './TournamentField';

export const PARTICIPANT_SCHEMAS = {
  tournament: createRequiredSelectionSchema(),
  players: array()
    .min(1, createMessage('tournaments:fields.playersRequired'))
    .max(MAX_ROSTER_SIZE, createMessage('sessions:fields.tooManyPlayers')),
};

/** Both `tournament` and `player` are optional. */
export function toParticipantValues({ tournament = null, player }) {
  return { tournament, players: player ? [player] : [] };
}

/** The `tournament` and the `players` of a call-up or a programme entry. */
export function ParticipantFields({ onTournamentChange }) {
  const { t } = useTranslation('tournaments');

  return (
    <>
      <TournamentField name="tournament" onChange={onTournamentChange} />
      <PlayersField name="players" label={t('fields.players')} filters={{ is_coached: true }} />
    </>
  );
}

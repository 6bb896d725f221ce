import { MAX_COURT_LENGTH, MAX_ROSTER_SIZE } from '@tamis/domain';
import { array } from 'yup';
import {
  createMessage,
  createRequiredSelectionSchema,
  createRequiredTextSchema,
} from '../../utils/validation';

// An assignment is the court, coach and players, which a session and a series both have.

export const ASSIGNMENT_SCHEMAS = {
  court: createRequiredTextSchema(MAX_COURT_LENGTH),
  coach: createRequiredSelectionSchema(),
  players: array().max(MAX_ROSTER_SIZE, createMessage('sessions:fields.tooManyPlayers')),
};

export const EMPTY_ASSIGNMENT_VALUES = { court: '', coach: null, players: [] };

export function toAssignmentValues({ court, coach_id, coach_name, player_ids, players }) {
  return {
    court,
    coach: coach_id && { id: coach_id, display_name: coach_name },
    // A session's players include those who left its roster with recorded attendance.
    players: players.filter((player) => player_ids.includes(player.id)),
  };
}

export function toAssignmentFields({ court, coach, players }) {
  return { court: court.trim(), coach_id: coach?.id, player_ids: players.map((player) => player.id).sort() };
}

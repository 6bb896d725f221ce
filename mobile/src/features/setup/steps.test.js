import { buildSetupProgress } from '../../../test/records';
import { listSetupSteps } from './steps';

const EMPTY_PROGRESS = { coach_count: 0, player_count: 0, family_count: 0, has_sessions: false };

function listRemainingSteps(progress, organisationType = 'club') {
  return listSetupSteps(buildSetupProgress(progress), organisationType)
    .filter((step) => !step.isDone)
    .map((step) => step.name);
}

it('lists every step for an empty club', () => {
  expect(listRemainingSteps(EMPTY_PROGRESS)).toEqual(['coaches', 'players', 'sessions', 'families']);
});

it('requires no coach account once sessions exist', () => {
  expect(listRemainingSteps({ coach_count: 0 })).toEqual([]);
});

it('asks for missing family links before pending activations', () => {
  expect(listRemainingSteps({ unlinked_player_count: 2, invited_family_count: 3 })).toEqual(['families']);
});

it('has no family step for a committee without its own players', () => {
  expect(listRemainingSteps(EMPTY_PROGRESS, 'committee')).toEqual(['coaches', 'sharedPlayers', 'sessions']);
});

it('completes the player step of a league with a shared player', () => {
  expect(listRemainingSteps({ player_count: 0, has_shared_players: true }, 'league')).toEqual([]);
});

it('asks a committee for the families of its own players', () => {
  expect(listRemainingSteps({ unlinked_player_count: 1 }, 'committee')).toEqual(['families']);
});

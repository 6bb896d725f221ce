import { getData } from './apiClient.js';

export function buildExercise(fields) {
  return { name: 'Squats', sets: 3, reps: 12, per_week: 2, ...fields };
}

export function postPhysicalProgramme(account, player, exercises = [buildExercise()]) {
  return account.client.post('/training/programmes', { player_id: player.id, exercises });
}

export function createPhysicalProgramme(account, player, exercises) {
  return getData(postPhysicalProgramme(account, player, exercises));
}

/** Saves `exercises` over the version that `programme` holds. */
export function patchPhysicalProgramme(account, { id, version }, exercises) {
  return account.client.patch(`/training/programmes/${id}`, { version, exercises });
}

export function postTrainingLog(account, player, fields) {
  return account.client.post('/training/logs', {
    player_id: player.id,
    date: '2025-10-14',
    minutes: 30,
    effort: 6,
    ...fields,
  });
}

export function createTrainingLog(account, player, fields) {
  return getData(postTrainingLog(account, player, fields));
}

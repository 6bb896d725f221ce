import { openPlayer, pressButton } from './actions.js';

/** Opens a player's training from the staff's Players tab, in either language. */
export async function openPlayerTraining(page, fullName) {
  await openPlayer(page, fullName);
  await pressButton(page, /^(Training|Entraînement)$/);
}

import { pressButton } from './actions.js';

/** Opens a player's training from the staff's Players tab, in either language. */
export async function openPlayerTraining(page, fullName) {
  await page.getByRole('tab', { name: /^(Players|Joueurs)$/ }).click();
  await pressButton(page, fullName);
  await pressButton(page, /^(Training|Entraînement)$/);
}

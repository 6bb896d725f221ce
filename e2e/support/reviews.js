import { pressButton, selectTab } from './actions.js';

// Scenes use these actions too, so they work in both languages.

export async function openWorklist(page) {
  await selectTab(page, /Players|Joueurs/);
  await pressButton(page, /Quarterly reviews|Bilans trimestriels/);
}

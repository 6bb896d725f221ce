import { pressButton } from './actions.js';

// Scenes use these actions too, so they work in both languages.

export function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function openPlayer(page, fullName) {
  await selectTab(page, /Players|Joueurs/);
  await page.getByRole('searchbox').fill(fullName);
  await page
    .getByRole('button', { name: /Quarterly reviews|Bilans trimestriels/ })
    .waitFor({ state: 'hidden' });
  await pressButton(page, fullName);
}

export async function openWorklist(page) {
  await selectTab(page, /Players|Joueurs/);
  await pressButton(page, /Quarterly reviews|Bilans trimestriels/);
}

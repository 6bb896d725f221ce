import { expect } from '@playwright/test';

/** Chooses `optionName` in the select field named `label`. */
export async function selectOption(page, label, optionName) {
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Checks each of `playerNames` in the open player sheet, and closes it. */
export async function checkPlayers(page, playerNames) {
  for (const name of playerNames) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: /^(Done|Valider)$/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

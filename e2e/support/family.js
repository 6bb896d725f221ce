import { expect } from '@playwright/test';

/** Selects a child in the switcher of the family tabs, in either language. */
export async function switchPlayer(page, fullName) {
  await page.getByRole('button', { name: /(switch child|changer d’enfant)$/ }).click();
  await page.getByRole('radio', { name: fullName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

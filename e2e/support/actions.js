import { expect } from '@playwright/test';

// Scenes use these actions too, so they work in both languages.

export async function submitSignInForm(page, { email, password }) {
  await page.locator('[autocomplete=username]').fill(email);
  await page.locator('[autocomplete=current-password]').fill(password);
  await page.getByRole('button', { name: /^(Sign in|Se connecter)$/ }).click();
}

export async function signIn(page, account) {
  await submitSignInForm(page, account);
  await expect(page.locator('[autocomplete=current-password]')).toBeHidden();
}

/** Sets the date or time field named `label` to `value`, which is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page, label, value) {
  await page.getByRole('button', { name: label }).click();
  const input = page.getByTestId('date-time-input');
  await input.fill(value);
  await input.press('Enter');
  await expect(input).toBeHidden();
}

/** Presses the first button named `name` in `scope`, a page or a locator. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name }).first().click();
}

/** Like `pressButton`, but `name` must be the button's whole name. */
export function pressExactButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).first().click();
}

export function answerDialog(page, buttonName) {
  return pressButton(page.getByRole('alertdialog'), buttonName);
}

export function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

/** Selects the first tab named `name`: a screen's segments come before the tab bar. */
export function selectTab(page, name) {
  return page.getByRole('tab', { name }).first().click();
}

export async function openPlayer(page, fullName) {
  await selectTab(page, /Players|Joueurs/);
  await page.getByRole('searchbox').fill(fullName);
  await page
    .getByRole('button', { name: /Quarterly reviews|Bilans trimestriels/ })
    .waitFor({ state: 'hidden' });
  await pressButton(page, fullName);
}

import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { goOffline } from '../support/network.js';
import { scene } from '../support/scenes.js';

async function launchOnPlayers(launchApp, login, t) {
  const page = await launchApp(login);
  await page.getByRole('tab', { name: t('tabs:players') }).click();
  return page;
}

scene('players', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnPlayers(launchApp, TEST_LOGINS.coach, t);
  await expect(page.getByText('Adam Diallo')).toBeVisible();
  await captureScreen(page, 'players');

  await page.getByRole('button', { name: t('players:filter.title') }).click();
  await expect(page.getByText(t('players:filter.ownClasses'))).toBeVisible();
  await captureScreen(page, 'players-filter');
  await page.getByRole('radio', { name: 'U12 Compétition' }).first().click();
  await expect(page.getByText('Adam Diallo')).toBeHidden();
  await captureScreen(page, 'players-filtered');

  await page.getByRole('button', { name: 'Éloïse Świątek' }).click();
  await captureScreen(page, 'player');
  await page.getByRole('button', { name: t('common:back') }).click();

  await page.getByRole('searchbox').fill('zoe');
  await expect(page.getByText(t('common:search.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'players-no-match');

  await goOffline(page);
  await page.getByRole('button', { name: t('players:filter.remove'), exact: true }).click();
  await expect(page.getByText('Zoé Petit')).toBeVisible();
  await captureScreen(page, 'players-offline');
  await page.getByRole('button', { name: 'Zoé Petit' }).click();
  await captureScreen(page, 'player-offline');
});

scene('player of another coach', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnPlayers(launchApp, TEST_LOGINS.parentCoach, t);
  await page.getByRole('button', { name: 'Adam Diallo' }).click();
  await expect(page.getByText(t('players:reduced.title'))).toBeVisible();
  await captureScreen(page, 'player-limited');
});

scene('players, empty', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnPlayers(launchApp, TEST_LOGINS.emptyClubAdmin, t);
  await expect(page.getByText(t('players:empty.title'))).toBeVisible();
  await captureScreen(page, 'players-empty');
});

import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { openPlayer, pressButton, scrollToHeading, selectTab } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { scene } from '../support/scenes.js';

scene("the committee's section head", async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.committeeHead);
  await captureScreen(page, 'committee-today');
  await pressButton(page, t('sessions:manage'));
  await pressButton(page, 'Groupe départemental');
  await captureScreen(page, 'committee-class');
  await pressButton(page, t('series:roster.add'));
  await page.getByRole('button', { name: t('sessions:fields.players'), exact: true }).click();
  await captureScreen(page, 'committee-picker');
  await pressButton(page, t('players:clubs.title'));
  await captureScreen(page, 'committee-clubs');
  await page.getByRole('radio', { name: 'AS Beaurivage Tennis' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await captureScreen(page, 'committee-picker-filtered');

  await page.goto('/');
  await selectTab(page, t('tabs:players'));
  await captureScreen(page, 'committee-players');
  await pressButton(page, t('reviews:worklist.title'));
  await captureScreen(page, 'committee-worklist');
  await pressButton(page, t('common:back'));
  await openPlayer(page, 'Léa Martin');
  await captureScreen(page, 'committee-player');
  await scrollToHeading(page, t('groups:sectionTitle'));
  await captureScreen(page, 'committee-player-shares');
  await scrollToHeading(page, t('players:nextSessions'));
  await captureScreen(page, 'committee-player-sessions');
});

scene("a committee's coach", async ({ launchApp, captureScreen }) => {
  const page = await launchApp(TEST_LOGINS.committeeCoach);
  await openPlayer(page, 'Léa Martin');
  await captureScreen(page, 'committee-player-limited');
});

scene("the league's admin", async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.leagueAdmin);
  await captureScreen(page, 'league-today');
  await selectTab(page, t('tabs:players'));
  await pressButton(page, t('players:clubs.title'));
  await page.getByRole('radio', { name: 'TC des Tilleuls' }).click();
  await captureScreen(page, 'league-players-filtered');
  await selectTab(page, t('tabs:admin'));
  await captureScreen(page, 'league-admin');
});

scene('a family writing to the committee', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  await pressButton(page, 'Groupe départemental');
  await pressButton(page, t('threads:messageCoach'));
  await expect(page.getByRole('heading', { name: 'Olivier Brun' }).first()).toBeVisible();
  await captureScreen(page, 'committee-thread');
});

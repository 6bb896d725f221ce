import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { signIn } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { scene } from '../support/scenes.js';

scene('schedule', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  const committeeSession = page.getByText('Groupe départemental').first();
  await expect(committeeSession).toBeVisible();
  await captureScreen(page, 'schedule');

  await committeeSession.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'schedule-scrolled');
  await committeeSession.click();
  await captureScreen(page, 'schedule-sheet-committee');
  await page.getByRole('button', { name: t('common:close') }).click();

  await page.getByRole('tab', { name: t('schedule:periods.past') }).click();
  await captureScreen(page, 'schedule-past');
  await page.getByText(t('attendance:statuses.absent'), { exact: true }).first().click();
  await captureScreen(page, 'schedule-sheet-ended');
  await page.getByRole('button', { name: t('common:close') }).click();

  await page.getByRole('button', { name: t('family:switcher.label', { name: 'Léa' }) }).click();
  await captureScreen(page, 'schedule-switcher');
  await page.getByRole('radio', { name: 'Hugo Martin' }).click();
  await page.getByText(t('common:session.cancelled')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule-cancelled');
  await page.getByText(t('common:session.cancelled')).click();
  await captureScreen(page, 'schedule-sheet-cancelled');
});

scene('schedule of a new family', async ({ launchApp, server, captureScreen, t }) => {
  const { organisation, admin, coach } = await createClubFixture(server);
  const family = await createActiveAccount(server, organisation, { role: 'family' });
  const page = await launchApp(family);
  await captureScreen(page, 'schedule-no-child');

  const player = await createPlayer(admin, {
    first_name: 'Marie-Charlotte',
    last_name: 'de La Rochefoucauld',
    guardians: [family],
  });
  await expect(page.getByText(t('schedule:empty.upcomingTitle'))).toBeVisible();
  await captureScreen(page, 'schedule-empty');

  const session = await createSession(
    { admin, coach, player },
    {
      title: 'Stage de perfectionnement des vacances d’automne',
      court: 'Courts couverts du parc des sports',
      starts_at: dayjs().subtract(10, 'minute'),
    },
  );
  await expect(page.getByText(t('schedule:hero.inProgress'))).toBeVisible();
  await captureScreen(page, 'schedule-in-progress');
  await page.getByRole('tab', { name: t('schedule:periods.past') }).click();
  await captureScreen(page, 'schedule-past-empty');
  await page.getByText(session.title).click();
  await captureScreen(page, 'schedule-sheet-started');

  await admin.client.delete(`/sessions/${session.id}`);
  await expect(page.getByText(t('schedule:removed.title'))).toBeVisible();
  await captureScreen(page, 'schedule-sheet-removed');
});

scene('schedule that does not load', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp();
  const heldRoutes = [];
  await page.route('**/sessions?*', (route) => heldRoutes.push(route));
  await signIn(page, TEST_LOGINS.family);
  await captureScreen(page, 'schedule-loading');

  await page.route('**/sessions?*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'schedule-error');
});

import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { renderPortrait } from '@tamis/dev/seed/portraits.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { answerDialog, pressButton, scrollToHeading } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { chooseFiles } from '../support/files.js';
import { goOffline } from '../support/network.js';
import { selectOption } from '../support/planning.js';
import { scene } from '../support/scenes.js';

async function launchOnProfile(launchApp, t) {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  await page.getByRole('tab', { name: t('tabs:profile') }).click();
  await expect(page.getByText('Équipe Léa')).toBeVisible();
  return page;
}

scene('profile', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnProfile(launchApp, t);
  await captureScreen(page, 'profile');

  await pressButton(page, t('profile:photo.change'));
  await captureScreen(page, 'profile-photo-sheet');
  await pressButton(page, t('common:close'));

  await pressButton(page, t('profile:contacts.edit'));
  await captureScreen(page, 'profile-contacts');
  await selectOption(page, t('players:details.clubCoach'), 'Anne Perrin');
  await pressButton(page, t('common:save'));
  await captureScreen(page, 'profile-contacts-confirmation');
  await answerDialog(page, t('profile:contacts.confirmCoach.confirm'));

  await scrollToHeading(page, t('profile:week.title'));
  await captureScreen(page, 'profile-week');
  await scrollToHeading(page, t('profile:attendance.title'));
  await captureScreen(page, 'profile-attendance');

  await pressButton(page, t('profile:week.edit'));
  await captureScreen(page, 'typical-week');
  await pressButton(page, t('profile:week.addSlot'));
  await page.getByRole('dialog').getByRole('radio').first().click();
  await captureScreen(page, 'typical-week-slot');
});

scene('profile, not filled in', async ({ launchApp, captureScreen, server, t }) => {
  const { family } = await createClubFixture(server);
  const page = await launchApp(family);
  await page.getByRole('tab', { name: t('tabs:profile') }).click();
  await expect(page.getByText(t('groups:empty.title'))).toBeVisible();
  await captureScreen(page, 'profile-empty');

  await goOffline(page);
  await pressButton(page, t('profile:consent.answerNeeded'));
  await captureScreen(page, 'profile-consent');
  await page.getByRole('radio', { name: t('profile:consent.given.title') }).click();
  await pressButton(page, t('common:save'));
  await captureScreen(page, 'profile-consent-failed');
  await pressButton(page, t('common:close'));

  await pressButton(page, t('profile:photo.add'));
  const appearance = {
    hairstyle: 'long',
    hair: '#7C4A21',
    skin: '#F6CFB0',
    shirt: '#DB2777',
    background: '#BFDBFE',
  };
  await chooseFiles(page.getByRole('button', { name: t('files:sources.library.title') }), {
    name: 'lea.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderPortrait(appearance),
  });
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'profile-photo-pending');

  await pressButton(page, t('profile:week.fillIn'));
  await captureScreen(page, 'typical-week-empty');
  for (const name of ['typical-week-one-slot', 'typical-week-overlap']) {
    await pressButton(page, t('profile:week.addSlot'));
    await page.getByRole('dialog').getByRole('radio').first().click();
    await pressButton(page.getByRole('dialog'), t('common:add'));
    await captureScreen(page, name);
  }
});

scene("player's profile for staff", async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await page.getByRole('tab', { name: t('tabs:players') }).click();
  await pressButton(page, 'Chloé Fabre');
  await captureScreen(page, 'player-consent-refused');
  await pressButton(page, t('common:back'));

  await page.getByRole('searchbox').fill('martin');
  await pressButton(page, 'Léa Martin');
  await expect(page.getByText('Équipe Léa')).toBeVisible();
  await captureScreen(page, 'player-profile');
  await scrollToHeading(page, t('players:details.title'));
  await captureScreen(page, 'player-details');
});

scene('profile without data', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  const heldRoutes = [];
  await page.route('**/players/*', (route) => heldRoutes.push(route));
  await page.getByRole('tab', { name: t('tabs:profile') }).click();
  await captureScreen(page, 'profile-loading');

  await page.route('**/players/*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'profile-error');

  await goOffline(page);
  await switchPlayer(page, 'Léa Martin');
  await captureScreen(page, 'profile-offline');
});

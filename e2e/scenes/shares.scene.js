import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { answerDialog, openPlayer, pressButton, scrollToHeading, selectTab } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';

scene('sharing a player', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await openPlayer(page, 'Fatou Traoré');
  await scrollToHeading(page, t('shares:managerSectionTitle'));
  await captureScreen(page, 'shares-club');
  await pressButton(page, t('shares:statuses.unshared'));
  await captureScreen(page, 'share-unshared');
  await scrollToHeading(page, t('shares:headings.private'));
  await captureScreen(page, 'share-private');

  await goOffline(page);
  await pressButton(page, t('shares:create.action_committee'));
  await expect(page.getByText(t('errors:NETWORK_ERROR'))).toBeVisible();
  await captureScreen(page, 'share-offline');
  await goOnline(page);
  await pressButton(page, t('shares:create.action_committee'));
  await pressButton(page, t('shares:revoke.action'));
  await captureScreen(page, 'share-revocation');
});

scene('a revocation', async ({ launchApp, captureScreen, t }) => {
  const [clubPage, familyPage, committeePage] = await Promise.all(
    [TEST_LOGINS.sectionHead, TEST_LOGINS.family, TEST_LOGINS.committeeHead].map((login) => launchApp(login)),
  );
  await selectTab(familyPage, t('tabs:profile'));
  await scrollToHeading(familyPage, t('shares:sectionTitle'));
  await captureScreen(familyPage, 'shares-family-none');
  await switchPlayer(familyPage, 'Léa Martin');
  await expect(familyPage.getByText('Ligue des Trois Vallées').last()).toBeAttached();
  await scrollToHeading(familyPage, t('shares:sectionTitle'));
  await captureScreen(familyPage, 'shares-family');
  await pressButton(familyPage, /^Comité du Val/);
  await captureScreen(familyPage, 'share-family');
  await openPlayer(committeePage, 'Léa Martin');

  await openPlayer(clubPage, 'Léa Martin');
  await pressButton(clubPage, /^Comité du Val/);
  await pressButton(clubPage, t('shares:revoke.action'));
  await answerDialog(clubPage, t('shares:revoke.confirm'));
  await expect(clubPage.getByText(t('shares:revoke.success'))).toBeVisible();
  await captureScreen(clubPage, 'share-revoked');

  await expect(familyPage.getByText(t('shares:headings.revocation'))).toBeVisible();
  await captureScreen(familyPage, 'share-family-revoked');
  await expect(committeePage.getByText(t('common:query.unavailableTitle'))).toBeVisible();
  await captureScreen(committeePage, 'player-revoked');
  await pressButton(committeePage, t('common:back'));
  await pressButton(committeePage, t('notifications:title'));
  await captureScreen(committeePage, 'inbox-share-revoked');
});

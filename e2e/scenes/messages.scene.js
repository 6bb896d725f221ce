import { expect } from '@playwright/test';
import { readDemoMedia } from '@tamis/dev/seed/demoMedia.js';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { answerDialog, pressButton } from '../support/actions.js';
import { chooseFiles, toChosenFile } from '../support/files.js';
import {
  getBubble,
  getComposer,
  longPressBubble,
  openMessagesTab,
  writeMessage,
} from '../support/messages.js';
import { goOffline } from '../support/network.js';
import { scene } from '../support/scenes.js';

scene('messages of a family', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await openMessagesTab(page);
  await expect(page.getByText('Équipe Léa')).toBeVisible();
  await captureScreen(page, 'threads');
  await pressButton(page, t('threads:new.title'));
  await captureScreen(page, 'threads-recipients');
  await pressButton(page, t('common:back'));

  await pressButton(page, 'Équipe Léa');
  await captureScreen(page, 'thread-group');
  await pressButton(page, t('threads:participants.title'));
  await captureScreen(page, 'thread-participants');
  await pressButton(page, t('common:close'));
  await getComposer(page).fill(
    'Jeudi 17 h nous convient très bien. Faut-il apporter sa raquette et ses chaussures ?',
  );
  await pressButton(page, t('common:back'));

  await pressButton(page, 'pique-nique');
  await expect(getBubble(page, 'pique-nique')).toBeVisible();
  await captureScreen(page, 'thread');
  await longPressBubble(page, 'nous y serons');
  await captureScreen(page, 'thread-message-actions');
  await pressButton(page, t('messages:delete.action'));
  await answerDialog(page, t('common:delete'));
  await expect(getBubble(page, 'nous y serons')).toBeHidden();
  await captureScreen(page, 'thread-deleted-message');
  await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = 200));
  await captureScreen(page, 'thread-scrolled');
  await pressButton(page, t('messages:showLatest', { count: 0 }));

  await goOffline(page);
  await pressButton(page, t('messages:attach.title'));
  await captureScreen(page, 'thread-attach');
  const photo = toChosenFile({ ...(await readDemoMedia('rally.jpg')), mime: 'image/jpeg' });
  await chooseFiles(page.getByRole('button', { name: t('files:sources.library.title') }), photo);
  await captureScreen(page, 'thread-attach-confirmation');
  await pressButton(page, t('messages:attach.confirm', { count: 1 }));
  await writeMessage(page, 'À samedi !');
  await captureScreen(page, 'thread-offline');
  await pressButton(page, t('common:back'));
  await captureScreen(page, 'threads-offline');
});

scene('messages of the staff', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openMessagesTab(page);
  await expect(page.getByText('Équipe Léa')).toBeVisible();
  await captureScreen(page, 'threads-staff');
  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(t('threads:noMatch'))).toBeVisible();
  await captureScreen(page, 'threads-no-match');
  await pressButton(page, t('threads:new.title'));
  await captureScreen(page, 'threads-families');
  await page.getByRole('dialog').getByRole('searchbox').fill('eloise');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio').click();
  await expect(getBubble(page, 'grand-père')).toBeVisible();
  await captureScreen(page, 'thread-staff');
  await pressButton(page, t('common:back'));

  await page.getByRole('tab', { name: t('tabs:players') }).click();
  await page.getByRole('searchbox').fill('lea martin');
  await pressButton(page, 'Léa Martin');
  await page.getByText(t('threads:messageFamily')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'thread-from-player');
  await pressButton(page, 'Équipe Léa');
  await captureScreen(page, 'thread-from-group');

  const parentPage = await launchApp(TEST_LOGINS.parentCoach);
  await openMessagesTab(parentPage);
  await captureScreen(parentPage, 'threads-parent-coach');
});

import { expect } from '@playwright/test';
import { createDrillDiagram } from '@tamis/dev/seed/handouts.js';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createAttachment } from '@tamis/dev/testing/attachmentFixtures.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { readSample } from '@tamis/dev/testing/sampleFiles.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroup } from '@tamis/dev/testing/sharingFixtures.js';
import { pressButton } from '../support/actions.js';
import { openRoster, openSessionFiles, pickSessionFiles } from '../support/attachments.js';
import { switchPlayer } from '../support/family.js';
import { toChosenFile } from '../support/files.js';
import { scene } from '../support/scenes.js';
import { getMiddayTimeZone } from '../support/timeZones.js';

scene('attachments of a session', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openRoster(page, 'U12 Compétition');
  const filesButton = page.getByRole('button', { name: t('attachments:button', { count: 3 }) });
  await expect(filesButton).toBeVisible();
  await captureScreen(page, 'attachments-roster');
  await filesButton.click();
  await captureScreen(page, 'attachments');

  const name = 'Échauffement de l’épaule.pdf';
  await page.getByRole('button', { name: t('attachments:actions', { name }) }).click();
  await captureScreen(page, 'attachments-actions');
  await page.getByRole('button', { name: t('attachments:edit.action') }).click();
  await expect(page.getByRole('radio', { name: 'Équipe Léa' })).toBeChecked();
  await captureScreen(page, 'attachments-edit');
});

scene('attachments for a family', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  await page.getByText('Matchs dirigés').first().click();
  const fileRow = page.getByRole('button', { name: 'Routine de match.pdf' });
  await expect(fileRow).toBeVisible();
  await captureScreen(page, 'attachments-family-sheet');
  await fileRow.click();
  await expect(page.getByText(t('files:viewer.page', { pageNumber: 1, pageCount: 2 }))).toBeVisible();
  await captureScreen(page, 'viewer-pdf');
});

scene('attachments of a group', async ({ launchApp, captureScreen }) => {
  const page = await launchApp(TEST_LOGINS.specialist);
  await page.getByText('Équipe Léa').first().click();
  await expect(page.getByText('Échauffement de l’épaule.pdf')).toBeVisible();
  await captureScreen(page, 'attachments-group');
});

scene('many attachments of a group', async ({ launchApp, server, captureScreen, t }) => {
  const club = await createClubFixture(server);
  const specialist = await createActiveAccount(server, club.organisation, { role: 'specialist' });
  const group = await createGroup(club.admin, club.player, { members: [specialist] });
  const session = await createSession(club);
  await Promise.all(
    Array.from({ length: 4 }, () => createAttachment(club.admin, session, { group_id: group.id })),
  );
  const page = await launchApp(specialist);
  await page.route('**/attachments?*', (route) => route.abort());
  await page.getByText(group.name).first().click();
  await page.getByText(t('attachments:loadError')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'attachments-error');

  await page.unroute('**/attachments?*');
  await pressButton(page, t('common:retry'));
  await page.getByText(t('attachments:seeAllCounted', { count: 4 })).click();
  await captureScreen(page, 'attachments-group-list');
});

scene('attaching pictures', async ({ launchApp, server, captureScreen, t }) => {
  const club = await createClubFixture(server);
  const teammate = await createPlayer(club.admin, { first_name: 'Éloïse', last_name: 'Świątek-N’Diaye' });
  const session = await createSession(club, { player_ids: [club.player.id, teammate.id] });
  await createGroup(club.admin, club.player, { members: [club.coach] });
  await club.family.client.post(`/players/${club.player.id}/consent`, { media_consent: 'refused' });
  const page = await launchApp(club.coach, { timezoneId: getMiddayTimeZone() });
  await openSessionFiles(page, session.title);
  await captureScreen(page, 'attachments-empty');

  await pickSessionFiles(page, [
    { name: 'IMG_2041.png', mimeType: 'image/png', buffer: await createDrillDiagram() },
    toChosenFile(readSample('landscape.mp4'), 'IMG_2042.mp4'),
  ]);
  await page.getByText('IMG_2041.png').click();
  await captureScreen(page, 'viewer-picked-photo');
  await page.getByRole('button', { name: t('common:back') }).click();
  const sendButton = page.getByRole('button', { name: t('attachments:add.submit', { count: 2 }) });
  await captureScreen(page, 'attachments-new');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'attachments-new-consent');
  await sendButton.click();
  await captureScreen(page, 'attachments-new-confirmation');
  await page.getByRole('button', { name: t('attachments:consent.confirm') }).click();
  await expect(page.getByText(t('attachments:audiences.families.note'))).toHaveCount(2);

  await createAttachment(club.coach, session);
  const familyPage = await launchApp(club.family);
  await familyPage.getByText(session.title).click();
  await expect(familyPage.getByText(t('attachments:seeAllCounted', { count: 3 }))).toBeVisible();
  await captureScreen(familyPage, 'attachments-family-several');

  await club.admin.client.delete(`/sessions/${session.id}`);
  await expect(page.getByText(t('attachments:empty.sessionDeleted'))).toBeVisible();
  await captureScreen(page, 'attachments-session-deleted');
});

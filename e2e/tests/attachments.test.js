import { expect } from '@playwright/test';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { downloadFile } from '@tamis/dev/testing/fileFixtures.js';
import { createPdfSample } from '@tamis/dev/testing/sampleFiles.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { openSessionFiles, pickSessionFiles, sendToAudience } from '../support/attachments.js';
import { createLargePdf, toChosenFile } from '../support/files.js';
import { test } from '../support/fixtures.js';
import { goOffline, goOnline } from '../support/network.js';
import { getMiddayTimeZone } from '../support/timeZones.js';

async function openFilesAsCoach(server, launchApp) {
  const club = await createClubFixture(server);
  const session = await createSession(club);
  const page = await launchApp(club.coach, { timezoneId: getMiddayTimeZone() });
  await openSessionFiles(page, session.title);
  return { ...club, session, page };
}

test('a family opens the PDF that a coach attached beside a refused file', async ({ launchApp, server }) => {
  const { family, page } = await openFilesAsCoach(server, launchApp);
  await pickSessionFiles(page, [
    { name: 'Draw.pdf', mimeType: 'application/pdf', buffer: Buffer.from('<html>Not a PDF</html>') },
    toChosenFile(await createPdfSample('Arrive 30 minutes early'), 'Match routine.pdf'),
  ]);
  await sendToAudience(page, 'Families');
  await expect(page.getByText('Not sent. Tamis can’t open this type of file.')).toBeVisible();

  const familyPage = await launchApp(family);
  await familyPage.getByText('U12 Competition').click();
  await familyPage.getByRole('button', { name: 'Match routine.pdf' }).click();

  await expect(familyPage.getByRole('document', { name: 'Arrive 30 minutes early' })).toBeVisible();
});

test('an upload resumes after a lost signal and a restart', async ({ launchApp, server }) => {
  const { family, session, page } = await openFilesAsCoach(server, launchApp);
  const file = await createLargePdf('Scan.pdf');
  const chunkOffsets = [];
  await page.route('**/media/uploads/*', async (route) => {
    const contentRange = route.request().headers()['content-range'];
    if (contentRange && chunkOffsets.push(Number(/\d+/.exec(contentRange))) === 2) {
      await goOffline(page);
      await route.abort();
    } else {
      await route.continue();
    }
  });
  await pickSessionFiles(page, file);
  await sendToAudience(page, 'Families');
  await expect(page.getByText('Waiting for a connection')).toBeVisible();

  await page.goto('/');
  await goOnline(page);

  const listAttachments = () => getData(family.client.get('/attachments', { session_id: session.id }));
  await expect.poll(listAttachments).toHaveLength(1);
  const [attachment] = await listAttachments();
  expect((await downloadFile(attachment.file.url)).content.equals(file.buffer)).toBe(true);
  expect(chunkOffsets.slice(0, 3)).toEqual([0, 262_144, 262_144]);
});

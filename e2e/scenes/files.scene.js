import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createPdfSample, readSample } from '@tamis/dev/testing/sampleFiles.js';
import {
  openFilePicker,
  openSessionFiles,
  pickSessionFiles,
  sendToAudience,
} from '../support/attachments.js';
import { chooseFiles, createLargePdf, denyPermissions, toChosenFile } from '../support/files.js';
import { goOffline } from '../support/network.js';
import { scene } from '../support/scenes.js';

const SOURCES_BY_PERMISSION = { camera: 'photoCamera', microphone: 'videoCamera', photos: 'library' };

async function launchOnSessionFiles(launchApp) {
  const page = await launchApp(TEST_LOGINS.coach);
  await openSessionFiles(page, 'U12 Compétition');
  return page;
}

async function closeSheet(page, t) {
  await page.getByRole('button', { name: t('common:close') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

scene('file picker', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnSessionFiles(launchApp);
  await openFilePicker(page);
  await captureScreen(page, 'picker');
  await closeSheet(page, t);

  for (const [permission, source] of Object.entries(SOURCES_BY_PERMISSION)) {
    await denyPermissions(page, [permission]);
    await openFilePicker(page);
    await page.getByRole('button', { name: t(`files:sources.${source}.title`) }).click();
    await captureScreen(page, `permission-${permission}`);
    await closeSheet(page, t);
  }

  await pickSessionFiles(page, [
    toChosenFile(readSample('too-long.mp4'), 'Finale.mp4'),
    toChosenFile(await createPdfSample()),
  ]);
  await expect(page.getByText(t('files:picker.continue', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'picker-refusal');
  await closeSheet(page, t);

  await openFilePicker(page);
  const cameraRow = page.getByRole('button', { name: t('files:sources.videoCamera.title') });
  await chooseFiles(cameraRow, toChosenFile(readSample('too-long.mp4')));
  await expect(page.getByText(t('files:upload.saveCopy'))).toBeVisible();
  await captureScreen(page, 'picker-refused-capture');
});

scene('uploads', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnSessionFiles(launchApp);
  await page.route('**/attachments', (route) => route.fulfill({ status: 403, json: { code: 'FORBIDDEN' } }));
  // Leaves every chunk but a file's first unanswered.
  await page.route('**/media/uploads/*', async (route) => {
    if (route.request().headers()['content-range']?.startsWith('bytes 0-')) {
      await route.continue();
    }
  });
  await pickSessionFiles(page, [
    { name: 'Tableau.pdf', mimeType: 'application/pdf', buffer: Buffer.from('<html></html>') },
    toChosenFile(await createPdfSample(), 'Horaires.pdf'),
    await createLargePdf('Règlement du championnat régional par équipes.pdf'),
    toChosenFile(readSample('landscape.mp4'), 'Service.mp4'),
  ]);
  await sendToAudience(page, t('attachments:audiences.staff.title'));
  await expect(page.getByText(/2\d\s?%/)).toBeVisible();
  await captureScreen(page, 'uploads');

  await page.getByRole('button', { name: t('sync:details') }).click();
  await captureScreen(page, 'uploads-failures');
  await closeSheet(page, t);
  await page.getByRole('button', { name: t('files:removeFile', { name: 'Tableau.pdf' }) }).click();
  await page.getByRole('button', { name: t('files:removeFile', { name: 'Horaires.pdf' }) }).click();
  await captureScreen(page, 'uploads-cancel');
  await page.getByRole('button', { name: t('files:upload.cancelAction') }).click();
  await goOffline(page);
  await captureScreen(page, 'uploads-offline');
});

scene('viewers', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnSessionFiles(launchApp);
  const openFile = (name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  const goBack = () => page.getByRole('button', { name: t('common:back') }).click();
  await pickSessionFiles(page, [
    toChosenFile(readSample('landscape.mp4'), 'Service.mp4'),
    toChosenFile(await createPdfSample('Bilan', { userPassword: 'volley' }), 'Bilan.pdf'),
  ]);
  await sendToAudience(page, t('attachments:audiences.staff.title'));

  await openFile('Exercice croisé');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'viewer-photo');
  await page.mouse.dblclick(130, 220, { delay: 30 });
  await captureScreen(page, 'viewer-photo-zoomed');
  await goBack();

  await openFile('Service.mp4');
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await captureScreen(page, 'viewer-video');
  await goBack();

  await openFile('Bilan.pdf');
  await page.getByLabel(t('files:viewer.password')).fill('smash');
  await captureScreen(page, 'viewer-pdf-locked');
  await page.getByRole('button', { name: t('files:viewer.unlock'), exact: true }).click();
  await expect(page.getByText(t('files:viewer.wrongPassword'))).toBeVisible();
  await captureScreen(page, 'viewer-pdf-wrong-password');
  await goBack();

  await goOffline(page);
  await openFile('Plan de séance');
  await captureScreen(page, 'viewer-offline');
});

import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createImageSample } from '@tamis/dev/testing/sampleFiles.js';
import { createOwnerContext } from '@tamis/server/database/context.js';
import { sendMedicalReminders } from '@tamis/server/jobs/medicalReminders.job.js';
import { pickDateTime, pressButton, pressExactButton } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { chooseFiles } from '../support/files.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';

function openDocument(page, t, kind) {
  return page
    .getByRole('button', { name: new RegExp(`^${t(`medical:kinds.${kind}`)}`) })
    .first()
    .click();
}

function centerHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

async function launchOnProfile(launchApp, login, t) {
  const page = await launchApp(login);
  await page.getByRole('tab', { name: t('tabs:profile') }).click();
  return page;
}

scene('medical, uploader', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnProfile(launchApp, TEST_LOGINS.family, t);
  await centerHeading(page, t('medical:section.title'));
  await captureScreen(page, 'medical-section-expiring');
  await openDocument(page, t, 'certificate');
  await captureScreen(page, 'medical-document-expiring');
  await centerHeading(page, t('medical:openings.title'));
  await captureScreen(page, 'medical-document-unopened');
  await pressExactButton(page, t('common:back'));

  await switchPlayer(page, 'Léa Martin');
  await centerHeading(page, t('medical:section.title'));
  await captureScreen(page, 'medical-section');
  await openDocument(page, t, 'certificate');
  await captureScreen(page, 'medical-document');
  await pressExactButton(page, t('medical:open'));
  await expect(page.getByRole('document', { name: 'Certificat médical' })).toBeVisible();
  await captureScreen(page, 'medical-viewer');
  await pressExactButton(page, t('common:back'));
  await pressExactButton(page, t('medical:openings.seeAll'));
  await captureScreen(page, 'medical-openings');
  await pressExactButton(page, t('common:back'));
  await pressExactButton(page, t('medical:edit.title'));
  await captureScreen(page, 'medical-edit');
  await pressExactButton(page, t('common:back'));
  await pressExactButton(page, t('medical:delete.action'));
  await captureScreen(page, 'medical-delete');
});

scene('medical, upload', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnProfile(launchApp, TEST_LOGINS.twinsFamily, t);
  await centerHeading(page, t('medical:section.title'));
  await captureScreen(page, 'medical-section-empty');
  await page.getByText(t('medical:section.missingPrompt')).click();
  await captureScreen(page, 'medical-form');
  await pressExactButton(page, t('medical:create.submit'));
  await captureScreen(page, 'medical-form-invalid');

  await page.getByText(t('medical:form.filePlaceholder')).click();
  await captureScreen(page, 'medical-form-sources');
  const { content } = await createImageSample({ width: 900, height: 1200, background: '#E5E7EB' });
  await chooseFiles(page.getByText(t('files:sources.library.title')), {
    name: 'Attestation Noé.jpg',
    mimeType: 'image/jpeg',
    buffer: content,
  });
  await pickDateTime(page, t('medical:form.validUntil'), '2025-08-31');
  await page.getByText(t('medical:readers.add')).click();
  await page.getByRole('checkbox', { name: 'Julien Roche' }).click();
  await captureScreen(page, 'medical-form-readers');
  await pressExactButton(page, t('common:done'));
  await captureScreen(page, 'medical-form-filled');

  await goOffline(page);
  await pressExactButton(page, t('medical:create.submit'));
  await centerHeading(page, t('medical:section.title'));
  await captureScreen(page, 'medical-section-pending');
  await goOnline(page);
  await expect(page.getByText(t('medical:create.success'))).toBeVisible();
  await captureScreen(page, 'medical-section-expired');
  await openDocument(page, t, 'certificate');
  await pressExactButton(page, t('medical:open'));
  await captureScreen(page, 'medical-viewer-photo');

  await goOffline(page);
  await page.goto('/');
  await page.getByRole('tab', { name: t('tabs:profile') }).click();
  await centerHeading(page, t('medical:section.title'));
  await captureScreen(page, 'medical-section-offline');
});

scene('medical, staff', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await page.getByRole('tab', { name: t('tabs:players') }).click();
  await page.getByRole('button', { name: 'Adam Diallo' }).click();
  await centerHeading(page, t('medical:section.title'));
  await captureScreen(page, 'medical-section-staff-empty');
  await pressExactButton(page, t('common:back'));

  await page.getByRole('searchbox').fill('lea');
  await page.getByRole('button', { name: 'Léa Martin' }).click();
  await centerHeading(page, t('medical:section.title'));
  await captureScreen(page, 'medical-section-restricted');
  await openDocument(page, t, 'certificate');
  await captureScreen(page, 'medical-document-restricted');
  await pressExactButton(page, t('common:back'));

  await server.database.owner.query("DELETE FROM group_members WHERE role_label = 'Ostéopathe'");
  await openDocument(page, t, 'other');
  await page.getByText(t('medical:delete.orphanNote')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'medical-document-orphaned');
  await pressExactButton(page, t('common:back'));

  await server.database.owner.query('DELETE FROM medical_documents');
  await openDocument(page, t, 'other');
  await captureScreen(page, 'medical-document-deleted');
});

scene('medical, reminder and former reader', async ({ launchApp, captureScreen, server, t }) => {
  await server.database.owner.query(`
    UPDATE medical_documents SET reminded_valid_until = NULL;
    DELETE FROM group_members WHERE role_label = 'Préparatrice physique';
  `);
  await sendMedicalReminders({ ...createOwnerContext(server), now: new Date(new Date().setUTCHours(12)) });
  const page = await launchApp(TEST_LOGINS.family);
  await page
    .getByRole('button', { name: t('notifications:title') })
    .first()
    .click();
  await captureScreen(page, 'medical-reminder');

  await page.getByText(/needs renewing|à renouveler/).click();
  await switchPlayer(page, 'Léa Martin');
  await openDocument(page, t, 'other');
  await page.getByText(t('medical:readers.noAccess')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'medical-document-reader');
});

scene('medical, specialist and failures', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.osteopath);
  const isListUrl = (url) => url.pathname === '/medical';
  await page.route(isListUrl, (route) => route.abort());
  await page.getByRole('button', { name: 'Léa Martin' }).click();
  await centerHeading(page, t('medical:section.title'));
  await captureScreen(page, 'medical-section-loading');
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'medical-section-error');
  await page.unroute(isListUrl);
  await pressButton(page, t('common:retry'));

  await pressExactButton(page, t('medical:section.add'));
  await page.getByText(t('medical:readers.add')).click();
  await page.getByRole('checkbox', { name: 'Claire Martin' }).click();
  await captureScreen(page, 'medical-form-shared-readers');
  await pressExactButton(page, t('common:done'));
  await page.getByText(t('medical:form.filePlaceholder')).click();
  await chooseFiles(page.getByText(t('files:sources.documents.title')), {
    name: 'Bilan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('<html></html>'),
  });
  await pressExactButton(page, t('medical:create.submit'));
  await expect(page.getByText(t('errors:FILE_TYPE_UNSUPPORTED'))).toBeVisible();
  await captureScreen(page, 'medical-section-failed-upload');
});

import { expect } from '@playwright/test';
import { createPdfSample } from '@tamis/dev/testing/sampleFiles.js';
import { createMedicalFixture } from '@tamis/server/test/support/medical.js';
import { chooseFiles } from '../support/files.js';
import { test } from '../support/fixtures.js';

test('acceptance 5: a certificate naming only the osteopath is restricted for the club coach', async ({
  launchApp,
  server,
}) => {
  const { coach, family, osteopath } = await createMedicalFixture(server);
  const { content } = await createPdfSample('Apte au tennis');
  const familyPage = await launchApp(family);

  await test.step('the family uploads it, naming the osteopath', async () => {
    await familyPage.getByRole('tab', { name: 'Profile' }).click();
    await familyPage.getByText('Add the medical certificate').click();
    await familyPage.getByText('Add a PDF or a photo').click();
    await chooseFiles(familyPage.getByText('Browse files'), {
      name: 'certificat.pdf',
      mimeType: 'application/pdf',
      buffer: content,
    });
    await familyPage.getByText('Add people').click();
    await familyPage.getByRole('checkbox', { name: 'Vincent Aubert' }).click();
    await familyPage.getByRole('button', { name: 'Done' }).click();
    await familyPage.getByRole('button', { name: 'Add document' }).click();
    await expect(familyPage.getByText('Document added')).toBeVisible();
  });

  await test.step('the club coach sees it as restricted, and it does not open', async () => {
    const page = await launchApp(coach);
    await page.getByRole('tab', { name: 'Players' }).click();
    await page.getByRole('button', { name: 'Léa Martin' }).click();
    await page.getByRole('button', { name: /^Medical certificate.*Restricted$/ }).click();
    await expect(page.getByRole('heading', { name: 'Named readers only' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open document' })).toBeHidden();
  });

  await test.step('the osteopath opens it', async () => {
    const page = await launchApp(osteopath);
    await page.getByRole('button', { name: 'Léa Martin' }).click();
    await page.getByRole('button', { name: /^Medical certificate/ }).click();
    await page.getByRole('button', { name: 'Open document' }).click();
    await expect(page.getByRole('document', { name: 'Apte au tennis' })).toBeVisible();
  });

  await test.step('the family sees that one opening', async () => {
    await familyPage.getByRole('button', { name: /^Medical certificate/ }).click();
    await expect(familyPage.getByText(/\d{4} at \d+:\d\d$/).locator('..')).toHaveText([/^Vincent Aubert/]);
  });
});

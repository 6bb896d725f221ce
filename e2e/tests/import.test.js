import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createActiveAccount, createOrganisation } from '@tamis/dev/testing/clubFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import { createWorkbook } from '@tamis/dev/testing/sampleWorkbooks.js';
import { answerDialog, pickDateTime, pressButton } from '../support/actions.js';
import { chooseFiles } from '../support/files.js';
import { test } from '../support/fixtures.js';
import { openMailLink, waitForMailLink } from '../support/mail.js';
import { selectOption } from '../support/planning.js';

const EMAIL = 'claire.martin@example.org';
const CLASS_TITLE = 'U12 mercredi 17h';

const WORKBOOK = createWorkbook({
  rows: [
    ['École de tennis'],
    ['Nom', 'Prénom', 'Date de naissance', 'E-mail', 'Téléphone portable', 'Classement', 'Groupe'],
    ['MARTIN', 'Léa', new Date('2015-04-12'), EMAIL, 639981234, '30/1 (ex 30/2)', CLASS_TITLE],
    ['DIALLO', 'Adam', '3 mars 2015', 'moussa.diallo@example.org', '', 'NC', CLASS_TITLE],
  ],
});

test('an empty club imports its list, and an invited family sees its schedule', async ({
  launchApp,
  server,
}) => {
  const admin = await createActiveAccount(server, await createOrganisation(server), { role: 'admin' });
  const [adminPage, familyPage] = await Promise.all([launchApp(admin), launchApp()]);

  await adminPage.getByRole('tab', { name: 'Admin' }).click();
  await pressButton(adminPage, 'Import your players');
  await chooseFiles(adminPage.getByRole('button', { name: 'Choose a file' }), {
    name: 'club.xlsx',
    mimeType: 'application/octet-stream',
    buffer: WORKBOOK,
  });
  await pressButton(adminPage, '1 class to set up');
  await pressButton(adminPage, 'Create this class');
  await adminPage.getByRole('textbox', { name: 'Court' }).fill('3');
  await selectOption(adminPage, 'Coach', admin.display_name);
  // The default dates hold no Wednesday in the last days of the school year.
  await pickDateTime(adminPage, 'Start date', getDateInDays(1));
  await pickDateTime(adminPage, 'End date', getDateInDays(28));
  await pressButton(adminPage, 'Create class');
  await pressButton(adminPage, 'Show preview');
  await pressButton(adminPage, 'Import 2 players');
  await expect(adminPage.getByText('2 players imported')).toBeVisible();
  await pressButton(adminPage, 'Invite the families');
  await pressButton(adminPage, 'Send 2 invitations');
  await answerDialog(adminPage, 'Send');
  await expect(adminPage.getByText('2 invitations are on their way')).toBeVisible();

  await openMailLink(familyPage, server, await waitForMailLink(server, EMAIL));
  await familyPage.locator('[autocomplete=new-password]').fill(randomUUID());
  await familyPage.getByRole('checkbox').click();
  await pressButton(familyPage, 'Activate my account');

  await expect(familyPage.getByText(CLASS_TITLE).first()).toBeVisible();
  await expect(familyPage.getByText('Adam')).toHaveCount(0);
});

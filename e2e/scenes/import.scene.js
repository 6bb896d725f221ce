import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { generatePlayerFile } from '@tamis/dev/testing/importFixtures.js';
import { createWorkbook } from '@tamis/dev/testing/sampleWorkbooks.js';
import { answerDialog, pressButton } from '../support/actions.js';
import { chooseFiles } from '../support/files.js';
import { scene } from '../support/scenes.js';

const IMPORT_URL_PATTERN = /\/imports\/players\?/;

async function createClubFile(server) {
  const [players] = await server.database.owner.query(
    "SELECT birth_date FROM players JOIN player_profiles ON player_id = id WHERE last_name = 'Martin' ORDER BY 1",
  );
  const [lea, hugo] = players.map((player) => player.birth_date);
  return [
    'Nom;Prénom;Né(e) le;Licence;Responsable;E-mail;Portable;Classement;Groupe',
    `MARTIN;Léa;${lea};1234567A;Odile Martin;odile.martin@example.org;639980042;15/5;`,
    `MARTIN;Hugo;${hugo};1234568B;Claire Martin;${TEST_LOGINS.family.email};;;`,
    'LEBŒUF;Anaïs;03/04/2016;2234567C;Benoît Lebœuf;benoit.leboeuf@example.org;639980011;30-mars;U10 samedi 10h',
    'DE LA TOUR;Marie-Amélie;17/02/2016;;Anne-Charlotte de la Tour;anne-charlotte.delatour@example.org;;Vert;Ados',
    `HADDAD;Sami;21/06/2020;;Karim Haddad;${TEST_LOGINS.parentCoach.email};639980013;;Mini-tennis`,
    'VIDAL;Oscar;25/11/2014;;Marion Vidal;;639980014;NC;Ados',
    'BRUN;Camille;2015;;Luc Brun;luc.brun@example.org;6,39981E+08;NC;Ados',
    'COLIN;Basile;14/08/2013;;Eva Colin;eva colin@example.org;639980016;30/4;Ados',
  ].join('\r\n');
}

function chooseSpreadsheet(page, buttonName, name, content, mimeType = 'application/octet-stream') {
  return chooseFiles(page.getByRole('button', { name: buttonName }).first(), {
    name,
    mimeType,
    buffer: Buffer.from(content),
  });
}

/** Expands the set-up checklist, which is collapsed on a narrow screen. */
async function showSetupSteps(page, t) {
  await expect(page.getByRole('heading', { name: t('setup:title') })).toBeVisible();
  const toggle = page.getByRole('button', { name: t('setup:allSteps'), expanded: false });
  if (await toggle.isVisible()) await toggle.click();
}

async function openEmptyClubImport(launchApp, t) {
  const page = await launchApp(TEST_LOGINS.emptyClubAdmin);
  await page.getByRole('tab', { name: t('tabs:admin') }).click();
  await showSetupSteps(page, t);
  await pressButton(page, t('setup:steps.players.title'));
  return page;
}

scene('import preview', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  await page.getByRole('tab', { name: t('tabs:admin') }).click();
  await page
    .getByRole('tab', { name: t('admin:segments.players') })
    .first()
    .click();
  await captureScreen(page, 'import-entry');
  await pressButton(page, t('imports:open'));
  await chooseSpreadsheet(page, t('imports:chooseFile'), 'Inscriptions.csv', await createClubFile(server));
  await expect(page.getByText(t('imports:preview.unsaved'))).toBeVisible();
  await captureScreen(page, 'import-preview');

  for (const [index, name] of ['invalid', 'warning', 'changed', 'new', 'unchanged'].entries()) {
    await page.getByRole('radio').nth(index).click();
    await page.getByRole('radiogroup').evaluate((group) => group.scrollIntoView());
    await captureScreen(page, `import-rows-${name}`);
  }

  await pressButton(page, t('imports:date_order.day_first.label'));
  await captureScreen(page, 'import-date-order');
  await pressButton(page, t('common:close'));

  await pressButton(page, 'U10 samedi 10h');
  await captureScreen(page, 'import-classes');
  await pressButton(page, 'Ados');
  await captureScreen(page, 'import-class-actions');
  await pressButton(page, t('imports:classes.choose'));
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'import-class-choice');
  await pressButton(page, t('common:done'));
  await pressButton(page, t('imports:classes.create', { count: 1 }));
  await captureScreen(page, 'import-new-class');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('common:back'));

  await page.route(IMPORT_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await pressButton(page, t('imports:save.action', { count: 5 }));
  await captureScreen(page, 'import-confirmation');
  await answerDialog(page, t('imports:save.confirm'));
  await captureScreen(page, 'import-save-failed');
  await pressButton(page, t('imports:save.action', { count: 5 }));
  await answerDialog(page, t('imports:save.confirm'));
  await expect(page.getByText(t('imports:outcome.title', { count: 5 }))).toBeVisible();
  await captureScreen(page, 'import-outcome');

  await pressButton(page, t('imports:outcome.invite'));
  await captureScreen(page, 'invitations');
  await pressButton(page, 'Anne-Charlotte de la Tour');
  await captureScreen(page, 'invitations-account');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('invitations:send.alsoAgain', { count: 2 }));
  await captureScreen(page, 'invitations-confirmation');
  await answerDialog(page, t('common:send'));
  await expect(page.getByText(t('invitations:invitedCount', { count: 6 }))).toBeVisible();
  await captureScreen(page, 'invitations-sent');
  await pressButton(page, t('common:back'));
  await page.getByRole('tab', { name: t('admin:segments.accounts') }).click();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'invitations-entry');
});

scene('import of other files', async ({ launchApp, captureScreen, t }) => {
  const page = await openEmptyClubImport(launchApp, t);
  await captureScreen(page, 'import-introduction');
  await chooseSpreadsheet(page, t('imports:chooseFile'), 'Liste.pdf', '%PDF', 'application/pdf');
  await page.getByText(t('imports:template.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-pdf');

  const pendingRoute = new Promise((resolve) => page.route(IMPORT_URL_PATTERN, resolve, { times: 1 }));
  await chooseSpreadsheet(page, t('imports:chooseFile'), 'Liste.xls', Buffer.from('d0cf11e0', 'hex'));
  await captureScreen(page, 'import-loading');
  await (await pendingRoute).abort();
  await captureScreen(page, 'import-error');
  await pressButton(page, t('common:retry'));
  await expect(page.getByText(t('imports:refusal.title'))).toBeVisible();
  await captureScreen(page, 'import-old-format');

  const rows = [
    ['Joueur', 'Date', 'Contact', 'Taille'],
    ['Martin Léa', '23/04/2015', 'claire@example.org', 'S'],
    ['Diallo Adam', '17/09/2016', 'moussa@example.org', 'XS'],
  ];
  const workbook = createWorkbook(
    { name: 'Inscrits', rows },
    { name: 'Liste d’attente', rows: rows.slice(0, 2) },
  );
  await chooseSpreadsheet(page, t('imports:chooseOtherFile'), 'École de tennis.xlsx', workbook);
  await expect(page.getByText(t('imports:sheets.question'))).toBeVisible();
  await captureScreen(page, 'import-sheets-question');
  await pressButton(page, t('imports:sheets.action'));
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'import-sheets');
  await pressButton(page, t('imports:showPreview'));
  await captureScreen(page, 'import-columns-question');
  await pressButton(page, t('imports:columns.action'));
  await captureScreen(page, 'import-columns');
  await pressButton(page, '23/04/2015');
  await captureScreen(page, 'import-column-field');
  await page.getByRole('radio', { name: t('imports:fields.birth_date') }).click();
  await pressButton(page, t('imports:showPreview'));
  await expect(page.getByText(t('imports:name_order.question'))).toBeVisible();
  await captureScreen(page, 'import-name-question');
  await pressButton(page, t('imports:name_order.question'));
  await captureScreen(page, 'import-name-order');
});

scene('import of a whole club', async ({ launchApp, captureScreen, server, t }) => {
  const page = await openEmptyClubImport(launchApp, t);
  await chooseSpreadsheet(page, t('imports:chooseFile'), 'Ligue.csv', generatePlayerFile(5000));
  await expect(page.getByText(t('imports:preview.unsaved'))).toBeVisible();
  await captureScreen(page, 'import-largest');

  await chooseSpreadsheet(page, t('imports:chooseOtherFile'), 'Club.csv', generatePlayerFile(300));
  await pressButton(page, t('imports:save.action', { count: 300 }));
  await answerDialog(page, t('imports:save.confirm'));
  await pressButton(page, t('imports:outcome.later'));
  await expect(page.getByText(t('setup:steps.invitations.title'))).toBeVisible();
  await captureScreen(page, 'invitations-checklist');

  await pressButton(page, t('setup:steps.invitations.title'));
  await captureScreen(page, 'invitations-first');
  await server.database.owner.query("UPDATE accounts SET status = 'suspended' WHERE invited_at IS NULL");
  await pressButton(page, t('invitations:send.first', { count: 400 }));
  await answerDialog(page, t('common:send'));
  await expect(page.getByText(t('invitations:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'invitations-empty');
});

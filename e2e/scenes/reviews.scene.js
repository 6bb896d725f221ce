import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createPdfSample } from '@tamis/dev/testing/sampleFiles.js';
import { answerDialog, openPlayer, pressButton, scrollToHeading, selectTab } from '../support/actions.js';
import { openRoster } from '../support/attachments.js';
import { switchPlayer } from '../support/family.js';
import { chooseFiles, toChosenFile } from '../support/files.js';
import { goOffline, goOnline } from '../support/network.js';
import { openWorklist } from '../support/reviews.js';
import { scene } from '../support/scenes.js';

const SEGMENTS = ['remarks', 'objectives', 'reviews'];

async function openSegment(page, t, fullName, segment) {
  await openPlayer(page, fullName);
  await pressButton(page, t('tabs:progress'));
  await selectTab(page, t(`progress:segments.${segment}`));
}

function waitForPdf(page) {
  return expect(page.getByRole('document', { name: 'Page 1' })).toBeVisible({ timeout: 15_000 });
}

scene('reviews, family', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  await selectTab(page, t('tabs:progress'));
  for (const segment of SEGMENTS) {
    await selectTab(page, t(`progress:segments.${segment}`));
    await captureScreen(page, `${segment}-family`);
  }
  await pressButton(page, t('reviews:open'));
  await waitForPdf(page);
  await captureScreen(page, 'review');

  await server.database.owner.query('DELETE FROM remarks; DELETE FROM objectives; DELETE FROM reviews');
  await pressButton(page, t('common:back'));
  await pressButton(page, 'Olivier Brun');
  await captureScreen(page, 'review-deleted');
  await pressButton(page, t('common:back'));
  await switchPlayer(page, 'Hugo Martin');
  for (const segment of SEGMENTS) {
    await selectTab(page, t(`progress:segments.${segment}`));
    await captureScreen(page, `${segment}-empty`);
  }
});

scene('reviews, loading and failures', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await page.route('**/reviews?*', () => {});
  await page.route('**/remarks?*', (route) => route.abort());
  await selectTab(page, t('tabs:progress'));
  await selectTab(page, t('progress:segments.reviews'));
  await captureScreen(page, 'reviews-loading');
  await selectTab(page, t('progress:segments.remarks'));
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'remarks-error');
  await goOffline(page);
  await selectTab(page, t('progress:segments.objectives'));
  await captureScreen(page, 'objectives-offline');
});

scene('reviews, remarks', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openRoster(page, 'U12 Compétition');
  await page.getByRole('button', { name: t('remarks:add.action') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'remark-roster');
  await pressButton(page, t('remarks:add.action'));
  await captureScreen(page, 'remark-new-batch');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('common:back'));

  await openPlayer(page, 'Léa Martin');
  await captureScreen(page, 'remark-player');
  await pressButton(page, t('remarks:add.action'));
  await pressButton(page, t('remarks:add.submit'));
  await captureScreen(page, 'remark-new-invalid');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('tabs:progress'));
  await selectTab(page, t('progress:segments.remarks'));
  await captureScreen(page, 'remarks-coach');
  await page
    .getByRole('button', { name: t('remarks:menuLabel', { date: '' }) })
    .nth(1)
    .click();
  await captureScreen(page, 'remark-actions');
  await pressButton(page, t('remarks:edit.title'));
  await captureScreen(page, 'remark-edit');
});

scene('reviews, objectives', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openSegment(page, t, 'Hugo Martin', 'objectives');
  await captureScreen(page, 'objectives-coach');
  await pressButton(page, t('objectives:set'));
  await captureScreen(page, 'objectives-quarters');
  await pressButton(page, t('quarters:current'));
  await captureScreen(page, 'objectives-new');
  await pressButton(page, t('objectives:form.carryOver', { item: 'Se replacer' }));
  await pressButton(page, t('common:save'));
  await expect(page.getByText(t('objectives:achievedCount', { count: 0, total: 1 }))).toBeVisible();
  await captureScreen(page, 'objectives-saved');

  await pressButton(page, t('objectives:menuLabel', { quarterName: '' }));
  await pressButton(page, t('objectives:edit'));
  await pressButton(page, t('objectives:form.add'));
  await page.getByRole('textbox').last().fill('Jouer un premier tournoi');
  await server.database.owner.query(
    `
    UPDATE objectives
    SET items = items || '{Tenir quinze échanges}', version = version + 1,
      editor_id = (SELECT id FROM accounts WHERE display_name = 'Anne Perrin')
  `,
  );
  await pressButton(page, t('common:save'));
  await expect(page.getByText(t('objectives:form.merged', { name: 'Anne Perrin' }))).toBeVisible();
  await captureScreen(page, 'objectives-conflict');
});

scene('reviews, writing', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await selectTab(page, t('tabs:players'));
  await captureScreen(page, 'worklist-shortcut');
  await openWorklist(page);
  await captureScreen(page, 'worklist');
  await pressButton(page, 'Adam Diallo');
  await pressButton(page, t('assessments:preview.action'));
  await captureScreen(page, 'assessment-empty');
  await pressButton(page, t('common:back'));

  await page.getByRole('radio', { name: t('reviews:worklist.filters.draft') }).click();
  await captureScreen(page, 'worklist-drafts');
  await pressButton(page, 'Éloïse');
  await captureScreen(page, 'assessment');
  await scrollToHeading(page, t('objectives:title'));
  await captureScreen(page, 'assessment-end');
  await pressButton(page, t('assessments:preview.action'));
  await waitForPdf(page);
  await captureScreen(page, 'assessment-preview');
  await pressButton(page, t('assessments:publish.action'));

  await server.database.owner.query("UPDATE accounts SET locale = 'en' WHERE display_name = 'Thomas Martin'");
  await pressButton(page, 'Hugo Martin');
  await expect(page.getByText(t('assessments:saveStatus.saved'))).toBeVisible();
  await goOffline(page);
  await page.getByRole('textbox').nth(1).fill('Le revers est en place.');
  await expect(page.getByText(t('assessments:saveStatus.queued'))).toBeVisible();
  await captureScreen(page, 'assessment-offline');
  await pressButton(page, t('assessments:preview.action'));
  await captureScreen(page, 'assessment-preview-offline');
  await goOnline(page);
  await waitForPdf(page);
  await captureScreen(page, 'assessment-preview-bilingual');
});

scene('reviews, refused draft', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openWorklist(page);
  await pressButton(page, 'Adam Diallo');
  await page.route('**/assessments', (route) =>
    route.fulfill({ status: 403, json: { code: 'FORBIDDEN', message: 'The coach has lost the player' } }),
  );
  await page.getByPlaceholder(t('assessments:placeholders.summary')).fill('Adam a gagné en régularité.');
  await pressButton(page, t('assessments:preview.action'));
  await expect(page.getByText(t('assessments:preview.refusedMessage'))).toBeVisible();
  await captureScreen(page, 'assessment-preview-refused');
  await pressButton(page, t('common:back'));
  await captureScreen(page, 'assessment-refused');
  await pressButton(page, t('common:dismiss'));
  await captureScreen(page, 'assessment-discard');
});

scene('reviews, correcting', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openSegment(page, t, 'Léa Martin', 'reviews');
  await pressButton(page, t('reviews:open'));
  await pressButton(page, t('reviews:menuLabel'));
  await captureScreen(page, 'review-actions');
  await pressButton(page, t('reviews:correct'));
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'assessment-correction');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('reviews:menuLabel'));
  await pressButton(page, t('reviews:replace'));
  await captureScreen(page, 'review-upload');
  await chooseFiles(
    page.getByRole('button', { name: t('reviews:upload.placeholder') }),
    toChosenFile(await createPdfSample()),
  );
  await expect(page.getByText(t('reviews:upload.placeholder'))).toBeHidden();
  await goOffline(page);
  await pressButton(page, t('assessments:publish.action'));
  await captureScreen(page, 'reviews-coach-pending');
});

scene('reviews, section head', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await openWorklist(page);
  await captureScreen(page, 'worklist-manager');
  await selectTab(page, t('reviews:worklist.assignedPlayers'));
  await page.getByRole('radio', { name: t('reviews:worklist.filters.draft') }).click();
  await captureScreen(page, 'worklist-empty');
  await pressButton(page, t('common:back'));

  await openSegment(page, t, 'Chloé Fabre', 'reviews');
  await pressButton(page, t('reviews:write.title'));
  await pressButton(page.getByRole('dialog'), t('reviews:statuses.published'));
  await captureScreen(page, 'assessment-locked');
  await pressButton(page, t('reviews:open'));
  await pressButton(page, t('reviews:menuLabel'));
  await pressButton(page, t('reviews:delete.action'));
  await answerDialog(page, t('common:delete'));
  await expect(page.getByText(t('reviews:empty.title'))).toBeVisible();
  await captureScreen(page, 'reviews-coach-empty');
});

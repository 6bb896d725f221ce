import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { MAX_EXERCISE_COUNT } from '@tamis/domain';
import { pressButton, scrollToHeading, signIn } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';
import { openPlayerTraining } from '../support/training.js';

function selectSegment(page, t, segment) {
  return page.getByRole('tab', { name: t(`training:segments.${segment}`) }).click();
}

scene('training, family', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  await captureScreen(page, 'training-tile');
  await pressButton(page, new RegExp(`^${t('training:title')}`));
  await captureScreen(page, 'training-logs');
  await page.getByTestId('chart-plot').click({ position: { x: 175, y: 100 } });
  await captureScreen(page, 'training-chart-week');
  await selectSegment(page, t, 'programmes');
  await captureScreen(page, 'training-programmes');
  await scrollToHeading(page, 'Comité');
  await captureScreen(page, 'training-programmes-committee');
  await selectSegment(page, t, 'logs');

  await goOffline(page);
  await pressButton(page, t('training:logs.add'));
  await pressButton(page, t('common:save'));
  await captureScreen(page, 'training-log-invalid');
  await page.getByRole('radio', { name: /^9,/ }).click();
  await captureScreen(page, 'training-log-form');
  await pressButton(page, t('common:save'));
  await scrollToHeading(page, t('schedule:weeks.thisWeek'));
  await captureScreen(page, 'training-log-pending');
  await pressButton(page, t('training:logs.pending'));
  await captureScreen(page, 'training-log-actions');
  await pressButton(page, t('common:close'));

  await page.route('**/training/logs', (route) =>
    route.fulfill({ status: 403, json: { code: 'FORBIDDEN' } }),
  );
  await goOnline(page);
  await expect(page.getByText(t('errors:FORBIDDEN'))).toHaveCount(2);
  await captureScreen(page, 'training-log-refused');
});

scene('training, first load and empty', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp();
  const pendingRoutes = [];
  await page.route('**/training/logs?*', (route) => pendingRoutes.push(route));
  await signIn(page, TEST_LOGINS.twinsFamily);
  await pressButton(page, new RegExp(`^${t('training:title')}`));
  await captureScreen(page, 'training-loading');

  await page.route('**/training/logs?*', (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'training-error');

  await page.unroute('**/training/logs?*');
  await pressButton(page, t('common:retry'));
  await captureScreen(page, 'training-logs-empty');
  await selectSegment(page, t, 'programmes');
  await captureScreen(page, 'training-programmes-empty');
});

scene('training, editor', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openPlayerTraining(page, 'Léa Martin');
  await captureScreen(page, 'training-staff-logs');
  await selectSegment(page, t, 'programmes');
  await captureScreen(page, 'training-staff-programmes');
  await pressButton(page, t('training:programmes.edit'));
  await captureScreen(page, 'training-editor');
  await pressButton(page, 'Corde à sauter');
  await pressButton(page, t('common:form.increase', { label: t('training:exercise.sets') }));
  await captureScreen(page, 'training-editor-exercise');
  await pressButton(page, t('training:editor.reorder'));
  await captureScreen(page, 'training-editor-reorder');
  await pressButton(page, t('common:done'));

  await server.database.owner.query(
    "UPDATE physical_programmes SET version = 2, exercises = jsonb_set(exercises - 2, '{1,reps}', '14')",
  );
  await pressButton(page, t('common:save'));
  await expect(page.getByText(t('training:editor.incoming'), { exact: true })).toBeVisible();
  await captureScreen(page, 'training-editor-conflict');

  await pressButton(page, t('training:editor.add'));
  await pressButton(page, 'Corde à sauter');
  await pressButton(page, t('common:save'));
  await expect(page.getByText(t('training:editor.invalid'), { exact: true })).toBeInViewport();
  await captureScreen(page, 'training-editor-invalid-collapsed');
});

scene('training, merge above the exercise limit', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openPlayerTraining(page, 'Léa Martin');
  await selectSegment(page, t, 'programmes');
  await pressButton(page, t('training:programmes.edit'));
  await pressButton(page, 'Squats');
  await server.database.owner.query(
    `UPDATE physical_programmes
     SET version = 2,
         exercises = to_jsonb(array_fill(exercises -> 1, ARRAY[$1::int]))`,
    { bind: [MAX_EXERCISE_COUNT] },
  );
  await pressButton(page, t('common:save'));
  const excessError = page.getByText(t('training:editor.excess', { count: 1 }));
  await expect(excessError).toBeVisible();

  await pressButton(page, t('common:save'));
  await expect(excessError).toBeInViewport();
  await captureScreen(page, 'training-editor-overfull');
});

scene('training, new programme', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.committeeHead);
  await openPlayerTraining(page, 'Maël Le Goff');
  await captureScreen(page, 'training-shared-player');
  await pressButton(page, t('training:programmes.create'));
  await captureScreen(page, 'training-editor-empty');
  await pressButton(page, t('common:save'));
  await expect(page.getByText(t('training:editor.empty'))).toBeInViewport();
  await captureScreen(page, 'training-editor-empty-invalid');
  await pressButton(page, t('training:editor.add'));
  await pressButton(page, t('common:save'));
  await captureScreen(page, 'training-editor-invalid');
});

import { expect } from '@playwright/test';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { test } from '../support/fixtures.js';
import { goOffline, goOnline } from '../support/network.js';
import { getMiddayTimeZone } from '../support/timeZones.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function saveOffline(page) {
  await page.getByRole('button', { name: 'Save attendance' }).click();
  await expect(page.getByText('Saved on your phone, waiting to be sent')).toBeVisible();
}

function waitUntilStored(page, record) {
  return page.waitForFunction(
    (id) => Object.values(localStorage).some((text) => text.includes(id)),
    record.id,
  );
}

test('acceptance 4: an absence marked offline reaches the family after reconnection', async ({
  launchApp,
  server,
}) => {
  const club = await createClubFixture(server);
  await createSession(club, { starts_at: new Date() });
  const page = await launchApp(club.coach, { timezoneId: getMiddayTimeZone() });
  await expect(page.getByRole('button', { name: 'Take attendance' })).toBeVisible();

  await goOffline(page);
  await page.getByRole('button', { name: 'Take attendance' }).click();
  await page.getByRole('radio', { name: 'Absent, Léa Martin' }).click();
  await saveOffline(page);
  expect(server.pushSender.listPushesTo(club.family)).toEqual([]);
  await goOnline(page);

  await expect
    .poll(() => server.pushSender.listPushesTo(club.family), { timeout: 60_000 })
    .toMatchObject([{ title: 'Léa was marked absent' }]);
  await expect(page.getByText('Attendance saved')).toBeVisible();
});

test('marks made after an offline launch on a later day arrive after a restart', async ({
  launchApp,
  server,
}) => {
  const club = await createClubFixture(server);
  const hugo = await createPlayer(club.admin, { first_name: 'Hugo' });
  const session = await createSession(club, {
    starts_at: new Date(Date.now() + 14 * DAY_MS),
    player_ids: [hugo.id, club.player.id],
  });
  const page = await launchApp(club.coach, { timezoneId: getMiddayTimeZone() });
  await waitUntilStored(page, session);

  await goOffline(page);
  await page.clock.setSystemTime(session.starts_at);
  await page.goto('/');
  await page.getByRole('button', { name: 'Take attendance' }).click();
  await page.getByRole('radio', { name: 'Late, Hugo Martin' }).click();
  await page.getByRole('button', { name: 'Mark the rest present' }).click();
  await saveOffline(page);
  await page.goto('/');
  await expect(page.getByText('To send')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => getData(club.coach.client.get('/attendance', { session_id: session.id })))
    .toMatchObject([
      { first_name: 'Hugo', status: 'late' },
      { first_name: 'Léa', status: 'present' },
    ]);
});

import { expect } from '@playwright/test';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createSeries, createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { addDays } from '@tamis/domain';
import dayjs from 'dayjs';
import { pickDateTime } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { test } from '../support/fixtures.js';
import { launchFromPush } from '../support/pushes.js';
import { getMiddayTimeZone } from '../support/timeZones.js';

/** Creates a session of Léa and her twin Zoé, who comes second in the player switcher. */
async function createTwinsFixture(server) {
  const club = await createClubFixture(server);
  const secondTwin = await createPlayer(club.admin, { first_name: 'Zoé', guardians: [club.family] });
  const session = await createSession(club, { player_ids: [club.player.id, secondTwin.id] });
  return { ...club, secondTwin, session };
}

async function listStatuses(coach, session) {
  const { players } = await getData(coach.client.get(`/sessions/${session.id}`));
  return players.map((player) => [player.first_name, player.status]);
}

test('acceptance 2: two taps excuse a child, preset on the roster', async ({ launchApp, server }) => {
  const club = await createClubFixture(server);
  await createSession(club, { starts_at: dayjs().add(2, 'hour') });
  const [familyPage, coachPage] = await Promise.all([launchApp(club.family), launchApp(club.coach)]);
  const sessionCard = familyPage.getByRole('button', { name: 'U12 Competition' });

  await sessionCard.click();
  await familyPage.getByRole('button', { name: 'Illness' }).click();

  await expect(sessionCard).toContainText('Excused');
  await coachPage.getByRole('button', { name: /Take attendance|View session/ }).click();
  await expect(coachPage.getByRole('radio', { name: 'Excused, Léa Martin' })).toBeChecked();
});

test('acceptance 3: a started session cannot be reported, and says why', async ({ launchApp, server }) => {
  const club = await createClubFixture(server);
  await createSession(club, { starts_at: dayjs().subtract(10, 'minute') });
  const page = await launchApp(club.family, { timezoneId: getMiddayTimeZone() });

  await page.getByRole('button', { name: 'U12 Competition' }).click();

  await expect(page.getByRole('button', { name: 'Illness' })).toBeDisabled();
  await expect(page.getByText('This session has started, so it’s too late to report')).toBeVisible();
});

test('excusing the second twin changes only the second', async ({ launchApp, server }) => {
  const { family, coach, session } = await createTwinsFixture(server);
  const page = await launchApp(family);
  await switchPlayer(page, 'Zoé Martin');

  await page.getByRole('button', { name: 'U12 Competition' }).click();
  await page.getByRole('button', { name: 'Injury' }).click();

  await expect
    .poll(() => listStatuses(coach, session))
    .toEqual([
      ['Léa', 'expected'],
      ['Zoé', 'excused'],
    ]);
});

test('a push tapped at a cold start opens the session of its child', async ({ launchApp, server }) => {
  const { family, coach, session, secondTwin } = await createTwinsFixture(server);
  const page = await launchApp(family);
  await sendAttendanceUpdate(coach, { session, player: secondTwin, status: 'absent' });
  await waitForJobs(server);
  const push = server.pushSender.listPushesTo(family).find(({ data }) => data.type === 'attendance_absent');

  await launchFromPush(page, push.data);

  await expect(page.getByRole('dialog', { name: 'U12 Competition' })).toContainText(/Zoé Martin\s*Absent/);
});

test('two weeks of absence reach the coach as one notification', async ({ launchApp, server }) => {
  const club = await createClubFixture(server);
  const series = await createSeries(club);
  const page = await launchApp(club.family);

  await page.getByRole('button', { name: 'Away for several days?' }).click();
  await pickDateTime(page, 'Last day', addDays(series.start_date, 13));
  await page.getByRole('radio', { name: 'School' }).click();
  await page.getByRole('button', { name: 'Report 2 absences' }).click();

  await expect
    .poll(() => server.pushSender.listPushesTo(club.coach))
    .toMatchObject([{ title: 'Absence reported for Léa', body: expect.stringMatching(/^2 sessions/) }]);
});

import { expect } from '@playwright/test';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { backdateDeadline, createCallUp, createTournament } from '@tamis/dev/testing/tournamentFixtures.js';
import { pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';
import { checkPlayers, selectOption } from '../support/planning.js';

const ANSWER_BUTTON_NAME = /^(Accept|Decline)/;
// The app knows the server's clock only to within a few seconds.
const CLOCK_TOLERANCE_MS = 10_000;

async function createCallUpFixture(server) {
  const club = await createClubFixture(server);
  const tournament = await createTournament(club.admin);
  return { ...club, callUp: await createCallUp(club.admin, { player: club.player, tournament }) };
}

test('acceptance 11: a call-up past its deadline shows as expired, with no buttons', async ({
  launchApp,
  server,
}) => {
  const { family, callUp } = await createCallUpFixture(server);
  await backdateDeadline(server, callUp);
  const page = await launchApp(family);

  await pressButton(page, 'Tournaments');
  await pressButton(page, /Regional Championship.*Expired/);

  await expect(page.getByText('No answer was given by')).toBeVisible();
  await expect(page.getByRole('button', { name: ANSWER_BUTTON_NAME })).toHaveCount(0);
});

test('a call-up on screen loses its buttons at its deadline, without a request', async ({
  launchApp,
  server,
}) => {
  const { family, callUp } = await createCallUpFixture(server);
  const page = await launchApp(family);
  await page.clock.install();
  await pressButton(page, 'Tournaments');
  const answerButtons = page.getByRole('button', { name: ANSWER_BUTTON_NAME });
  await expect(answerButtons).toHaveCount(2);
  await goOffline(page);

  await page.clock.pauseAt(Date.parse(callUp.deadline) - CLOCK_TOLERANCE_MS);
  await expect(page.getByText(/^Answer by .* (today|tomorrow)$/)).toBeVisible();
  await page.clock.runFor(2 * CLOCK_TOLERANCE_MS);
  await page.clock.resume();

  await expect(answerButtons).toHaveCount(0);
  await expect(page.getByText('Expired')).toBeVisible();
});

test('the issuer sees a family accept, and the tournament joins its schedule', async ({
  launchApp,
  server,
}) => {
  const { admin, family } = await createClubFixture(server);
  await createTournament(admin);
  const [adminPage, familyPage] = await Promise.all([launchApp(admin), launchApp(family)]);

  await pressButton(adminPage, 'Tournaments');
  await pressButton(adminPage, 'Call up players');
  await selectOption(adminPage, 'Tournament', 'Regional Championship');
  await pressButton(adminPage, /^Players$/);
  await checkPlayers(adminPage, ['Léa Martin']);
  await pressButton(adminPage, 'Send call-up');
  await pressButton(adminPage, '1 no answer');

  await pressButton(familyPage, '1 call-up to answer');
  await pressButton(familyPage, 'Accept');
  await pressButton(familyPage, 'Back');

  await expect(adminPage.getByText('Accepted by Claire Martin')).toBeVisible();
  await expect(familyPage.getByRole('button', { name: /Regional Championship.*Planned/ })).toBeVisible();
});

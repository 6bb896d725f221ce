import { expect } from '@playwright/test';
import { createActiveAccount } from '@tamis/dev/testing/clubFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import {
  createLeagueFixture,
  createSharedPlayerFixture,
  revokeShare,
} from '@tamis/dev/testing/sharingFixtures.js';
import { createTournament } from '@tamis/dev/testing/tournamentFixtures.js';
import { openPlayer, pickDateTime, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { checkPlayers, selectOption } from '../support/planning.js';

async function issueCallUp(page) {
  await pressButton(page, 'Tournaments');
  await pressButton(page, 'Call up players');
  await selectOption(page, 'Tournament', 'Regional Championship');
  await pressButton(page, /^Players$/);
  await checkPlayers(page, ['Léa Martin']);
  await pressButton(page, 'Send call-up');
  await expect(page.getByText('1 no answer')).toBeVisible();
}

async function planSession(page) {
  await pressButton(page, 'Manage sessions');
  await pressButton(page, /^Plan sessions$/);
  await pressButton(page, 'One-off session');
  await page.getByRole('textbox', { name: 'Name' }).fill('County squad');
  await pickDateTime(page, 'Date', getDateInDays(3));
  await pickDateTime(page, 'Start time', '17:00');
  await page.getByRole('textbox', { name: 'Court' }).fill('3');
  await selectOption(page, 'Coach', 'Nadia Perrin');
  await pressButton(page, /^Players$/);
  await checkPlayers(page, ['Léa Martin']);
  await pressButton(page, 'Create session');
}

test('a club shares a player, whose family gets the committee’s call-up and session', async ({
  launchApp,
  server,
}) => {
  const { club, committee } = await createLeagueFixture(server);
  const sectionHead = await createActiveAccount(server, committee.organisation, { role: 'section_head' });
  await createTournament(sectionHead);
  const [clubPage, committeePage, familyPage] = await Promise.all(
    [club.admin, sectionHead, club.family].map((account) => launchApp(account)),
  );

  await openPlayer(clubPage, 'Léa Martin');
  await pressButton(clubPage, 'Comité du Finistère');
  await pressButton(clubPage, 'Share with the committee');
  await issueCallUp(committeePage);
  await pressButton(familyPage, '1 call-up to answer');
  await pressButton(familyPage, 'Accept');

  await expect(committeePage.getByText('1 accepted')).toBeVisible();

  await pressButton(familyPage, 'Back');
  await pressButton(committeePage, 'Back');
  await planSession(committeePage);

  await expect(familyPage.getByRole('button', { name: /County squad.*Comité du Finistère/ })).toBeVisible();
});

test('a revocation removes the player from the committee’s screen and cache', async ({
  launchApp,
  server,
}) => {
  const { club, committee } = await createSharedPlayerFixture(server);
  const page = await launchApp(committee.admin);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openPlayer(page, 'Léa Martin');
  await expect.poll(readStorage).toContain('2015-04-12');

  await revokeShare(club, committee.organisation);

  await expect(page.getByText('No longer available')).toBeVisible();
  await expect.poll(readStorage).not.toContain('2015-04-12');
});

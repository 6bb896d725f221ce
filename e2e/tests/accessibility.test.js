import { expect } from '@playwright/test';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { openThread, sendText } from '@tamis/dev/testing/messageFixtures.js';
import { createPost } from '@tamis/dev/testing/postFixtures.js';
import { createRankingEntry, createResult } from '@tamis/dev/testing/resultFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { findSeriousViolations } from '../support/accessibility.js';
import { selectTab } from '../support/actions.js';
import { test } from '../support/fixtures.js';

const TAB_NAMES_BY_ROLE = {
  family: ['Schedule', 'Progress', 'Media', 'Messages', 'Profile'],
  admin: ['Today', 'Players', 'Media', 'Messages', 'Admin'],
};

/** Creates a club with a record in each tab. */
async function createFilledClub(server) {
  const club = await createClubFixture(server);
  const { admin, player } = club;
  await createSession(club, { starts_at: dayjs() });
  await createRankingEntry(admin, player);
  await createResult(admin, player);
  await createPost(admin, player, { kind: 'photo' });
  await createPost(admin, player, { kind: 'voice' });
  await sendText(admin, await openThread(admin, player));
  return club;
}

for (const [role, tabNames] of Object.entries(TAB_NAMES_BY_ROLE)) {
  test(`axe finds no serious violation in the ${role}’s tabs`, async ({ launchApp, server }) => {
    const club = await createFilledClub(server);
    const page = await launchApp(club[role]);

    for (const name of tabNames) {
      await selectTab(page, name);
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

      expect(await findSeriousViolations(page), `WCAG violations in ${name}`).toEqual([]);
    }
  });
}

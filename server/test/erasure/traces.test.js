import { postCancellation } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import {
  createCompleteOrganisation,
  createCompletePlayer,
  createPlayerRecords,
} from '@tamis/dev/testing/completePlayer.js';
import {
  downloadExport,
  eraseAccount,
  erasePlayer,
  readAuditLog,
  requestDeletion,
} from '@tamis/dev/testing/dataRightsFixtures.js';
import { uploadPdf } from '@tamis/dev/testing/fileFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { hashToken } from '../../utils/tokens.js';
import { registerDevice, requestResetToken, signIn } from '../support/accounts.js';
import { listStoredPaths, listTablesContaining } from '../support/erasure.js';
import { listStoredEntries } from '../support/files.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

// Both scenarios use the complete player, who has a row in every table. Each has its own database, because
// they search it for names.

describe('an erased player', () => {
  const server = setUpServer();
  let club;
  let earlierPaths;
  let tablesBeforeErasure;

  beforeAll(async () => {
    const committee = await createCompleteOrganisation(server, { type: 'committee' });
    const organisation = await createCompleteOrganisation(server, { parent_id: committee.organisation.id });
    earlierPaths = await listStoredPaths(server);
    club = { ...organisation, ...(await createCompletePlayer(server, organisation)) };
    const { admin, coach, family, player } = club;
    await sharePlayer(club, committee.organisation);
    await createPlayerRecords(committee, club);
    await downloadExport(family, player);
    // The notification of this cancellation belongs to the sibling, and names both children.
    const sibling = await createPlayer(admin, { first_name: 'Armel', guardians: [family] });
    await getData(
      postCancellation(coach, [await createSession(club, { player_ids: [sibling.id, player.id] })]),
    );
    tablesBeforeErasure = await listTablesContaining(server, ['Éloïse']);

    await erasePlayer(admin, player);
  });

  it('was found by the search before the erasure', () => {
    expect(tablesBeforeErasure).toEqual(expect.arrayContaining(['notifications', 'players']));
  });

  it('has neither id nor first name in any table', async () => {
    expect(await listTablesContaining(server, [club.player.id, 'Éloïse'])).toEqual([]);
  });

  it('has no stored file', async () => {
    expect(await listStoredPaths(server)).toEqual(earlierPaths);
  });

  it('leaves audit entries with their action and without the reference', async () => {
    expect(await readAuditLog(club.admin, { category: 'data' })).toMatchObject([
      { action: 'player_erased', actor_name: 'Marc Girard', player_id: null },
      { action: 'player_exported', actor_name: 'Maëlle Kerbrat', player_id: null },
      { action: 'player_deletion_requested', actor_name: 'Maëlle Kerbrat', player_id: null },
      { action: 'consent_given', actor_name: 'Maëlle Kerbrat', player_id: null },
    ]);
  });
});

describe('an erased account', () => {
  const server = setUpServer();
  const ERASED_ACCOUNTS = ['family', 'coach', 'specialist', 'sectionHead'];
  let club;
  let otherGuardian;
  let unattachedKey;

  async function useEveryCredential(account) {
    await registerDevice(account);
    await signIn(server, account);
    await requestResetToken(server, account.email);
    await requestDeletion(account);
  }

  beforeAll(async () => {
    const organisation = await createCompleteOrganisation(server);
    club = { ...organisation, ...(await createCompletePlayer(server, organisation)) };
    otherGuardian = await createGuardian(server, club);
    // The admin causes these two notifications, which name other accounts.
    await getData(
      club.admin.client.patch(`/players/${organisation.player.id}`, { club_coach_id: club.coach.id }),
    );
    await getData(
      club.admin.client.post(`/players/${organisation.player.id}/family-links`, {
        account_id: club.family.id,
      }),
    );
    // The emergency contact, which names the guardian, is the child's data and would stay.
    await getData(
      club.admin.client.patch(`/players/${club.player.id}`, { emergency_name: 'Camille Durand' }),
    );
    await useEveryCredential(club.family);
    unattachedKey = await uploadPdf(club.family);

    for (const name of ERASED_ACCOUNTS) {
      await eraseAccount(club.admin, club[name]);
    }
    await waitForJobs(server);
  });

  it.each(ERASED_ACCOUNTS)('has no name, id or address, even hashed, in any table: %s', async (name) => {
    const { id, display_name, email } = club[name];

    expect(
      await listTablesContaining(server, [id, display_name, email, hashToken(id), hashToken(email)]),
    ).toEqual([]);
  });

  it('has no stored file of its messages', async () => {
    expect(await listStoredEntries(server, club.records.message.attachment_key)).toEqual([]);
  });

  it('has no stored upload', async () => {
    expect(await listStoredEntries(server, unattachedKey)).toEqual([]);
  });

  it('takes only its messages and comments from the child’s record', async () => {
    const summary = await getData(otherGuardian.client.get(`/players/${club.player.id}/export`));

    expect(summary.record_counts).toMatchObject({
      messages: 0,
      attachments: 1,
      call_ups: 1,
      media: 2,
      medical: 2,
      objectives: 1,
      physical_programmes: 1,
      rankings: 1,
      remarks: 1,
      results: 1,
      reviews: 1,
      training_logs: 1,
    });
  });

  it('leaves its posts without an author', async () => {
    const post = await getData(otherGuardian.client.get(`/media/posts/${club.records.post.id}`));

    expect(post).toMatchObject({ author_name: null, annotation_count: 1 });
  });

  it('deletes its comments on a post', async () => {
    const post = await getData(otherGuardian.client.get(`/media/posts/${club.records.post.id}`));

    expect(post.comment_count).toBe(0);
  });
});

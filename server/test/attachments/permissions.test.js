import { getData } from '@tamis/dev/testing/apiClient.js';
import { createAttachment, postAttachment } from '@tamis/dev/testing/attachmentFixtures.js';
import { uploadImage, uploadPdf } from '@tamis/dev/testing/fileFixtures.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroup, createSharedPlayerFixture, revokeShare } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createAttachmentFixture, listAttachments } from '../support/attachments.js';
import { deleteMember } from '../support/groups.js';
import { canWriteAs, MISSING_GRANT, queryAs } from '../support/policies.js';
import { filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// `coach` is the author. `coach` and `osteopath` are the members of the group, whose player is `family`'s.
const CALLERS = [
  'admin',
  'sectionHead',
  'coach',
  'substitute',
  'osteopath',
  'specialist',
  'family',
  'teammateFamily',
  'otherFamily',
  'otherClubAdmin',
];

describe('in one club', () => {
  let club;
  const attachments = {};

  beforeAll(async () => {
    club = await createAttachmentFixture(server);
    const { coach, session, group } = club;
    attachments.staff = await createAttachment(coach, session, { audience: 'staff' });
    attachments.families = await createAttachment(coach, session, { file_key: await uploadImage(coach) });
    attachments.group = await createAttachment(coach, session, { group_id: group.id });
    attachments.groupPhoto = await createAttachment(coach, session, {
      group_id: group.id,
      file_key: await uploadImage(coach),
    });
  });

  describe.each([
    ['staff', ['admin', 'sectionHead', 'coach', 'substitute']],
    ['families', ['admin', 'sectionHead', 'coach', 'substitute', 'family', 'teammateFamily']],
    ['group', ['coach', 'osteopath', 'family']],
  ])('the audience %s', (audience, expectedReaders) => {
    it('decides who lists the attachment', async () => {
      const readers = await filterAccountNames(club, CALLERS, async (account) =>
        (await listAttachments(account, club.session)).some(({ id }) => id === attachments[audience].id),
      );

      expect(readers).toEqual(expectedReaders);
    });

    it('decides who reads the row in SQL', async () => {
      const readers = await filterAccountNames(club, CALLERS, async (account) => {
        const statement = 'SELECT FROM attachments WHERE id = $1';
        return (await queryAs(server, account, statement, [attachments[audience].id])).rowCount;
      });

      expect(readers).toEqual(expectedReaders);
    });

    it("decides who renews the file's URL", async () => {
      const readers = await filterAccountNames(
        club,
        CALLERS,
        async ({ client }) => (await client.get(`/files/${attachments[audience].file_key}`)).status === 200,
      );

      expect(readers).toEqual(expectedReaders);
    });
  });

  it('lets coaching staff attach to any session of their organisation', async () => {
    const session = await createSession(club);

    const authors = await filterAccountNames(
      club,
      CALLERS,
      async (account) => (await postAttachment(account, session)).status === 201,
    );

    expect(authors).toEqual(['admin', 'sectionHead', 'coach', 'substitute']);
  });

  it.each([
    ['staff', ['admin', 'sectionHead', 'coach', 'substitute']],
    ['group', ['coach']],
  ])('limits who inserts for the audience %s in SQL', async (audience, expectedAuthors) => {
    const groupValues = audience === 'group' ? `'${club.group.id}', '${club.player.id}'` : 'NULL, NULL';

    const authors = await filterAccountNames(club, CALLERS, async (account) =>
      canWriteAs(
        server,
        account,
        `INSERT INTO attachments (org_id, session_id, file_key, kind, created_by, audience, group_id, player_id)
          VALUES ('${club.organisation.id}', '${club.session.id}', '${await uploadPdf(account)}', 'pdf',
            '${account.id}', '${audience}', ${groupValues})`,
      ),
    );

    expect(authors).toEqual(expectedAuthors);
  });

  it('lets only the author change the audience through the API', async () => {
    const path = `/attachments/${attachments.families.id}`;

    const editors = await filterAccountNames(
      club,
      CALLERS,
      async ({ client }) => (await client.patch(path, { audience: 'families' })).status === 200,
    );

    expect(editors).toEqual(['coach']);
  });

  it('lets only the author change the audience in SQL', async () => {
    const statement = `UPDATE attachments SET audience = 'families' WHERE id = '${attachments.staff.id}'`;

    expect(
      await filterAccountNames(club, CALLERS, (account) => canWriteAs(server, account, statement)),
    ).toEqual(['coach']);
  });

  it.each([
    ['staff', ['admin', 'sectionHead', 'coach']],
    ['families', ['admin', 'sectionHead', 'coach']],
    ['group', ['coach']],
    ['groupPhoto', ['coach', 'family']],
  ])('limits who deletes the %s attachment in SQL', async (name, expectedCallers) => {
    const statement = `DELETE FROM attachments WHERE id = '${attachments[name].id}'`;

    expect(
      await filterAccountNames(club, CALLERS, (account) => canWriteAs(server, account, statement)),
    ).toEqual(expectedCallers);
  });

  it.each([
    ['substitute', 403],
    ['family', 403],
    ['otherFamily', 404],
  ])('answers a deletion by %s with %i', async (caller, expectedStatus) => {
    const response = await club[caller].client.delete(`/attachments/${attachments.families.id}`);

    expect(response.status).toBe(expectedStatus);
  });

  it('does not reveal a private lesson by letting the family delete its photo', async () => {
    const privateLesson = await createSession(club, { player_ids: [club.player.id] });
    const photo = await createAttachment(club.coach, privateLesson, {
      file_key: await uploadImage(club.coach),
    });

    const response = await club.family.client.delete(`/attachments/${photo.id}`);

    expect(response.status).toBe(403);
  });

  it('refuses a group that the author sees without being a member', async () => {
    const response = await postAttachment(club.admin, club.session, { group_id: club.group.id });

    expect(response.status).toBe(403);
  });

  it.each(['session_id', 'file_key', 'kind', 'created_by', 'org_id'])(
    'keeps %s immutable',
    async (column) => {
      const statement = `UPDATE attachments SET ${column} = ${column}`;

      await expect(queryAs(server, club.coach, statement)).rejects.toThrow(MISSING_GRANT);
    },
  );
});

describe('losing access', () => {
  it('hides a group attachment from a removed member', async () => {
    const { coach, osteopath, group, session } = await createAttachmentFixture(server);
    await createAttachment(coach, session, { group_id: group.id });

    await getData(deleteMember(coach, group, osteopath));

    expect(await listAttachments(osteopath, session)).toEqual([]);
  });

  it("leaves an archived group's attachment to the family alone", async () => {
    const { coach, family, group, session } = await createAttachmentFixture(server);
    await createAttachment(coach, session, { group_id: group.id });

    await getData(coach.client.delete(`/groups/${group.id}`));

    expect(await listAttachments(coach, session)).toEqual([]);
    expect(await listAttachments(family, session)).toHaveLength(1);
  });

  it('hides an attachment from a family whose child left the roster', async () => {
    const { admin, coach, player, teammateFamily, session } = await createAttachmentFixture(server);
    await createAttachment(coach, session);

    await getData(admin.client.patch(`/sessions/${session.id}`, { player_ids: [player.id] }));

    expect(await listAttachments(teammateFamily, session)).toEqual([]);
  });

  it('hides an attachment from a family once the mark of its unrostered child is withdrawn', async () => {
    const { admin, coach, player, teammate, teammateFamily, session } = await createAttachmentFixture(server);
    await createAttachment(coach, session);
    await sendAttendanceUpdate(coach, { session, player: teammate, status: 'absent' });
    await getData(admin.client.patch(`/sessions/${session.id}`, { player_ids: [player.id] }));

    await sendAttendanceUpdate(coach, { session, player: teammate, status: 'expected' });

    expect(await listAttachments(teammateFamily, session)).toEqual([]);
  });
});

describe('across a share', () => {
  async function createCommitteeSession() {
    const { club, committee } = await createSharedPlayerFixture(server);
    return { club, committee, session: await createSession(committee) };
  }

  it("shows the family a committee's attachment, with its origin", async () => {
    const { club, committee, session } = await createCommitteeSession();

    await createAttachment(committee.coach, session);

    expect(await listAttachments(club.family, session)).toMatchObject([
      { organisation_name: 'Comité du Finistère', author_name: 'Nadia Perrin' },
    ]);
  });

  it("hides a committee's attachment from the club's staff", async () => {
    const { club, committee, session } = await createCommitteeSession();

    await createAttachment(committee.coach, session);

    expect(await listAttachments(club.admin, session)).toEqual([]);
  });

  it("refuses the club's attachment to a committee's session", async () => {
    const { club, session } = await createCommitteeSession();

    expect((await postAttachment(club.admin, session)).status).toBe(403);
  });

  it("lets the family delete a group's photo once the share is revoked", async () => {
    const { club, committee, session } = await createCommitteeSession();
    const group = await createGroup(committee.admin, committee.player);
    const fields = { group_id: group.id, file_key: await uploadImage(committee.admin) };
    const photo = await createAttachment(committee.admin, session, fields);
    await revokeShare(club, committee.organisation);

    await getData(club.family.client.delete(`/attachments/${photo.id}`));

    expect(await listAttachments(club.family, session)).toEqual([]);
  });

  it('hides a group attachment from its author once the share is revoked', async () => {
    const { club, committee, session } = await createCommitteeSession();
    const group = await createGroup(committee.admin, committee.player);
    await createAttachment(committee.admin, session, { group_id: group.id });

    await revokeShare(club, committee.organisation);

    expect(await listAttachments(committee.admin, session)).toEqual([]);
  });
});

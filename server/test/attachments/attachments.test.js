import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createAttachment, postAttachment } from '@tamis/dev/testing/attachmentFixtures.js';
import { createActiveAccount } from '@tamis/dev/testing/clubFixtures.js';
import { downloadFile, uploadAudio, uploadImage, uploadVideo } from '@tamis/dev/testing/fileFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroup } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createAttachmentFixture, listAttachments } from '../support/attachments.js';
import { collectEvents } from '../support/events.js';
import { listNotifications } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

let club;
let session;

beforeAll(async () => {
  club = await createAttachmentFixture(server);
});

beforeEach(async () => {
  session = await createSession(club, { player_ids: [club.player.id, club.teammate.id] });
});

function patchAudience(attachment, body) {
  return club.coach.client.patch(`/attachments/${attachment.id}`, body);
}

describe('attaching', () => {
  it('returns the attachment with its file', async () => {
    const file_key = await uploadVideo(club.coach);

    const attachment = await createAttachment(club.coach, session, { file_key, group_id: club.group.id });

    expect(attachment).toMatchObject({
      session_id: session.id,
      audience: 'group',
      group_name: 'Team Léa',
      player_id: club.player.id,
      created_by: club.coach.id,
      author_name: 'Julien Roche',
      mime: 'video/mp4',
      file: { key: file_key, kind: 'video' },
    });
  });

  it('serves the file to the family', async () => {
    await createAttachment(club.coach, session);

    const [{ file }] = await listAttachments(club.family, session);

    expect((await downloadFile(file.url)).content.toString()).toMatch(/^%PDF/);
  });

  it('makes no duplicate when the request is repeated', async () => {
    const { file_key } = await createAttachment(club.coach, session);

    const response = await postAttachment(club.coach, session, { file_key });

    expect(response.body.code).toBe('FILE_ALREADY_ATTACHED');
  });

  it('refuses a voice note', async () => {
    const response = await postAttachment(club.coach, session, { file_key: await uploadAudio(club.coach) });

    expect(response.body.code).toBe('FILE_KIND_NOT_ALLOWED');
  });

  it.each([
    ['a group audience without group_id', { audience: 'group' }],
    ['group_id with another audience', { audience: 'families', group_id: randomUUID() }],
  ])('refuses %s', async (_description, fields) => {
    expect((await postAttachment(club.coach, session, fields)).status).toBe(422);
  });

  it('refuses a group whose player is not in the session', async () => {
    const teammateSession = await createSession(club, { player_ids: [club.teammate.id] });

    const response = await postAttachment(club.coach, teammateSession, { group_id: club.group.id });

    expect(response.body.code).toBe('PLAYER_NOT_ON_ROSTER');
  });

  it('refuses an archived group', async () => {
    const group = await createGroup(club.coach, club.player);
    await createAttachment(club.coach, session, { group_id: group.id });
    await getData(club.coach.client.delete(`/groups/${group.id}`));

    const response = await postAttachment(club.coach, session, { group_id: group.id });

    expect(response.body.code).toBe('GROUP_ARCHIVED');
  });
});

describe('consent', () => {
  let refusingClub;

  beforeAll(async () => {
    refusingClub = await createAttachmentFixture(server);
    const { family, player } = refusingClub;
    await getData(family.client.post(`/players/${player.id}/consent`, { media_consent: 'refused' }));
  });

  it("gives a substitute coach each player's answer with the session", async () => {
    const { players } = await getData(
      refusingClub.substitute.client.get(`/sessions/${refusingClub.session.id}`),
    );

    expect(players.map((player) => player.media_consent)).toEqual(['refused', 'unanswered']);
  });

  it('refuses a photo for the group of a player whose family refused', async () => {
    const { coach, group } = refusingClub;
    const fields = { group_id: group.id, file_key: await uploadImage(coach) };

    const response = await postAttachment(coach, refusingClub.session, fields);

    expect(response.body.code).toBe('MEDIA_CONSENT_REFUSED');
  });

  it('accepts a PDF for that group', async () => {
    const { coach, group } = refusingClub;

    expect((await postAttachment(coach, refusingClub.session, { group_id: group.id })).status).toBe(201);
  });
});

describe('listing', () => {
  it('pages from the newest attachment', async () => {
    const olderAttachment = await createAttachment(club.coach, session);
    await createAttachment(club.coach, session);
    const firstPage = await club.coach.client.get('/attachments', { session_id: session.id, limit: 1 });

    const secondPage = await listAttachments(club.coach, session, {
      cursor: firstPage.body.meta.next_cursor,
    });

    expect(secondPage).toMatchObject([{ id: olderAttachment.id }]);
  });

  it("lists a group's attachments across sessions", async () => {
    const group = await createGroup(club.coach, club.player, { members: [club.osteopath] });
    await createAttachment(club.coach, session, { group_id: group.id });
    await createAttachment(club.coach, club.session, { group_id: group.id });

    expect(await getData(club.osteopath.client.get('/attachments', { group_id: group.id }))).toHaveLength(2);
  });

  it("keeps only what one player's family is addressed with player_id", async () => {
    await createAttachment(club.coach, session, { audience: 'staff' });
    await createAttachment(club.coach, session, { audience: 'families' });
    await createAttachment(club.coach, session, { group_id: club.group.id });

    const attachments = await listAttachments(club.coach, session, { player_id: club.teammate.id });

    expect(attachments).toMatchObject([{ audience: 'families' }]);
  });

  it('requires a session or a group', async () => {
    expect((await club.coach.client.get('/attachments')).status).toBe(422);
  });
});

describe('changing and deleting', () => {
  it('takes an attachment from the families when it is narrowed to staff', async () => {
    const attachment = await createAttachment(club.coach, session);

    await getData(patchAudience(attachment, { audience: 'staff' }));

    expect(await listAttachments(club.family, session)).toEqual([]);
  });

  it("does not name the former group's player to other families", async () => {
    const attachment = await createAttachment(club.coach, session, { group_id: club.group.id });

    await getData(patchAudience(attachment, { audience: 'families' }));

    expect(await listAttachments(club.teammateFamily, session)).toMatchObject([
      { group_id: null, player_id: null },
    ]);
  });

  it("lets the family delete a group's photo of its child", async () => {
    const fields = { group_id: club.group.id, file_key: await uploadImage(club.coach) };
    const attachment = await createAttachment(club.coach, session, fields);

    await getData(club.family.client.delete(`/attachments/${attachment.id}`));

    expect((await downloadFile(attachment.file.url)).status).toBe(404);
  });

  it('deletes the file with its session', async () => {
    const attachment = await createAttachment(club.coach, session);

    await getData(club.admin.client.delete(`/sessions/${session.id}`));

    expect((await downloadFile(attachment.file.url)).status).toBe(404);
  });
});

describe('notifications and events', () => {
  async function listNotifiedCallers() {
    const callers = [];
    for (const caller of ['coach', 'substitute', 'osteopath', 'family', 'teammateFamily']) {
      const notifications = await listNotifications(club[caller]);
      const matches = notifications.filter(
        ({ type, session_id }) => type === 'attachment_added' && session_id === session.id,
      );
      callers.push(...matches.map(() => caller));
    }
    return callers;
  }

  it.each([
    ['staff', ['coach']],
    ['families', ['coach', 'family', 'teammateFamily']],
  ])("notifies of a section head's attachment for %s", async (audience, expectedCallers) => {
    await createAttachment(club.sectionHead, session, { audience });

    expect(await listNotifiedCallers()).toEqual(expectedCallers);
  });

  it("notifies a group's other members and its player's family", async () => {
    await createAttachment(club.coach, session, { group_id: club.group.id });

    expect(await listNotifiedCallers()).toEqual(['osteopath', 'family']);
  });

  it('notifies once of files that are sent together', async () => {
    await createAttachment(club.coach, session);
    await createAttachment(club.coach, session);

    expect(await listNotifiedCallers()).toEqual(['family', 'teammateFamily']);
  });

  it("notifies the coach of a colleague's file that follows their own", async () => {
    await createAttachment(club.coach, session, { audience: 'staff' });

    await createAttachment(club.sectionHead, session, { audience: 'staff' });

    expect(await listNotifiedCallers()).toEqual(['coach']);
  });

  it.each([
    ['deleted', (attachment) => club.coach.client.delete(`/attachments/${attachment.id}`)],
    ['narrowed to staff', (attachment) => patchAudience(attachment, { audience: 'staff' })],
  ])('keeps the notification of two files when the first is %s', async (_change, sendRequest) => {
    const firstAttachment = await createAttachment(club.coach, session);
    await createAttachment(club.coach, session);

    await getData(sendRequest(firstAttachment));

    expect(await listNotifiedCallers()).toEqual(['family', 'teammateFamily']);
  });

  it("does not notify the session's coach once their role is specialist", async () => {
    const formerCoach = await createActiveAccount(server, club.organisation, { role: 'coach' });
    await getData(club.admin.client.patch(`/sessions/${session.id}`, { coach_id: formerCoach.id }));
    await getData(club.admin.client.patch(`/accounts/${formerCoach.id}`, { role: 'specialist' }));

    await createAttachment(club.sectionHead, session, { audience: 'staff' });

    expect(await listNotifications(formerCoach)).toEqual([]);
  });

  it('moves the notification to the new audience', async () => {
    const attachment = await createAttachment(club.coach, session);

    await getData(patchAudience(attachment, { audience: 'group', group_id: club.group.id }));

    expect(await listNotifiedCallers()).toEqual(['osteopath', 'family']);
  });

  it('sends attachment.changed to the audience only', async () => {
    const { osteopath, family, substitute, teammateFamily } = club;

    const payloads = await collectEvents(
      server,
      'attachment.changed',
      { osteopath, family, substitute, teammateFamily },
      () => createAttachment(club.coach, session, { group_id: club.group.id }),
    );

    expect(payloads).toEqual({
      osteopath: [{ session_id: session.id }],
      family: [{ session_id: session.id }],
      substitute: [],
      teammateFamily: [],
    });
  });
});

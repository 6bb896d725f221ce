import { getData } from '@tamis/dev/testing/apiClient.js';
import { uploadImage } from '@tamis/dev/testing/fileFixtures.js';
import {
  getGroupThread,
  markRead,
  openThread,
  postMessage,
  sendAttachment,
  sendText,
} from '@tamis/dev/testing/messageFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createGroupFixture } from '../support/groups.js';
import { canWriteAs, MISSING_GRANT, queryAs } from '../support/policies.js';
import { filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// `coach` and `osteopath` are the members of the group. `specialist` is in another group of the same player.
const CALLERS = [
  'admin',
  'sectionHead',
  'coach',
  'substitute',
  'osteopath',
  'specialist',
  'family',
  'otherFamily',
  'otherClubAdmin',
];

let club;
let threads;

beforeAll(async () => {
  club = await createGroupFixture(server);
  threads = {
    direct: await openThread(club.family, club.player, [club.coach]),
    group: await getGroupThread(club.family, club.group),
  };
});

function filterCallersWithout404(sendRequest) {
  return filterAccountNames(club, CALLERS, async (account) => (await sendRequest(account)).status !== 404);
}

describe.each([
  { kind: 'direct', expectedCallers: ['coach', 'family'] },
  { kind: 'group', expectedCallers: ['coach', 'osteopath', 'family'] },
])('a $kind thread', ({ kind, expectedCallers }) => {
  let thread;
  let photo;

  beforeAll(async () => {
    thread = threads[kind];
    photo = await sendAttachment(club.coach, thread, await uploadImage(club.coach));
  });

  it.each([
    ['reading it', ({ client }) => client.get(`/threads/${thread.id}`)],
    ['reading its messages', ({ client }) => client.get(`/threads/${thread.id}/messages`)],
    ['signing its file', ({ client }) => client.get(`/files/${photo.attachment_key}`)],
    ['sending', (account) => postMessage(account, thread)],
    ['marking it read', (account) => markRead(account, photo)],
  ])('answers 404 for %s to all but its participants', async (_action, sendRequest) => {
    expect(await filterCallersWithout404(sendRequest)).toEqual(expectedCallers);
  });

  it.each([
    'threads WHERE id = $1',
    'messages WHERE thread_id = $1',
    'list_thread_readers($1)',
    'list_thread_summaries(ARRAY[$1::uuid])',
  ])('shows only its participants the rows of %s', async (source) => {
    const readers = await filterAccountNames(
      club,
      CALLERS,
      async (account) => (await queryAs(server, account, `SELECT FROM ${source}`, [thread.id])).rowCount > 0,
    );

    expect(readers).toEqual(expectedCallers);
  });

  it('lets only its participants insert a message in SQL', async () => {
    const writers = await filterAccountNames(club, CALLERS, (account) =>
      canWriteAs(
        server,
        account,
        `INSERT INTO messages (id, thread_id, sender_id, body)
          VALUES (gen_random_uuid(), '${thread.id}', '${account.id}', 'Hello')`,
      ),
    );

    expect(writers).toEqual(expectedCallers);
  });

  it('lets only the sender and the family delete a photo in SQL', async () => {
    const statement = `
      UPDATE messages SET attachment_key = NULL, attachment_kind = NULL, deleted_at = now() WHERE id = '${photo.id}'
    `;

    expect(
      await filterAccountNames(club, CALLERS, (account) => canWriteAs(server, account, statement)),
    ).toEqual(['coach', 'family']);
  });
});

describe('in SQL, a participant', () => {
  it('cannot write in another’s name', async () => {
    const statement = `
      INSERT INTO messages (id, thread_id, sender_id, body)
      VALUES (gen_random_uuid(), '${threads.direct.id}', '${club.coach.id}', 'Hello')
    `;

    expect(await canWriteAs(server, club.family, statement)).toBe(false);
  });

  it('cannot rewrite their own message', async () => {
    const { id } = await sendText(club.family, threads.direct);

    expect(
      await canWriteAs(server, club.family, `UPDATE messages SET body = 'Other' WHERE id = '${id}'`),
    ).toBe(false);
  });

  it('cannot move another’s read position', async () => {
    await getData(markRead(club.coach, await sendText(club.family, threads.direct)));
    const statement = `UPDATE read_positions SET read_sequence = 0 WHERE account_id = '${club.coach.id}'`;

    expect(await canWriteAs(server, club.family, statement)).toBe(false);
  });
});

it.each([
  'INSERT INTO thread_staff SELECT * FROM thread_staff',
  'UPDATE threads SET player_id = player_id',
  'UPDATE messages SET sent_at = sent_at',
  'DELETE FROM messages',
  'SELECT FROM thread_participants',
  'SELECT FROM player_teachers',
])('denies an admin: %s', async (statement) => {
  await expect(queryAs(server, club.admin, statement)).rejects.toThrow(MISSING_GRANT);
});

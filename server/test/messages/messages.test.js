import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  downloadFile,
  uploadAudio,
  uploadImage,
  uploadPdf,
  uploadVideo,
} from '@tamis/dev/testing/fileFixtures.js';
import {
  createThreadFixture,
  deleteMessage,
  getThread,
  listMessages,
  markRead,
  postMessage,
  sendAttachment,
  sendText,
} from '@tamis/dev/testing/messageFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// Shared by the tests that look only at their own message.
let club;

beforeAll(async () => {
  club = await createThreadFixture(server);
});

describe('sending', () => {
  it('keeps the text as it was typed', async () => {
    const body = "L'élève <b>$1</b> 🎾\nDeuxième ligne";

    await sendText(club.family, club.thread, body);

    const [message] = await listMessages(club.coach, club.thread);
    expect(message).toMatchObject({
      body,
      sender_id: club.family.id,
      sender_name: 'Claire Martin',
      file: null,
    });
  });

  it.each([
    ['no content', {}],
    ['only spaces', { body: ' \n ' }],
    ['4,001 characters', { body: 'a'.repeat(4001) }],
    ['a NUL character', { body: 'a\0b' }],
    ['no id', { id: undefined, body: 'Hello' }],
    ['its own sent_at', { body: 'Hello', sent_at: '2030-01-01T00:00:00Z' }],
  ])('refuses a message with %s', async (_description, fields) => {
    const response = await postMessage(club.family, club.thread, fields);

    expect(response.status).toBe(422);
  });

  it('refuses the id of another sender’s message', async () => {
    const { id } = await sendText(club.family, club.thread);

    const response = await postMessage(club.coach, club.thread, { id, body: 'Hello' });

    expect(response.body.code).toBe('MESSAGE_ID_TAKEN');
  });
});

describe('attachments', () => {
  it.each([
    ['image', uploadImage],
    ['video', uploadVideo],
    ['pdf', uploadPdf],
  ])('delivers a file of kind %s', async (kind, upload) => {
    await sendAttachment(club.family, club.thread, await upload(club.family));

    const [{ file }] = await listMessages(club.coach, club.thread);

    expect(file.kind).toBe(kind);
    expect((await downloadFile(file.url)).status).toBe(200);
  });

  it('refuses a sound file', async () => {
    const response = await postMessage(club.family, club.thread, {
      attachment_key: await uploadAudio(club.family),
    });

    expect(response.body.code).toBe('FILE_KIND_NOT_ALLOWED');
  });

  it('refuses a file that another account uploaded', async () => {
    const response = await postMessage(club.family, club.thread, {
      attachment_key: await uploadPdf(club.coach),
    });

    expect(response.status).toBe(404);
  });

  it('answers a retry with the message that has the file', async () => {
    const fields = { id: randomUUID(), attachment_key: await uploadPdf(club.family) };
    await postMessage(club.family, club.thread, fields);

    expect(await getData(postMessage(club.family, club.thread, fields))).toMatchObject(fields);
  });

  it.each([
    ['a photo', 'coach', 409, uploadImage],
    ['a PDF', 'coach', 201, uploadPdf],
    ['a photo', 'family', 201, uploadImage],
  ])(
    'answers %s from the %s with %i once consent is refused',
    async (_kind, sender, expectedStatus, upload) => {
      const fixture = await createThreadFixture(server);
      await fixture.family.client.post(`/players/${fixture.player.id}/consent`, { media_consent: 'refused' });
      const attachment_key = await upload(fixture[sender]);

      const response = await postMessage(fixture[sender], fixture.thread, { attachment_key });

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('deleting', () => {
  it('removes the text from the history', async () => {
    const message = await sendText(club.family, club.thread);

    await deleteMessage(club.family, message);

    const [listedMessage] = await listMessages(club.coach, club.thread);
    expect(listedMessage).toMatchObject({ id: message.id, body: null, deleted_at: expect.any(String) });
  });

  it('removes the text from the thread list', async () => {
    await deleteMessage(club.family, await sendText(club.family, club.thread));

    expect(await getThread(club.coach, club.thread)).toMatchObject({ last_message: { body: null } });
  });

  it('removes the file, even for a URL that was already signed', async () => {
    const message = await sendAttachment(club.coach, club.thread, await uploadPdf(club.coach));

    await deleteMessage(club.coach, message);

    expect((await downloadFile(message.file.url)).status).toBe(404);
  });

  it('is not undone by a late retry of the message', async () => {
    const message = await sendText(club.family, club.thread);
    await deleteMessage(club.family, message);

    const response = await postMessage(club.family, club.thread, { id: message.id, body: message.body });

    expect(response.body.data.body).toBeNull();
  });

  it('changes nothing the second time', async () => {
    const message = await sendText(club.family, club.thread);
    const deletedMessage = await getData(deleteMessage(club.family, message));

    expect(await getData(deleteMessage(club.family, message))).toEqual(deletedMessage);
  });

  it('refuses another participant’s text', async () => {
    const response = await deleteMessage(club.family, await sendText(club.coach, club.thread));

    expect(response.status).toBe(403);
  });

  it.each([
    ['family', 'coach', 200],
    ['coach', 'family', 403],
  ])('answers the %s, about a photo from the %s, with %i', async (caller, sender, expectedStatus) => {
    const message = await sendAttachment(club[sender], club.thread, await uploadImage(club[sender]));

    const response = await deleteMessage(club[caller], message);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('read positions', () => {
  async function createUnreadFixture() {
    const fixture = await createThreadFixture(server);
    const first = await sendText(fixture.coach, fixture.thread, 'First');
    const second = await sendText(fixture.coach, fixture.thread, 'Second');
    const getUnreadCount = async () => (await getThread(fixture.family, fixture.thread)).unread_count;
    return { ...fixture, first, second, getUnreadCount };
  }

  it('lists the reader in read_by, up to the position only', async () => {
    const { coach, family, thread, first } = await createUnreadFixture();

    await markRead(family, first);

    expect(await listMessages(coach, thread)).toMatchObject([
      { body: 'Second', read_by: [] },
      { body: 'First', read_by: [family.id] },
    ]);
  });

  it('does not move back', async () => {
    const { family, first, second, getUnreadCount } = await createUnreadFixture();
    await markRead(family, second);

    await markRead(family, first);

    expect(await getUnreadCount()).toBe(0);
  });

  it('does not cover messages that do not exist yet', async () => {
    const { coach, family, thread, getUnreadCount } = await createUnreadFixture();
    await markRead(family, { thread_id: thread.id, sequence: 1000 });

    await sendText(coach, thread);

    expect(await getUnreadCount()).toBe(1);
  });

  it('leaves messages unread when a queued reply arrives after them', async () => {
    const { family, thread, getUnreadCount } = await createUnreadFixture();

    await sendText(family, thread);

    expect(await getUnreadCount()).toBe(2);
  });

  it('does not count a deleted message', async () => {
    const { coach, second, getUnreadCount } = await createUnreadFixture();

    await deleteMessage(coach, second);

    expect(await getUnreadCount()).toBe(1);
  });
});

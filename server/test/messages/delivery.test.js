import {
  createThreadFixture,
  deleteMessage,
  getGroupThread,
  markRead,
  sendText,
} from '@tamis/dev/testing/messageFixtures.js';
import { createGroup } from '@tamis/dev/testing/sharingFixtures.js';
import { describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { listMessageNotifications, listMessagePushes } from '../support/messages.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('socket events', () => {
  it('sends message.new, with ids only, to the participants only', async () => {
    const { admin, coach, family, thread } = await createThreadFixture(server);
    let message;

    const events = await collectEvents(server, 'message.new', { admin, coach, family }, async () => {
      message = await sendText(family, thread);
    });

    const payload = { thread_id: thread.id, message_id: message.id };
    expect(events).toEqual({ admin: [], coach: [payload], family: [payload] });
  });

  it('sends message.read once for one position', async () => {
    const { coach, family, thread } = await createThreadFixture(server);
    const message = await sendText(family, thread);

    const events = await collectEvents(server, 'message.read', { family }, async () => {
      await markRead(coach, message);
      await markRead(coach, message);
    });

    expect(events.family).toEqual([{ thread_id: thread.id, account_id: coach.id }]);
  });

  it('sends message.deleted', async () => {
    const { coach, family, thread } = await createThreadFixture(server);
    const message = await sendText(family, thread);

    const events = await collectEvents(server, 'message.deleted', { coach }, () =>
      deleteMessage(family, message),
    );

    expect(events.coach).toEqual([{ thread_id: thread.id, message_id: message.id }]);
  });
});

describe('pushes', () => {
  it('names the sender and the player, never the text', async () => {
    const { coach, family, player, thread } = await createThreadFixture(server);

    await sendText(family, thread, 'She has a fever');

    expect(await listMessagePushes(server, coach)).toEqual([
      {
        accountId: coach.id,
        title: 'Claire Martin wrote to you',
        body: 'New message about Léa.',
        data: {
          notification_id: expect.any(String),
          account_id: coach.id,
          type: 'message_received',
          audience: 'staff',
          player_id: player.id,
          session_id: null,
          subject_id: thread.id,
        },
      },
    ]);
  });

  it('goes to the other guardian, but not to the sender', async () => {
    const club = await createThreadFixture(server);
    const father = await createGuardian(server, club);

    await sendText(club.family, club.thread);

    expect(await listMessagePushes(server, father)).toHaveLength(1);
    expect(await listMessagePushes(server, club.family)).toEqual([]);
  });

  it('reaches a group member who is also the guardian once, as family', async () => {
    const club = await createThreadFixture(server);
    const father = await createGuardian(server, club, { role: 'coach' });
    const group = await createGroup(club.coach, club.player, { members: [father] });

    await sendText(club.coach, await getGroupThread(club.coach, group));

    expect(await listMessagePushes(server, father)).toMatchObject([{ data: { audience: 'family' } }]);
  });
});

describe('the inbox after a burst of three messages', () => {
  async function createBurstFixture() {
    const club = await createThreadFixture(server);
    const messages = [];
    for (const body of ['First', 'Second', 'Third']) {
      messages.push(await sendText(club.coach, club.thread, body));
    }
    return { ...club, messages };
  }

  it('has one entry that counts them', async () => {
    const { family } = await createBurstFixture();

    const notifications = await listMessageNotifications(family);

    expect(notifications.map(({ data }) => data)).toEqual([
      { author_name: 'Julien Roche', player_name: 'Léa', record_count: 3 },
    ]);
  });

  it('loses the entry when the thread is read', async () => {
    const { family, messages } = await createBurstFixture();

    await markRead(family, messages[2]);

    expect(await listMessageNotifications(family)).toEqual([]);
  });

  it('keeps the entry for a message beyond the read position', async () => {
    const { family, messages } = await createBurstFixture();

    await markRead(family, messages[1]);

    expect(await listMessageNotifications(family)).toMatchObject([{ data: { record_count: 1 } }]);
  });

  it('keeps the entry when another participant reads', async () => {
    const club = await createBurstFixture();

    await markRead(await createGuardian(server, club), club.messages[2]);

    expect(await listMessageNotifications(club.family)).toMatchObject([{ data: { record_count: 3 } }]);
  });

  it('loses the entry when its messages are deleted', async () => {
    const { coach, family, messages } = await createBurstFixture();

    await Promise.all(messages.map((message) => deleteMessage(coach, message)));

    expect(await listMessageNotifications(family)).toEqual([]);
  });
});

import { randomUUID } from 'node:crypto';
import { getData } from './apiClient.js';
import { createCoachedClub } from './clubFixtures.js';

export function postThread(account, player, participants = []) {
  const participant_ids = participants.map(({ id }) => id);
  return account.client.post('/threads', { player_id: player.id, participant_ids });
}

export function openThread(account, player, participants) {
  return getData(postThread(account, player, participants));
}

export function getThread(account, thread) {
  return getData(account.client.get(`/threads/${thread.id}`));
}

export function listThreads(account, query) {
  return getData(account.client.get('/threads', query));
}

export async function getGroupThread(account, group) {
  const [thread] = await listThreads(account, { group_id: group.id });
  return thread;
}

export function postMessage(account, thread, fields = { body: 'Hello' }) {
  return account.client.post(`/threads/${thread.id}/messages`, { id: randomUUID(), ...fields });
}

export function sendText(account, thread, body = 'Hello') {
  return getData(postMessage(account, thread, { body }));
}

export function sendAttachment(account, thread, attachment_key) {
  return getData(postMessage(account, thread, { attachment_key }));
}

export function listMessages(account, thread, query) {
  return getData(account.client.get(`/threads/${thread.id}/messages`, query));
}

export function deleteMessage(account, message) {
  return account.client.delete(`/threads/${message.thread_id}/messages/${message.id}`);
}

export function markRead(account, { thread_id, sequence }) {
  return account.client.post(`/threads/${thread_id}/read`, { sequence });
}

/** A club fixture whose coach is the player's club coach, with their empty `thread`. */
export async function createThreadFixture(server) {
  const club = await createCoachedClub(server);
  return { ...club, thread: await openThread(club.family, club.player, [club.coach]) };
}

/** Adds the texts "Message 1" to "Message `messageCount`" without events or notifications. */
export async function insertHistory(server, thread, sender, messageCount) {
  await server.database.owner.query(
    `
      INSERT INTO messages (id, thread_id, sender_id, body)
      SELECT gen_random_uuid(), $1, $2, 'Message ' || message_number FROM generate_series(1, $3) AS message_number
    `,
    { bind: [thread.id, sender.id, messageCount] },
  );
}

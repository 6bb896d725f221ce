import { randomUUID } from 'node:crypto';
import { createAnnouncement } from '@tamis/dev/testing/announcementFixtures.js';
import { sendText } from '@tamis/dev/testing/messageFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { MANAGER_ROLES, STAFF_ROLES } from '@tamis/domain';
import { buildListRequest, buildRecordRequest } from './builders.js';

/** Only the family and the coach take part in the thread. */
function buildThreadRequest({ family, thread }, body) {
  return { ...buildRecordRequest(family, thread, body), refusedRoles: ['specialist', ...MANAGER_ROLES] };
}

export const MESSAGE_EXAMPLES = {
  'GET /threads': ({ family }) => ({ caller: family }),
  'POST /threads': ({ family, sectionHead, player }) => ({
    caller: family,
    body: { player_id: player.id, participant_ids: [sectionHead.id] },
    refusedRoles: ['specialist'],
  }),
  'GET /threads/unread-count': ({ family }) => ({ caller: family }),
  'GET /threads/recipients': ({ family, player }) => ({
    ...buildListRequest(family, player),
    refusedRoles: STAFF_ROLES,
  }),
  'GET /threads/{id}': (party) => buildThreadRequest(party),
  'GET /threads/{id}/messages': (party) => buildThreadRequest(party),
  'POST /threads/{id}/messages': (party) => buildThreadRequest(party, { id: randomUUID(), body: 'Hello' }),
  'POST /threads/{id}/read': async (party) => {
    const { sequence } = await sendText(party.coach, party.thread);
    return buildThreadRequest(party, { sequence });
  },
  'DELETE /threads/{id}/messages/{message_id}': async ({ family, thread }) => {
    const message = await sendText(family, thread);
    return { caller: family, params: { id: thread.id, message_id: message.id }, refusedRoles: STAFF_ROLES };
  },

  'GET /announcements': ({ family }) => ({ caller: family }),
  'GET /announcements/sent': ({ coach }) => ({ caller: coach }),
  'POST /announcements/preview': ({ coach, series }) => ({
    caller: coach,
    body: { scope: 'classes', series_ids: [series.id] },
  }),
  'POST /announcements': ({ coach, session }) => ({
    caller: coach,
    body: { scope: 'sessions', session_ids: [session.id], title: 'Indoors', body: 'Bring clean shoes.' },
  }),
  'POST /announcements/cancellations': async (party) => {
    const session = await createSession(party);
    return { caller: party.coach, body: { session_ids: [session.id], body: 'The courts are flooded.' } };
  },
  'GET /announcements/{id}': ({ family, announcement }) => ({
    ...buildRecordRequest(family, announcement),
    refusedRoles: ['specialist'],
  }),
  'PATCH /announcements/{id}': ({ coach, announcement }) =>
    buildRecordRequest(coach, announcement, { title: 'Club closed on Tuesday' }),
  'DELETE /announcements/{id}': async ({ coach, session }) =>
    buildRecordRequest(
      coach,
      await createAnnouncement(coach, { scope: 'sessions', session_ids: [session.id] }),
    ),
  'POST /announcements/{id}/read': ({ family, announcement }) => buildRecordRequest(family, announcement),
  'GET /announcements/{id}/recipients': ({ coach, announcement }) => buildRecordRequest(coach, announcement),

  'GET /notifications': ({ family }) => ({ caller: family }),
  'GET /notifications/unread-count': ({ family }) => ({ caller: family }),
  'POST /notifications/read-all': ({ family }) => ({ caller: family }),
  'POST /notifications/{id}/read': ({ family, notification }) => ({
    ...buildRecordRequest(family, notification),
    refusedRoles: STAFF_ROLES,
  }),
};

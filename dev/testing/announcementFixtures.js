import { getData } from './apiClient.js';

export function postAnnouncement(account, fields) {
  return account.client.post('/announcements', {
    scope: 'organisation',
    title: 'Club closed on Monday',
    body: 'The courts are being resurfaced.',
    ...fields,
  });
}

export function createAnnouncement(account, fields) {
  return getData(postAnnouncement(account, fields));
}

export function postCancellation(account, sessions, fields) {
  return account.client.post('/announcements/cancellations', {
    session_ids: sessions.map((session) => session.id),
    body: 'The courts are flooded.',
    ...fields,
  });
}

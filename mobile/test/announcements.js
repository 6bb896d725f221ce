import { setServerTime } from './clock';
import { buildAccount, buildPlayer, buildSession } from './records';
import { renderApp } from './renderApp';

/** By default, an unread announcement to the family of the player `lea`, sent on 12 January 2027. */
export function buildAnnouncement(overrides) {
  const { organisation } = buildAccount();
  return {
    id: 'announcement',
    org_id: organisation.id,
    organisation_name: organisation.name,
    author_id: 'author',
    author_name: 'Anne Perrin',
    scope: 'organisation',
    is_cancellation: false,
    title: 'Club party',
    body: 'Bring a cake.',
    created_at: new Date('2027-01-12T10:00').toISOString(),
    edited_at: null,
    read_at: null,
    is_recipient: true,
    is_staff_recipient: false,
    player_ids: ['lea'],
    sessions: [],
    class_titles: [],
    recipient_count: null,
    read_count: null,
    ...overrides,
  };
}

export const LEA = buildPlayer({ id: 'lea' });
export const SENT_ANNOUNCEMENT = buildAnnouncement({
  author_id: 'me',
  is_recipient: false,
  player_ids: [],
  recipient_count: 3,
  read_count: 2,
});

export function renderAppAs(role) {
  setServerTime('2027-01-13T10:00');
  return renderApp({ account: buildAccount({ id: 'me', role, players: role === 'family' ? [LEA] : [] }) });
}

export function buildTodaySession(time, overrides) {
  return buildSession({
    starts_at: new Date(`2027-01-13T${time}`).toISOString(),
    coach_id: 'me',
    players: [LEA],
    ...overrides,
  });
}

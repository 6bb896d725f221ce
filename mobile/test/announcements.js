import { buildAccount } from './records';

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

import { buildAnnouncement } from '../../../test/announcements';
import { formatAnnouncementTitle } from './formatters';
import { listCurrentAnnouncements } from './relevance';

const READ = { read_at: '2027-01-12T12:00:00.000Z' };
const CANCELLED_SESSION = {
  starts_at: '2027-01-20T17:00',
  ends_at: '2027-01-20T18:00',
  cancelled_at: '2027-01-12T10:00',
};
const RESTORED_SESSION = { ...CANCELLED_SESSION, cancelled_at: null };
const CANCELLATION = { is_cancellation: true, title: null, sessions: [CANCELLED_SESSION] };

describe('listCurrentAnnouncements', () => {
  it.each([
    ['an unread one for 14 days', {}, '2027-01-26T09:59', '2027-01-26T10:00'],
    ['a read one for 2 days', READ, '2027-01-14T09:59', '2027-01-14T10:00'],
    [
      'a corrected one from its correction',
      { edited_at: '2027-02-01T10:00' },
      '2027-02-15T09:59',
      '2027-02-15T10:00',
    ],
    [
      'a cancellation until the end of its day',
      { ...CANCELLATION, ...READ },
      '2027-01-20T23:59',
      '2027-01-21T00:00',
    ],
  ])('keeps %s', (_description, overrides, lastTime, expiryTime) => {
    const countAt = (time) =>
      listCurrentAnnouncements([buildAnnouncement(overrides)], 'family', new Date(time)).length;

    expect([countAt(lastTime), countAt(expiryTime)]).toEqual([1, 0]);
  });

  function listIds(announcements, audience) {
    return listCurrentAnnouncements(
      announcements.map(buildAnnouncement),
      audience,
      new Date('2027-01-13T10:00'),
    ).map(({ id }) => id);
  }

  it('sorts from unread cancellations to read announcements', () => {
    const announcements = [
      { id: 'read', ...READ },
      { id: 'unread' },
      { id: 'cancellation', ...CANCELLATION },
    ];

    expect(listIds(announcements, 'family')).toEqual(['cancellation', 'unread', 'read']);
  });

  it.each(['family', 'staff'])('shows the %s tabs only their own', (audience) => {
    const announcements = [{ id: 'family' }, { id: 'staff', is_staff_recipient: true, player_ids: [] }];

    expect(listIds(announcements, audience)).toEqual([audience]);
  });
});

it.each([
  ['Sessions on 20\u00a0Jan cancelled', [CANCELLED_SESSION, CANCELLED_SESSION]],
  ['Session on 20\u00a0Jan cancelled', [CANCELLED_SESSION, RESTORED_SESSION]],
  ['Session back on for 20\u00a0Jan', [RESTORED_SESSION]],
  ['Cancellation', []],
])('titles a cancellation "%s"', (expectedTitle, sessions) => {
  expect(formatAnnouncementTitle({ ...CANCELLATION, sessions })).toBe(expectedTitle);
});

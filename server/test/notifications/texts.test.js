import { formatNotification, NOTIFICATION_TEXTS } from '@tamis/domain';
import { describe, expect, it } from 'vitest';
import { createDateFormatters, getTranslator } from '../../i18n/index.js';

const DATA = {
  player_name: 'Léa',
  guardian_name: 'Paul Martin',
  starts_at: '2027-03-31T15:00:00.000Z',
  ends_at: '2027-03-31T16:30:00.000Z',
  court: '3',
};

function formatText(locale, type, audience, data) {
  return formatNotification(
    { type, audience, data: { ...DATA, ...data } },
    { t: getTranslator(locale), ...createDateFormatters(locale, 'Europe/Paris') },
  );
}

function listKeys(texts) {
  return Object.entries(texts).flatMap(([type, variants]) =>
    Object.keys(variants).map((key) => `${type}.${key}`),
  );
}

describe('notification texts', () => {
  it('has the same keys in French and English', () => {
    expect(listKeys(NOTIFICATION_TEXTS.fr)).toEqual(listKeys(NOTIFICATION_TEXTS.en));
  });

  it.each([
    [
      'attendance_absent',
      'family',
      { status: 'absent' },
      'Léa was marked absent',
      'Session on Wednesday 31 March at 17:00.',
    ],
    [
      'attendance_corrected',
      'family',
      { status: 'excused' },
      'Attendance corrected for Léa',
      'The absence on Wednesday 31 March at 17:00 is now excused.',
    ],
    [
      'absence_reported',
      'staff',
      { session_count: 3 },
      'Absence reported for Léa',
      '3 sessions, starting Wednesday 31 March at 17:00.',
    ],
    [
      'session_changed',
      'staff',
      { session_count: 1 },
      'Your session has changed',
      'Now Wednesday 31 March, 17:00 – 18:30 · Court 3',
    ],
    [
      'session_restored',
      'family',
      { session_count: 2 },
      'Sessions added for Léa',
      '2 sessions will take place after all, starting Wednesday 31 March at 17:00.',
    ],
    [
      'club_coach_changed',
      'family',
      { status: 'chosen', author_name: 'Paul Martin', coach_name: 'Julien Roche' },
      'New club coach for Léa',
      'Paul Martin chose Julien Roche, who now sees Léa’s record.',
    ],
    [
      'club_coach_changed',
      'staff',
      { author_name: 'Paul Martin' },
      'You are now Léa’s club coach',
      'Paul Martin chose you.',
    ],
    [
      'consent_changed',
      'family',
      { status: 'refused' },
      'Photos and videos refused for Léa',
      'Paul Martin answered for your family.',
    ],
  ])('formats %s for %s with %j', (type, audience, data, title, body) => {
    expect(formatText('en', type, audience, data)).toEqual({ title, body });
  });

  it('formats in French', () => {
    expect(formatText('fr', 'session_cancelled', 'family', { session_count: 1 })).toEqual({
      title: 'Séance annulée pour Léa',
      body: 'La séance du mercredi 31 mars à 17:00 n’aura pas lieu.',
    });
  });

  it.each(["N'Dri & <Zoé>", '$t(guardian_linked.title)', '$&'])(
    'keeps the name %s as text',
    (player_name) => {
      expect(formatText('en', 'attendance_late', 'family', { player_name }).title).toBe(
        `${player_name} was marked late`,
      );
    },
  );
});

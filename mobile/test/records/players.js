import { randomUUID } from 'expo-crypto';
import { ORGANISATION } from './organisations';

export function buildPlayer(overrides) {
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    first_name: 'Léa',
    last_name: 'Martin',
    photo_key: null,
    birth_date: '2015-01-01',
    club_coach_id: null,
    club_coach_name: null,
    emergency_name: null,
    emergency_phone: null,
    archived_at: null,
    has_full_record: true,
    ranking: null,
    relations: ['coach'],
    typical_week: [],
    media_consent: 'unanswered',
    consent_guardian_name: null,
    consent_answered_at: null,
    attendance_counts: {},
    attendance_rate: null,
    classes: [],
    guardians: [],
    ...overrides,
  };
}

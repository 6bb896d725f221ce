import { formatAge } from '../../utils/dates';

/**
 * "11 years · Julien Roche", without the fields that are null. For an `account` of another organisation, the
 * player's club replaces the club coach.
 */
export function formatPlayerSubtitle({ birth_date, org_id, organisation_name, club_coach_name }, account) {
  const affiliation = org_id === account.org_id ? club_coach_name : organisation_name;
  return [birth_date && formatAge(birth_date), affiliation].filter(Boolean).join(' · ');
}

import { formatAge } from '../../utils/dates';

/** "11 years · Julien Roche", without the fields that are null. */
export function formatPlayerSubtitle({ birth_date, club_coach_name }) {
  return [birth_date && formatAge(birth_date), club_coach_name].filter(Boolean).join(' · ');
}

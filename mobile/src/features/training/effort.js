import { i18n } from '../../i18n';

const EFFORT_ZONES = [
  { name: 'easy', maxEffort: 3, tone: 'success', fillColorName: 'successFill' },
  { name: 'moderate', maxEffort: 6, tone: 'info', fillColorName: 'primary' },
  { name: 'hard', maxEffort: 8, tone: 'warning', fillColorName: 'warningFill' },
  { name: 'extreme', maxEffort: 10, tone: 'danger', fillColorName: 'dangerFill' },
];

export function getEffortZone(effort) {
  return EFFORT_ZONES.find((zone) => Math.round(effort) <= zone.maxEffort);
}

/** "Hard" for 7. */
export function formatEffortLevel(effort) {
  return i18n.t(`training:effort.levels.${effort}`);
}

/** "6.5/10", or "6,5/10" in French. */
export function formatEffortScore(effort) {
  return `${effort.toLocaleString(i18n.language)}/10`;
}

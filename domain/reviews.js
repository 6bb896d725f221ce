import { addDays } from './calendar.js';
import { getQuarter } from './quarters.js';

export const REVIEW_STATUSES = ['to_write', 'draft', 'published'];

// An assessment is the text from which a review's PDF is generated. Its `content` maps each section to a
// text, and each area's level field to one of ASSESSMENT_LEVELS or null.

export const ASSESSMENT_WRITE_RULE = { isCollaborative: true };

export const ASSESSMENT_AREAS = ['technique', 'tactics', 'fitness', 'mindset'];
export const ASSESSMENT_SECTIONS = ['summary', ...ASSESSMENT_AREAS, 'next_steps'];
export const ASSESSMENT_LEVELS = [1, 2, 3, 4];

export const MAX_TYPED_SECTION_LENGTH = 5000;
/** Leaves room for the versions that `mergeAssessmentContent` joins. */
export const MAX_STORED_SECTION_LENGTH = 4 * MAX_TYPED_SECTION_LENGTH;

/** The names that the editor and the PDF share, by locale. */
export const ASSESSMENT_LABELS = {
  en: {
    summary: 'Overall assessment',
    technique: 'Technique',
    tactics: 'Tactics',
    fitness: 'Fitness',
    mindset: 'Mindset and attitude',
    next_steps: 'For next quarter',
    levels: { 1: 'To work on', 2: 'Improving', 3: 'Solid', 4: 'Strength' },
  },
  fr: {
    summary: 'Appréciation générale',
    technique: 'Technique',
    tactics: 'Tactique',
    fitness: 'Physique',
    mindset: 'Mental et attitude',
    next_steps: 'Pour le prochain trimestre',
    levels: { 1: 'À travailler', 2: 'En progrès', 3: 'Solide', 4: 'Point fort' },
  },
};

const REVIEW_GRACE_PERIOD_DAYS = 31;

export function getLevelFieldName(area) {
  return `${area}_level`;
}

export const EMPTY_ASSESSMENT_CONTENT = Object.fromEntries([
  ...ASSESSMENT_SECTIONS.map((section) => [section, '']),
  ...ASSESSMENT_AREAS.map((area) => [getLevelFieldName(area), null]),
]);

/** Returns the quarter whose reviews are being written on `date`: the previous one for a month after it ends. */
export function getReviewQuarter(date) {
  return getQuarter(addDays(date, -REVIEW_GRACE_PERIOD_DAYS));
}

function mergeText(storedText, baseText, editedText) {
  if (storedText === baseText) {
    return editedText;
  }
  // The padding makes a text match only as whole paragraphs.
  const padText = (text) => `\n\n${text}\n\n`;
  const paddedText = padText(storedText);
  if (paddedText.includes(padText(editedText))) {
    return storedText;
  }
  const baseIndex = baseText ? paddedText.indexOf(padText(baseText)) : -1;
  if (baseIndex !== -1) {
    return storedText.slice(0, baseIndex) + editedText + storedText.slice(baseIndex + baseText.length);
  }
  return [storedText, editedText].filter(Boolean).join('\n\n');
}

/**
 * Applies `changes` to `storedContent`. `baseContent` holds the values that the editor started from. If a
 * text has changed since, the result keeps both versions; applying the same changes again adds nothing.
 */
export function mergeAssessmentContent(storedContent, baseContent, changes) {
  const base = { ...EMPTY_ASSESSMENT_CONTENT, ...baseContent };
  const mergedEntries = Object.entries(changes).map(([name, value]) => [
    name,
    ASSESSMENT_SECTIONS.includes(name) ? mergeText(storedContent[name], base[name], value) : value,
  ]);
  return { ...storedContent, ...Object.fromEntries(mergedEntries) };
}

import {
  ASSESSMENT_SECTIONS,
  ASSESSMENT_WRITE_RULE,
  formatQuarter,
  MAX_STORED_SECTION_LENGTH,
  mergeAssessmentContent,
} from '@tamis/domain';
import { getTranslator } from '../i18n/index.js';
import { renderReviewPdf } from '../pdf/index.js';
import * as assessmentsRepo from '../repos/assessments.repo.js';
import * as filesRepo from '../repos/files.repo.js';
import * as quarterRecordsRepo from '../repos/quarterRecords.repo.js';
import * as reviewsRepo from '../repos/reviews.repo.js';
import { assertCurrentVersion, HttpError } from '../utils/errors.js';
import { toCalendarDate } from '../utils/timeZones.js';
import { storeFile } from './files.service.js';
import { getWritablePlayers } from './recordPermissions.service.js';
import { createReview, replacePdf } from './reviews.service.js';

// Only its writers see an assessment, so reading one is the permission check.

export async function saveAssessment(context, { player_id, quarter, content: changes, base_content }) {
  await getWritablePlayers(context, [player_id], ASSESSMENT_WRITE_RULE);
  const assessment = await assessmentsRepo.insertOrLockAssessment(context, { player_id, quarter });
  const content = mergeAssessmentContent(assessment.content, base_content, changes);
  if (ASSESSMENT_SECTIONS.some((section) => content[section].length > MAX_STORED_SECTION_LENGTH)) {
    throw new HttpError(
      409,
      'EDIT_CONFLICT',
      `A merged section exceeds ${MAX_STORED_SECTION_LENGTH} characters`,
    );
  }
  await assessmentsRepo.updateContent(context, assessment.id, content);
  return assessmentsRepo.getAssessment(context, assessment.id);
}

function getDefaultLocale({ family_locales, author_locale }) {
  return family_locales.length === 1 ? family_locales[0] : author_locale;
}

async function storePdf(context, { player_id, quarter, content }, requestedLocale) {
  if (!content.summary.trim()) {
    throw new HttpError(409, 'SUMMARY_REQUIRED', `The assessment of ${quarter} has a blank content.summary`);
  }
  const records = await quarterRecordsRepo.getQuarterRecords(context, { player_id, quarter });
  const locale = requestedLocale ?? getDefaultLocale(records);
  const date = toCalendarDate(context.now, records.time_zone);
  const t = getTranslator(locale);
  const title = [t('reviewPdf.title'), records.player_name, formatQuarter(quarter, locale)].join(', ');

  const pdf = await renderReviewPdf({ ...records, quarter, content, locale, date, title });
  const key = await storeFile(context, { file_name: title, content: pdf });
  return { key, locale, family_locales: records.family_locales };
}

export async function previewAssessment(context, assessmentId, { locale }) {
  const assessment = await assessmentsRepo.getAssessment(context, assessmentId);
  const { key, ...locales } = await storePdf(context, assessment, locale);
  await assessmentsRepo.updatePreviewKey(context, assessmentId, key);
  const file = filesRepo.signFile(context, await filesRepo.getFile(context, key));
  return { version: assessment.version, ...locales, file };
}

export async function publishAssessment(context, assessmentId, { version, locale }) {
  const assessment = await assessmentsRepo.lockAssessment(context, assessmentId);
  assertCurrentVersion(assessment, version);
  const { key } = await storePdf(context, assessment, locale);
  await assessmentsRepo.updatePreviewKey(context, assessmentId, null);

  const { player_id, quarter } = assessment;
  const fields = {
    player_id,
    quarter,
    pdf_key: key,
    assessment_id: assessmentId,
    assessment_version: version,
  };
  const reviewId = await reviewsRepo.findReviewId(context, assessment);
  return reviewId ? replacePdf(context, reviewId, fields) : createReview(context, fields);
}

export async function deleteAssessment(context, assessmentId, { version }) {
  const assessment = await assessmentsRepo.lockAssessment(context, assessmentId);
  assertCurrentVersion(assessment, version ?? assessment.version);
  await assessmentsRepo.deleteAssessment(context, assessmentId);
}

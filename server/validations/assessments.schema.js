import {
  ASSESSMENT_AREAS,
  ASSESSMENT_LEVELS,
  ASSESSMENT_SECTIONS,
  getLevelFieldName,
  MAX_STORED_SECTION_LENGTH,
} from '@tamis/domain';
import Joi from 'joi';
import { locale, pageByQuarter, quarter, recordVersion, uuid } from './common.schema.js';

// The app saves in the background, mid-sentence. Trimming would change the text under the cursor, and
// refusing a pasted control character would lose the whole save.
const sectionText = Joi.string()
  .replace(/[^\P{Cc}\t\n\r]|\p{Cs}/gu, ' ')
  .max(MAX_STORED_SECTION_LENGTH)
  .allow('');

const level = Joi.number().valid(...ASSESSMENT_LEVELS, null);

const content = Joi.object({
  ...Object.fromEntries(ASSESSMENT_SECTIONS.map((section) => [section, sectionText])),
  ...Object.fromEntries(ASSESSMENT_AREAS.map((area) => [getLevelFieldName(area), level])),
});

export const listAssessmentsQuery = pageByQuarter.keys({ player_id: uuid.required() });

export const saveAssessmentBody = Joi.object({
  player_id: uuid.required(),
  quarter: quarter.required(),
  content: content.min(1).required(),
  base_content: content,
});

export const previewAssessmentBody = Joi.object({ locale });

export const publishAssessmentBody = Joi.object({ version: recordVersion.required(), locale });

export const deleteAssessmentQuery = Joi.object({ version: recordVersion });

import { MAX_ANNOUNCEMENT_LENGTH, MAX_ANNOUNCEMENT_TARGET_COUNT, MAX_TITLE_LENGTH } from '@tamis/domain';
import { array } from 'yup';
import { createMessage, createRequiredTextSchema } from '../../utils/validation';

export const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH);

export const bodySchema = createRequiredTextSchema(MAX_ANNOUNCEMENT_LENGTH);

/** For the classes or the sessions that an announcement addresses. */
export const targetsSchema = array()
  .min(1, createMessage('validation:selectionRequired'))
  .max(MAX_ANNOUNCEMENT_TARGET_COUNT, createMessage('announcements:form.tooManyTargets'));

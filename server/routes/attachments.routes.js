import { COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/attachments.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import * as schemas from '../validations/attachments.schema.js';
import { idParams } from '../validations/common.schema.js';

export const attachmentsRouter = Router();

attachmentsRouter.get(
  '/attachments',
  parseInput({ query: schemas.listAttachmentsQuery }),
  respondAsAccount(controller.listAttachments),
);

attachmentsRouter.post(
  '/attachments',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.createAttachmentBody }),
  respondAsAccount(controller.createAttachment),
);

attachmentsRouter.patch(
  '/attachments/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.updateAttachmentBody }),
  respondAsAccount(controller.updateAudience),
);

attachmentsRouter.delete(
  '/attachments/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteAttachment),
);

import { Router } from 'express';
import * as controller from '../controllers/uploads.controller.js';
import { parseChunk } from '../middlewares/parseChunk.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsOwner } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/uploads.schema.js';

export const uploadsRouter = Router();

uploadsRouter.post(
  '/media/uploads',
  parseInput({ body: schemas.createUploadBody }),
  respondAsOwner(controller.createUpload),
);

uploadsRouter.get(
  '/media/uploads/:id',
  parseInput({ params: idParams }),
  respondAsOwner(controller.getUpload),
);

uploadsRouter.put(
  '/media/uploads/:id',
  parseInput({ params: idParams }),
  parseChunk,
  respondAsOwner(controller.saveChunk),
);

uploadsRouter.delete(
  '/media/uploads/:id',
  parseInput({ params: idParams }),
  respondAsOwner(controller.deleteUpload),
);

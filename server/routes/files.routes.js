import { Router } from 'express';
import * as controller from '../controllers/files.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { respondWithFile } from '../middlewares/respondWithFile.js';
import { verifySignedUrl } from '../middlewares/verifySignedUrl.js';
import * as schemas from '../validations/files.schema.js';

export const filesRouter = Router();

filesRouter.get(
  '/files/:key',
  parseInput({ params: schemas.fileParams }),
  respondAsAccount(controller.getFile),
);

export const downloadsRouter = Router();

downloadsRouter.get(
  '/files/:key/content',
  verifySignedUrl,
  parseInput({ params: schemas.fileParams, query: schemas.downloadFileQuery }),
  respondWithFile(controller.downloadFile),
);

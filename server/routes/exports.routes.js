import { Router } from 'express';
import * as controller from '../controllers/exports.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { respondWithZip } from '../middlewares/respondWithZip.js';
import { verifySignedUrl } from '../middlewares/verifySignedUrl.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/exports.schema.js';
import { signedUrlQuery } from '../validations/files.schema.js';

// Any role can be a guardian, so the service checks the family link.
export const exportsRouter = Router();

exportsRouter.get(
  '/players/:id/export',
  parseInput({ params: idParams }),
  respondAsAccount(controller.getExportSummary),
);

exportsRouter.get(
  '/players/:id/export/url',
  parseInput({ params: idParams, query: schemas.exportUrlQuery }),
  respondAsAccount(controller.createExportUrl),
);

export const exportDownloadsRouter = Router();

exportDownloadsRouter.get(
  '/players/:id/export/:scope/:access_token_id',
  verifySignedUrl,
  parseInput({ params: schemas.downloadParams, query: signedUrlQuery }),
  respondWithZip(controller.downloadExport),
);

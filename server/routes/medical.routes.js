import { Router } from 'express';
import * as controller from '../controllers/medical.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { respondWithFile } from '../middlewares/respondWithFile.js';
import { verifySignedUrl } from '../middlewares/verifySignedUrl.js';
import { idParams, pageByTime } from '../validations/common.schema.js';
import { signedUrlQuery } from '../validations/files.schema.js';
import * as schemas from '../validations/medical.schema.js';

// No route checks a role: an account of any role can be a guardian or a named reader.
export const medicalRouter = Router();

medicalRouter.get(
  '/medical',
  parseInput({ query: schemas.listDocumentsQuery }),
  respondAsAccount(controller.listDocuments),
);

medicalRouter.post(
  '/medical',
  parseInput({ body: schemas.createDocumentBody }),
  respondAsAccount(controller.createDocument),
);

medicalRouter.get(
  '/medical/eligible-readers',
  parseInput({ query: schemas.listEligibleReadersQuery }),
  respondAsAccount(controller.listEligibleReaders),
);

medicalRouter.get('/medical/:id', parseInput({ params: idParams }), respondAsAccount(controller.getDocument));

medicalRouter.patch(
  '/medical/:id',
  parseInput({ params: idParams, body: schemas.updateDocumentBody }),
  respondAsAccount(controller.updateDocument),
);

medicalRouter.delete(
  '/medical/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteDocument),
);

medicalRouter.get(
  '/medical/:id/openings',
  parseInput({ params: idParams, query: pageByTime }),
  respondAsAccount(controller.listOpenings),
);

medicalRouter.get(
  '/medical/:id/url',
  parseInput({ params: idParams }),
  respondAsAccount(controller.createDownloadUrl),
);

export const medicalDownloadsRouter = Router();

medicalDownloadsRouter.get(
  '/medical/:id/content/:access_token_id/:opening_id',
  verifySignedUrl,
  parseInput({ params: schemas.downloadParams, query: signedUrlQuery }),
  respondWithFile(controller.downloadDocument),
);

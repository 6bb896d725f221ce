import { ADMIN_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/audit.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { listAuditEntriesQuery } from '../validations/audit.schema.js';

export const auditRouter = Router();

auditRouter.get(
  '/audit-entries',
  allowRoles(ADMIN_ROLES),
  parseInput({ query: listAuditEntriesQuery }),
  respondAsAccount(controller.listAuditEntries),
);

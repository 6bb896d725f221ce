import { ADMIN_ROLES, STAFF_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/accounts.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import * as schemas from '../validations/accounts.schema.js';
import { idParams } from '../validations/common.schema.js';

export const accountsRouter = Router();

accountsRouter.get(
  '/accounts',
  allowRoles(ADMIN_ROLES),
  parseInput({ query: schemas.listAccountsQuery }),
  respondAsAccount(controller.listAccounts),
);

accountsRouter.post(
  '/accounts',
  allowRoles(ADMIN_ROLES),
  parseInput({ body: schemas.createAccountBody }),
  respondAsAccount(controller.createAccount),
);

accountsRouter.get(
  '/accounts/:id',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.getAccount),
);

accountsRouter.patch(
  '/accounts/:id',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams, body: schemas.updateAccountBody }),
  respondAsAccount(controller.updateAccount),
);

accountsRouter.post(
  '/accounts/:id/resend-activation',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.resendActivation),
);

accountsRouter.post(
  '/accounts/:id/suspend',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.suspendAccount),
);

accountsRouter.post(
  '/accounts/:id/reactivate',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.reactivateAccount),
);

accountsRouter.get(
  '/accounts/:id/assignments',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.countAssignments),
);

accountsRouter.post(
  '/accounts/:id/handover',
  allowRoles(ADMIN_ROLES),
  parseInput({ params: idParams, body: schemas.handoverBody }),
  respondAsAccount(controller.handOverAssignments),
);

accountsRouter.post(
  '/invitations',
  allowRoles(ADMIN_ROLES),
  parseInput({ body: schemas.sendInvitationsBody }),
  respondAsAccount(controller.sendInvitations),
);

accountsRouter.get(
  '/coaches',
  parseInput({ query: schemas.listStaffQuery }),
  respondAsAccount(controller.listCoaches),
);

accountsRouter.get(
  '/staff',
  allowRoles(STAFF_ROLES),
  parseInput({ query: schemas.listStaffQuery }),
  respondAsAccount(controller.listStaff),
);

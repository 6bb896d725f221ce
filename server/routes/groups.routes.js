import { COACHING_ROLES, STAFF_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/groups.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/groups.schema.js';

export const groupsRouter = Router();

groupsRouter.get(
  '/groups',
  parseInput({ query: schemas.listGroupsQuery }),
  respondAsAccount(controller.listGroups),
);

groupsRouter.post(
  '/groups',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.createGroupBody }),
  respondAsAccount(controller.createGroup),
);

groupsRouter.get('/groups/:id', parseInput({ params: idParams }), respondAsAccount(controller.getGroup));

groupsRouter.patch(
  '/groups/:id',
  allowRoles(STAFF_ROLES),
  parseInput({ params: idParams, body: schemas.renameGroupBody }),
  respondAsAccount(controller.renameGroup),
);

groupsRouter.delete(
  '/groups/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.closeGroup),
);

groupsRouter.post(
  '/groups/:id/members',
  allowRoles(STAFF_ROLES),
  parseInput({ params: idParams, body: schemas.addMemberBody }),
  respondAsAccount(controller.addMember),
);

groupsRouter.patch(
  '/groups/:id/members/:account_id',
  allowRoles(STAFF_ROLES),
  parseInput({ params: schemas.memberParams, body: schemas.updateMemberBody }),
  respondAsAccount(controller.updateMember),
);

groupsRouter.delete(
  '/groups/:id/members/:account_id',
  allowRoles(STAFF_ROLES),
  parseInput({ params: schemas.memberParams }),
  respondAsAccount(controller.removeMember),
);

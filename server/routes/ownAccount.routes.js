import { Router } from 'express';
import * as authController from '../controllers/auth.controller.js';
import * as controller from '../controllers/ownAccount.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount, respondAsOwner } from '../middlewares/respond.js';
import { confirmEmailBody, updateOwnAccountBody } from '../validations/accounts.schema.js';
import { changePasswordBody } from '../validations/auth.schema.js';
import { registerDeviceBody } from '../validations/devices.schema.js';

export const ownAccountRouter = Router();

ownAccountRouter.get('/me', respondAsAccount(controller.getOwnAccount));

ownAccountRouter.get('/me/access', respondAsAccount(controller.getOwnAccess));

ownAccountRouter.patch(
  '/me',
  parseInput({ body: updateOwnAccountBody }),
  respondAsAccount(controller.updateOwnAccount),
);

ownAccountRouter.post(
  '/me/email-confirmation',
  parseInput({ body: confirmEmailBody }),
  respondAsAccount(controller.confirmOwnEmail),
);

ownAccountRouter.post(
  '/me/password',
  parseInput({ body: changePasswordBody }),
  respondAsOwner(authController.changePassword),
);

ownAccountRouter.post('/auth/logout', respondAsOwner(authController.signOut));

ownAccountRouter.post(
  '/devices',
  parseInput({ body: registerDeviceBody }),
  respondAsOwner(controller.registerDevice),
);

ownAccountRouter.delete('/devices', respondAsOwner(controller.unregisterDevice));

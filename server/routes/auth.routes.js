import { Router } from 'express';
import * as controller from '../controllers/auth.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsOwner } from '../middlewares/respond.js';
import * as schemas from '../validations/auth.schema.js';

export const authRouter = Router();

authRouter.post('/auth/login', parseInput({ body: schemas.loginBody }), respondAsOwner(controller.signIn));

authRouter.post(
  '/auth/invitation',
  parseInput({ body: schemas.invitationBody }),
  respondAsOwner(controller.getInvitation),
);

authRouter.post(
  '/auth/activate',
  parseInput({ body: schemas.activateBody }),
  respondAsOwner(controller.activateAccount),
);

authRouter.post(
  '/auth/forgot-password',
  parseInput({ body: schemas.forgotPasswordBody }),
  respondAsOwner(controller.requestPasswordReset),
);

authRouter.post(
  '/auth/reset-password',
  parseInput({ body: schemas.resetPasswordBody }),
  respondAsOwner(controller.resetPassword),
);

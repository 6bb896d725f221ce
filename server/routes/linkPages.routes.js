import { Router } from 'express';
import * as controller from '../controllers/linkPages.controller.js';

export const linkPagesRouter = Router();

linkPagesRouter.get('/activate', controller.sendActivationPage);

linkPagesRouter.get('/reset-password', controller.sendPasswordResetPage);

import { Router } from 'express';
import * as controller from '../controllers/health.controller.js';
import { respondAsOwner } from '../middlewares/respond.js';

export const healthRouter = Router();

healthRouter.get('/health', respondAsOwner(controller.checkHealth));

import { Router } from 'express';
import * as controller from '../controllers/notifications.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams, pageByTime } from '../validations/common.schema.js';

export const notificationsRouter = Router();

notificationsRouter.get(
  '/notifications',
  parseInput({ query: pageByTime }),
  respondAsAccount(controller.listNotifications),
);

notificationsRouter.get('/notifications/unread-count', respondAsAccount(controller.countUnreadNotifications));

notificationsRouter.post('/notifications/read-all', respondAsAccount(controller.markAllNotificationsRead));

notificationsRouter.post(
  '/notifications/:id/read',
  parseInput({ params: idParams }),
  respondAsAccount(controller.markNotificationRead),
);

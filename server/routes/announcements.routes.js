import { COACHING_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/announcements.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import * as schemas from '../validations/announcements.schema.js';
import { idParams, pageByTime } from '../validations/common.schema.js';

export const announcementsRouter = Router();

announcementsRouter.get(
  '/announcements',
  parseInput({ query: pageByTime }),
  respondAsAccount(controller.listReceivedAnnouncements),
);

announcementsRouter.get(
  '/announcements/sent',
  allowRoles(COACHING_ROLES),
  parseInput({ query: pageByTime }),
  respondAsAccount(controller.listSentAnnouncements),
);

announcementsRouter.post(
  '/announcements/preview',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.audienceBody }),
  respondAsAccount(controller.previewAudience),
);

announcementsRouter.post(
  '/announcements',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.createAnnouncementBody }),
  respondAsAccount(controller.createAnnouncement),
);

announcementsRouter.post(
  '/announcements/cancellations',
  allowRoles(COACHING_ROLES),
  parseInput({ body: schemas.cancellationBody }),
  respondAsAccount(controller.announceCancellation),
);

announcementsRouter.get(
  '/announcements/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.getAnnouncement),
);

announcementsRouter.patch(
  '/announcements/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, body: schemas.updateAnnouncementBody }),
  respondAsAccount(controller.updateAnnouncement),
);

announcementsRouter.delete(
  '/announcements/:id',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams }),
  respondAsAccount(controller.deleteAnnouncement),
);

announcementsRouter.post(
  '/announcements/:id/read',
  parseInput({ params: idParams, body: schemas.markReadBody }),
  respondAsAccount(controller.markAnnouncementRead),
);

announcementsRouter.get(
  '/announcements/:id/recipients',
  allowRoles(COACHING_ROLES),
  parseInput({ params: idParams, query: schemas.listRecipientsQuery }),
  respondAsAccount(controller.listRecipients),
);

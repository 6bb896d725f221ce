import { Router } from 'express';
import * as controller from '../controllers/calendars.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount, respondWithCalendar } from '../middlewares/respond.js';
import * as schemas from '../validations/calendars.schema.js';

// No route checks a role: an account of any role can be a guardian.
export const calendarsRouter = Router();

calendarsRouter.get('/me/calendars', respondAsAccount(controller.listSubscriptions));

calendarsRouter.post(
  '/me/calendars',
  parseInput({ body: schemas.audienceInput }),
  respondAsAccount(controller.createSubscription),
);

calendarsRouter.delete(
  '/me/calendars/:audience',
  parseInput({ params: schemas.audienceInput }),
  respondAsAccount(controller.deleteSubscription),
);

export const calendarFeedRouter = Router();

calendarFeedRouter.get(
  '/calendar.ics',
  parseInput({ query: schemas.feedQuery }),
  respondWithCalendar(controller.getFeed),
);

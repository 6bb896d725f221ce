import { listCalendarAudiences } from '@tamis/domain';
import dayjs from 'dayjs';
import { writeCalendar, writeRevokedCalendar } from '../calendar/writeCalendar.js';
import { runAsAccount } from '../database/context.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as calendarEventsRepo from '../repos/calendarEvents.repo.js';
import * as calendarSubscriptionsRepo from '../repos/calendarSubscriptions.repo.js';
import { HttpError } from '../utils/errors.js';
import { generateToken, hashToken } from '../utils/tokens.js';

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 365;

/** Creates or replaces a subscription. Only this result has its `url`, since the token is stored hashed. */
export async function createSubscription(context, audience) {
  const account = await accountsRepo.getAccount(context, context.account.id);
  if (!listCalendarAudiences(account).includes(audience)) {
    throw new HttpError(403, 'FORBIDDEN', `Account ${account.id} has no calendar for audience ${audience}`);
  }
  const token = generateToken();
  const subscription = await calendarSubscriptionsRepo.saveSubscription(context, {
    audience,
    token_hash: hashToken(token),
  });
  // The token goes in the query string, which logs leave out.
  const query = new URLSearchParams({ token, locale: account.locale });
  return { ...subscription, url: `${context.baseUrl ?? context.config.PUBLIC_URL}/calendar.ics?${query}` };
}

/** Returns the iCalendar text of `token`. `locale` applies only when no account holds the token. */
export async function createFeed(ownerContext, { token, locale }) {
  const { now } = ownerContext;
  const subscription = await calendarSubscriptionsRepo.markSubscriptionFetched(
    ownerContext,
    hashToken(token),
  );
  if (!subscription) {
    // After an error status, a client would keep the child's schedule and show it as current.
    return writeRevokedCalendar({ locale, now });
  }
  const { account, audience } = subscription;
  const period = {
    from: dayjs(now).subtract(PAST_DAY_COUNT, 'day').toDate(),
    to: dayjs(now).add(FUTURE_DAY_COUNT, 'day').toDate(),
  };
  const records = await runAsAccount(ownerContext, account, async (context) => ({
    sessions: await calendarEventsRepo.listSessions(context, audience, period),
    tournaments: await calendarEventsRepo.listTournaments(context, audience, period),
  }));
  return writeCalendar({ ...records, audience, locale: account.locale, now });
}

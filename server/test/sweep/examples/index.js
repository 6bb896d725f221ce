import { ACCOUNT_EXAMPLES } from './accounts.js';
import { FILE_EXAMPLES } from './files.js';
import { MEDIA_EXAMPLES } from './media.js';
import { MESSAGE_EXAMPLES } from './messages.js';
import { PLAYER_EXAMPLES } from './players.js';
import { PROGRESS_EXAMPLES } from './progress.js';
import { REVIEW_EXAMPLES } from './reviews.js';
import { SESSION_EXAMPLES } from './sessions.js';
import { TOURNAMENT_EXAMPLES } from './tournaments.js';

/**
 * For each route, a function that takes the party of fixture.js and returns a valid request. It runs several
 * times, so it creates any record that its request deletes or uses up. A request has:
 *
 * - `caller`: an account of the least privileged role that may send it; none for a public route
 * - `params`, `query`, `headers`, and `body` or `rawBody`
 * - `refusedRoles`: the roles that may not send it, if they are not those below the caller's
 * - `refusalStatus`: the status of a public route for a wrong signature, link or credential
 * - `sanitizedFields`: the body fields whose control characters are replaced instead of refused
 */
export const EXAMPLES = {
  ...ACCOUNT_EXAMPLES,
  ...FILE_EXAMPLES,
  ...MEDIA_EXAMPLES,
  ...MESSAGE_EXAMPLES,
  ...PLAYER_EXAMPLES,
  ...PROGRESS_EXAMPLES,
  ...REVIEW_EXAMPLES,
  ...SESSION_EXAMPLES,
  ...TOURNAMENT_EXAMPLES,
};

export function createExample(route, party) {
  if (!EXAMPLES[route.name]) {
    throw new Error(`${route.name} has no example; add one in server/test/sweep/examples`);
  }
  return EXAMPLES[route.name](party, route);
}

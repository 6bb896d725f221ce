import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from '../utils/errors.js';
import { hashToken } from '../utils/tokens.js';

const MINUTE_S = 60;
const QUARTER_HOUR_S = 15 * 60;
const HOUR_S = 60 * 60;

// The limits per client address are wide, because a clubhouse's families share one address.
export function createRateLimiters(database) {
  function createLimiter(keyPrefix, points, duration) {
    return new RateLimiterPostgres({
      storeClient: database.owner,
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    });
  }

  return {
    // A short window, because the app's offline queue waits behind a message that gets 429.
    messagesByAccount: createLimiter('message_account', 60, MINUTE_S),
    passwordFailuresByAddress: createLimiter('password_address', 500, QUARTER_HOUR_S),
    passwordFailuresByEmailAndAddress: createLimiter('password_email_address', 10, QUARTER_HOUR_S),
    passwordFailuresByEmail: createLimiter('password_email', 50, HOUR_S),
    resetRequestsByAddress: createLimiter('reset_address', 200, HOUR_S),
    resetRequestsByEmail: createLimiter('reset_email', 3, HOUR_S),
  };
}

// Hashed, so that the table holds no e-mail or client address; part by part, so that erase_account finds an e-mail.
function createKey(keyParts) {
  return keyParts.map(hashToken).join(':');
}

async function consumeQuotas(quotas) {
  try {
    for (const { limiter, keyParts } of quotas) {
      await limiter.consume(createKey(keyParts));
    }
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterS = Math.ceil(rejection.msBeforeNext / 1000);
    throw new HttpError(429, 'RATE_LIMITED', `Too many attempts; retry in ${retryAfterS} s`, {
      retry_after_s: retryAfterS,
    });
  }
}

function listPasswordQuotas({ rateLimiters, clientAddress }, email) {
  return [
    { limiter: rateLimiters.passwordFailuresByEmailAndAddress, keyParts: [email, clientAddress] },
    { limiter: rateLimiters.passwordFailuresByAddress, keyParts: [clientAddress] },
    { limiter: rateLimiters.passwordFailuresByEmail, keyParts: [email] },
  ];
}

/** Counts an attempt before its password is checked, so that parallel guesses count too. */
export async function countPasswordAttempt(context, email) {
  await consumeQuotas(listPasswordQuotas(context, email));
}

/** Reverts `countPasswordAttempt` for an attempt whose password was correct. */
export async function revertPasswordAttempt(context, email) {
  await Promise.all(
    listPasswordQuotas(context, email).map(({ limiter, keyParts }) => limiter.reward(createKey(keyParts))),
  );
}

/** Counts a wrong password for `email`, and for no client address. */
export async function countPasswordFailure({ rateLimiters }, email) {
  await rateLimiters.passwordFailuresByEmail.penalty(createKey([email]));
}

export async function countResetRequest({ rateLimiters, clientAddress }, email) {
  await consumeQuotas([
    { limiter: rateLimiters.resetRequestsByEmail, keyParts: [email] },
    { limiter: rateLimiters.resetRequestsByAddress, keyParts: [clientAddress] },
  ]);
}

export async function countSentMessage({ rateLimiters, account }) {
  await consumeQuotas([{ limiter: rateLimiters.messagesByAccount, keyParts: [account.id] }]);
}

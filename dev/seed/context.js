import { setTransactionAccount } from '@tamis/server/database/context.js';

/** Returns a context in which the services act for `account`, until the next call. */
export async function switchAccount(context, account) {
  await setTransactionAccount(context, account);
  return { ...context, account };
}

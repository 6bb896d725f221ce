/** Sends a socket event to the accounts once the transaction commits. `payload` holds ids only. */
export function publishEvent(context, accountIds, eventName, payload = {}) {
  context.afterCommit(() => context.realtime.emitToAccounts(accountIds, eventName, payload));
}

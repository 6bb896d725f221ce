/** A `PushSender` that records its messages and treats every account as reachable. */
export function createFakePushSender({ onSend } = {}) {
  const sentPushes = [];

  async function send(accountId, message) {
    const push = { accountId, ...message };
    sentPushes.push(push);
    await onSend?.(push);
    return true;
  }

  function listPushesTo(account) {
    return sentPushes.filter((push) => push.accountId === account.id);
  }

  function clearPushes() {
    sentPushes.length = 0;
  }

  return { send, listPushesTo, clearPushes };
}

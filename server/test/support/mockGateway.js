import { once } from 'node:events';
import express from 'express';

/**
 * Starts a gateway on loopback that answers as Gorush does with `core.sync: true`.
 * `tokenErrors` maps a device token to its APNs or FCM error, and `onRequest` can delay a delivery.
 */
export async function startMockGateway() {
  const deliveredNotifications = [];
  const state = { isDown: false, disabledPlatform: null, tokenErrors: new Map(), onRequest: null };

  async function handlePush(request, response) {
    if (state.isDown) {
      request.socket.destroy();
      return;
    }
    await state.onRequest?.();
    // Gorush cancels the pushes of a client that has disconnected.
    if (request.socket.destroyed) {
      return;
    }
    const notifications = request.body.notifications.filter(
      ({ platform }) => platform !== state.disabledPlatform,
    );
    const logs = [];
    for (const notification of notifications) {
      const [token] = notification.tokens;
      if (state.tokenErrors.has(token)) {
        logs.push({ type: 'failed-push', token, error: state.tokenErrors.get(token) });
      } else {
        deliveredNotifications.push(notification);
      }
    }
    // Gorush counts each token, and each topic too.
    const counts = notifications.length + notifications.filter(({ topic }) => topic).length;
    response.json({ success: 'ok', counts, logs });
  }

  const httpServer = express().post('/api/push', express.json(), handlePush).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    listPushesTo: (token) => deliveredNotifications.filter(({ tokens }) => tokens.includes(token)),
    stop: () => once(httpServer.close(), 'close'),
  });
}

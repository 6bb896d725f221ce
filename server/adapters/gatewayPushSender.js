import http from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { createOwnerContext } from '../database/context.js';
import * as devicesRepo from '../repos/devices.repo.js';

const GATEWAY_TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
// What APNs and FCM answer for a token that will never work again.
const DEAD_TOKEN_ERROR_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|entity was not found|not a valid FCM registration/i;

// expo-notifications reads custom data from `body`. On Android it builds the notification from `data`.
// With `collapse_id` and `tag`, a push that is sent again after a crash replaces its first copy.
function createGorushNotification(device, { title, body, data }, iosBundleId) {
  const target = { tokens: [device.token], platform: GORUSH_PLATFORMS[device.platform], priority: 'high' };
  const text = { title, message: body };
  const id = data.notification_id;
  if (device.platform === 'ios') {
    return {
      ...target,
      ...text,
      topic: iosBundleId,
      collapse_id: id,
      sound: 'default',
      data: { body: data },
    };
  }
  return { ...target, data: { ...text, body: JSON.stringify(data), channelId: 'default', tag: id } };
}

async function postToGateway(gatewayUrl, notification) {
  const client = gatewayUrl.startsWith('https:') ? https : http;
  const request = client.request(`${gatewayUrl}/api/push`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  const response = await new Promise((resolve, reject) => {
    request.on('response', resolve).on('error', reject);
    request.end(JSON.stringify({ notifications: [notification] }));
  });
  if (response.statusCode !== 200) {
    response.resume();
    throw new Error(`The push gateway answered with status ${response.statusCode}`);
  }
  return json(response);
}

/**
 * The production `PushSender`, for a gateway with Gorush's API. `send` resolves to whether a device was
 * reached, and rejects when the failure may be temporary, so that the job is retried.
 */
export function createGatewayPushSender({ config, database }) {
  // One request per device, because `counts` adds topics to tokens and so cannot tell devices apart.
  async function sendToDevice(context, device, message) {
    const notification = createGorushNotification(device, message, config.IOS_BUNDLE_ID);
    const { counts, logs } = await postToGateway(config.PUSH_GATEWAY_URL, notification);
    const failure = logs?.find((log) => log.type === 'failed-push');
    if (!failure) {
      // The gateway neither counts nor logs a device whose platform is disabled.
      return counts !== 0;
    }
    if (!DEAD_TOKEN_ERROR_PATTERN.test(failure.error)) {
      // The gateway's error text is left out because it can contain the device token.
      throw new Error(`The push gateway failed for a device of platform ${device.platform}`);
    }
    await devicesRepo.deleteDevices(context, [device.token]);
    return false;
  }

  async function send(accountId, message) {
    const context = createOwnerContext({ database });
    const devices = config.PUSH_GATEWAY_URL ? await devicesRepo.listDevices(context, accountId) : [];
    const results = await Promise.allSettled(devices.map((device) => sendToDevice(context, device, message)));
    const isDelivered = results.some((result) => result.value);
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection && !isDelivered) {
      throw rejection.reason;
    }
    return isDelivered;
  }

  return { send };
}

import axios from 'axios';
import { createOwnerContext } from '../database/context.js';
import * as devicesRepo from '../repos/devices.repo.js';

const GATEWAY_TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
// What APNs and FCM answer for a token that will never work again.
const DEAD_TOKEN_ERROR_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|entity was not found|not a valid FCM registration/i;

// expo-notifications reads custom data from `body`. On Android it builds the notification from `data`.
function createGorushNotification(device, { title, body, data }, iosBundleId) {
  const target = { tokens: [device.token], platform: GORUSH_PLATFORMS[device.platform], priority: 'high' };
  if (device.platform === 'ios') {
    return { ...target, topic: iosBundleId, title, message: body, sound: 'default', data: { body: data } };
  }
  return { ...target, data: { title, message: body, body: JSON.stringify(data), channelId: 'default' } };
}

/**
 * The production `PushSender`, for a gateway with Gorush's API. `send` resolves to whether a device was
 * reached, and rejects when the failure may be temporary, so that the job is retried.
 */
export function createGatewayPushSender({ config, database }) {
  async function postToGateway(devices, message) {
    const notifications = devices.map((device) =>
      createGorushNotification(device, message, config.IOS_BUNDLE_ID),
    );
    const response = await axios.post(
      `${config.PUSH_GATEWAY_URL}/api/push`,
      { notifications },
      { timeout: GATEWAY_TIMEOUT_MS },
    );
    return response.data;
  }

  async function send(accountId, message) {
    const context = createOwnerContext({ database });
    const devices = config.PUSH_GATEWAY_URL ? await devicesRepo.listDevices(context, accountId) : [];
    if (devices.length === 0) {
      return false;
    }
    // `counts` leaves out the devices of a platform that is disabled in the gateway, which logs nothing.
    const { counts: attemptedCount = devices.length, logs = [] } = await postToGateway(devices, message);
    const failures = logs.filter((log) => log.type === 'failed-push');
    const deadTokens = failures
      .filter((log) => DEAD_TOKEN_ERROR_PATTERN.test(log.error))
      .map((log) => log.token);
    if (deadTokens.length > 0) {
      await devicesRepo.deleteDevices(context, deadTokens);
    }

    const isDelivered = failures.length < attemptedCount;
    // The gateway's error text is left out because it can contain the device token.
    if (!isDelivered && deadTokens.length < failures.length) {
      throw new Error(`The push gateway failed for all ${devices.length} devices of account ${accountId}`);
    }
    return isDelivered;
  }

  return { send };
}

import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { createGatewayPushSender } from '../../adapters/gatewayPushSender.js';
import { createSmtpMailer } from '../../adapters/smtpMailer.js';
import { retryFailedJobs } from './jobQueue.js';
import { startMockGateway } from './mockGateway.js';
import { setUpSilentServer } from './server.js';
import { startSmtpServer } from './smtpServer.js';

/** Returns the production adapters for the SMTP_URL and the PUSH_GATEWAY_URL of `config`. */
export function createDeliveryAdapters({ config, logger, database }) {
  return {
    mailer: createSmtpMailer(config, logger),
    pushSender: createGatewayPushSender({ config, database }),
  };
}

/** Ends the faults that a test gave the SMTP server and the gateway, and empties the job queue. */
export async function resetDelivery(server) {
  Object.assign(server.mailer, { isDown: false, onMail: null });
  server.mailer.rejectionCodes.clear();
  Object.assign(server.gateway, { isDown: false, disabledPlatform: null, onRequest: null });
  server.gateway.tokenErrors.clear();
  await retryFailedJobs(server);
}

/**
 * Gives the calling file a server whose production adapters send to an SMTP server (`mailer`) and a push
 * `gateway`. `smtpOptions` is the query of SMTP_URL.
 */
export function setUpDeliveryServer(smtpOptions) {
  const server = setUpSilentServer();
  beforeAll(async () => {
    const [smtpServer, gateway] = await Promise.all([startSmtpServer(), startMockGateway()]);
    const config = {
      ...server.config,
      SMTP_URL: `${smtpServer.url}?${new URLSearchParams(smtpOptions)}`,
      PUSH_GATEWAY_URL: gateway.url,
    };
    const adapters = createDeliveryAdapters({ ...server, config });
    vi.spyOn(server.mailer, 'send').mockImplementation(adapters.mailer.send);
    vi.spyOn(server.pushSender, 'send').mockImplementation(adapters.pushSender.send);
    // Tests read the mails that the SMTP server has received.
    Object.assign(server, { mailer: smtpServer, gateway });
  });
  afterEach(() => resetDelivery(server));
  afterAll(() => Promise.all([server.mailer.stop(), server.gateway.stop()]));
  return server;
}

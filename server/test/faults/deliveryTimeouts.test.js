import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { generateEmail, postAccount } from '../support/accounts.js';
import { createDeliveryFixture } from '../support/deliveryFixture.js';
import { setUpDeliveryServer } from '../support/deliveryServer.js';
import { createBlockingHandler, createFaultFixture, DELIVERED_ONCE } from '../support/faults.js';
import { retryFailedJobs } from '../support/jobQueue.js';

const server = setUpDeliveryServer({ socketTimeout: 1000 });

describe('a mail that the SMTP server stores without acknowledging it', () => {
  /** Lets the mail that `action` causes time out, and returns the headers of that mail and of its retry. */
  async function listRepeatedHeaders(email, action) {
    const blockingHandler = createBlockingHandler();
    server.mailer.onMail = vi.fn().mockImplementationOnce(blockingHandler);
    await action();
    await retryFailedJobs(server);
    blockingHandler.resume();
    await expect.poll(() => server.mailer.listMailsTo(email).length).toBeGreaterThan(1);
    return server.mailer.listMailsTo(email).map(({ messageId, date }) => ({ messageId, date }));
  }

  it('keeps the Message-ID and Date of a notification', async () => {
    const { family, markPlayer } = await createDeliveryFixture(server);

    const headers = await listRepeatedHeaders(family.email, () => markPlayer('absent'));

    expect(headers.at(0)).toEqual(headers.at(-1));
  });

  it('keeps the Message-ID and Date of an address change', async () => {
    const { admin, family } = await createClubFixture(server);

    const headers = await listRepeatedHeaders(family.email, () =>
      getData(admin.client.patch(`/accounts/${family.id}`, { email: generateEmail() })),
    );

    expect(headers.at(0)).toEqual(headers.at(-1));
  });

  it('gets a new Message-ID with a new activation link', async () => {
    const { admin } = await createClubFixture(server);
    const email = generateEmail();

    const headers = await listRepeatedHeaders(email, () => getData(postAccount(admin, { email })));

    expect(headers.at(0).messageId).not.toBe(headers.at(-1).messageId);
  });
});

describe('a push that the gateway never answers', () => {
  it('is delivered once after its timeout of 10 s', async () => {
    const { sendAbsence, getOutcome } = await createFaultFixture(server);
    const timeoutController = new AbortController();
    const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
    onTestFinished(() => timeoutSpy.mockRestore());
    server.gateway.onRequest = vi.fn().mockImplementationOnce(createBlockingHandler());
    await sendAbsence();
    await expect.poll(() => server.gateway.onRequest).toHaveBeenCalled();

    timeoutController.abort();

    expect(await getOutcome()).toEqual(DELIVERED_ONCE);
    expect(timeoutSpy).toHaveBeenCalledWith(10_000);
  });
});

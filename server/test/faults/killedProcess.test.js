import { createApiClient } from '@tamis/dev/testing/apiClient.js';
import { uploadImage } from '@tamis/dev/testing/fileFixtures.js';
import { listPosts, postMediaPost } from '@tamis/dev/testing/postFixtures.js';
import { describe, expect, it } from 'vitest';
import {
  createBlockingHandler,
  createFaultFixture,
  DELIVERED_ONCE,
  interruptRequest,
  simulateMissedHeartbeats,
} from '../support/faults.js';
import { startSecondServer, startServerForTest } from '../support/productionServer.js';

describe('SIGKILL', () => {
  it('during a sync leaves nothing, so the replay is stored and notified once', async () => {
    const server = await startServerForTest();
    const { sendAbsence, getOutcome } = await createFaultFixture(server);

    const lostResponse = await interruptRequest(server, sendAbsence, server.kill);
    await sendAbsence(await startSecondServer(server));

    expect(lostResponse).toBeNull();
    expect(await getOutcome()).toEqual(DELIVERED_ONCE);
  });

  it('while an upload is posted keeps its file, so the replay is stored and notified once', async () => {
    const server = await startServerForTest();
    const { coach, player, getOutcome } = await createFaultFixture(server);
    const file_key = await uploadImage(coach);

    await interruptRequest(
      server,
      () => postMediaPost(coach, player, { file_key }).catch(() => null),
      server.kill,
    );
    const { url } = await startSecondServer(server);
    const reconnectedCoach = { client: createApiClient(url, coach.token) };
    await postMediaPost(reconnectedCoach, player, { file_key });

    expect(await listPosts(reconnectedCoach, player)).toHaveLength(1);
    expect(await getOutcome()).toMatchObject({ pushTitles: ['New photo of Léa'] });
  });

  it('during a push leaves a job that the next process runs after a minute', async () => {
    const server = await startServerForTest();
    const { sendAbsence, getOutcome } = await createFaultFixture(server);
    server.gateway.onRequest = createBlockingHandler();
    await sendAbsence();
    await expect.poll(() => server.gateway.onRequest).toHaveBeenCalled();

    await server.kill();
    server.gateway.onRequest = null;
    await startSecondServer(server);
    await simulateMissedHeartbeats(server);

    expect(await getOutcome()).toEqual(DELIVERED_ONCE);
  });
});

import { createThreadFixture, postMessage, sendText } from '@tamis/dev/testing/messageFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('after an account has sent 60 messages in a minute', () => {
  let club;
  let lastMessage;

  beforeAll(async () => {
    club = await createThreadFixture(server);
    for (let index = 0; index < 60; index += 1) {
      lastMessage = await sendText(club.family, club.thread);
    }
  });

  it('refuses its next message', async () => {
    const response = await postMessage(club.family, club.thread);

    expect(response).toMatchObject({ status: 429, body: { code: 'RATE_LIMITED' } });
  });

  it('still answers the retry of a stored message', async () => {
    const response = await postMessage(club.family, club.thread, { id: lastMessage.id, body: 'Hello' });

    expect(response.status).toBe(201);
  });

  it('accepts the other participant’s message', async () => {
    expect((await postMessage(club.coach, club.thread)).status).toBe(201);
  });
});

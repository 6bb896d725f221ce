import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { trackConnections } from '../../httpConnections.js';

// Longer than a test may take.
const LONG_TIMEOUT_MS = 600_000;

/** Returns a server that answers no request by itself, a connected `client`, and `closeServer(timeoutMs)`. */
async function createConnectedServer() {
  const httpServer = createServer({ keepAliveTimeout: LONG_TIMEOUT_MS });
  const drainConnections = trackConnections(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const client = connect(httpServer.address().port, '127.0.0.1');
  await once(httpServer, 'connection');

  function closeServer(timeoutMs) {
    drainConnections(timeoutMs);
    httpServer.close();
  }

  return { httpServer, client, closeServer };
}

describe('a closing server', () => {
  it('closes a connection that has sent nothing', async () => {
    const { client, closeServer } = await createConnectedServer();

    closeServer(LONG_TIMEOUT_MS);

    expect(await readText(client)).toBe('');
  });

  it('closes a keep-alive connection after answering its request in progress', async () => {
    const { httpServer, client, closeServer } = await createConnectedServer();
    client.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');
    const [, response] = await once(httpServer, 'request');

    closeServer(LONG_TIMEOUT_MS);
    await setTimeout(200);
    response.end();

    expect(await readText(client)).toContain('200 OK');
  });

  it.each([
    ['request', 'Content-Length: 10'],
    ['upgrade', 'Connection: Upgrade\r\nUpgrade: websocket'],
  ])('closes a stalled %s at the timeout', async (eventName, headers) => {
    const { httpServer, client, closeServer } = await createConnectedServer();
    client.write(`GET / HTTP/1.1\r\nHost: localhost\r\n${headers}\r\n\r\n`);
    await once(httpServer, eventName);

    closeServer(100);

    expect(await readText(client)).toBe('');
  });
});

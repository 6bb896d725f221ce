import { once } from 'node:events';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

const END_EVENT_NAME = 'test.end';

async function openSocket(server, account) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: account.token },
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  await once(socket, 'connect');
  return socket;
}

/** Runs `action`, and returns the payloads of `eventName` that each of `accountsByName` receives. */
export async function collectEvents(server, eventName, accountsByName, action) {
  // The adapter emits an event only after its NOTIFY, so one from the test's set-up could reach the sockets
  // opened below. This query queues behind those NOTIFYs, on the test pool's only connection that does not LISTEN.
  await server.database.listenerPool.query('SELECT 1');
  const payloadsByName = {};
  const endEvents = [];
  for (const [name, account] of Object.entries(accountsByName)) {
    const socket = await openSocket(server, account);
    payloadsByName[name] = [];
    socket.on(eventName, (payload) => payloadsByName[name].push(payload));
    endEvents.push(once(socket, END_EVENT_NAME));
  }
  await action();
  // The round trip of one more event gives an unexpected event the time to arrive. It can overtake an
  // expected one in the adapter's connection pool, so poll the result.
  server.realtime.emitToAccounts(
    Object.values(accountsByName).map((account) => account.id),
    END_EVENT_NAME,
    {},
  );
  await Promise.all(endEvents);
  return payloadsByName;
}

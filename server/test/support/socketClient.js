import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects for the current test and records the `events` received. Rejects if the server refuses. */
export async function connectSocket(server, token) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  const connection = { events: [], disconnectReason: null };
  socket.onAny((name, payload) => connection.events.push({ name, payload }));
  socket.on('disconnect', (reason) => (connection.disconnectReason = reason));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return connection;
}

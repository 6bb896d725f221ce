import { EventEmitter, once } from 'node:events';
import { startLoop } from '../utils/loops.js';

const RECONNECTION_DELAY_MS = 500;

/**
 * Returns the pool for socket.io's PostgreSQL adapter, whose LISTEN client reconnects by itself and then calls
 * `onReconnect`. The adapter's own reconnection leaks pool connections: it never releases the lost one, and
 * opens two if the loss interrupts its LISTEN.
 */
export function createAdapterPool(pool, { onReconnect, onError }) {
  const client = new EventEmitter();
  let attemptCount = 0;
  let stopLoop;

  async function listenUntilLost(listenStatement, signal) {
    attemptCount += 1;
    const connection = await pool.connect();
    try {
      connection.on('notification', (notification) => client.emit('notification', notification));
      await connection.query(listenStatement);
      if (attemptCount > 1) {
        onReconnect();
      }
      // `once` rejects when `signal` aborts, and on a connection error, which the pool logs.
      await Promise.allSettled([once(connection, 'end', { signal })]);
    } finally {
      connection.release(true);
    }
  }

  // The adapter's only query on this client is the LISTEN of the default namespace.
  client.query = async (listenStatement) => {
    stopLoop = startLoop((signal) => listenUntilLost(listenStatement, signal), {
      delayMs: RECONNECTION_DELAY_MS,
      onError,
    });
  };
  client.release = () => client.removeAllListeners();

  return {
    connect: async () => client,
    query: (text, values) => pool.query(text, values),
    stopListening: () => stopLoop(),
  };
}

import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createOwnerContext } from '../database/context.js';
import { authenticateAccessToken } from '../services/accessTokens.service.js';
import { HttpError } from '../utils/errors.js';

// Clients send only their handshake.
const MAX_INCOMING_MESSAGE_BYTES = 4096;

/** Calls `onReconnect` each time the adapter listens again after losing its connection. */
function createAdapterPool(pool, onReconnect) {
  let listenPromise;

  // The adapter replaces a lost LISTEN connection without releasing it, so each PostgreSQL restart would
  // take a connection from the pool for good.
  async function connectClient() {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    return client;
  }

  async function observeListen(clientPromise, isReconnection) {
    // The client emits `drain` after its first query, which is the adapter's LISTEN.
    await once(await clientPromise, 'drain');
    if (isReconnection) {
      onReconnect();
    }
  }

  return {
    query: (text, values) => pool.query(text, values),

    connect() {
      const clientPromise = connectClient();
      listenPromise = Promise.allSettled([observeListen(clientPromise, listenPromise !== undefined)]);
      return clientPromise;
    },

    /** Resolves after the adapter has handled the success or failure of its latest LISTEN. */
    async waitForListen() {
      await listenPromise;
      await setImmediate();
    },
  };
}

export function createRealtime({ database, logger }) {
  const adapterPool = createAdapterPool(database.listenerPool, closeTransports);
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.error({ err: error }, 'Socket adapter failed'),
    }),
  });

  // Events and revocations that other processes published meanwhile are lost. A client whose transport
  // closes reconnects, which checks its token again, and then refetches everything.
  function closeTransports() {
    for (const socket of io.of('/').sockets.values()) {
      socket.conn.close();
    }
  }

  io.use(async (socket, next) => {
    try {
      const context = createOwnerContext({ database });
      socket.data.account = await authenticateAccessToken(context, socket.handshake.auth.token);
      next();
    } catch (error) {
      const code = error instanceof HttpError ? error.code : 'SERVICE_UNAVAILABLE';
      next(Object.assign(new Error('Connection refused'), { data: { code } }));
    }
  });

  io.on('connection', (socket) => {
    const { id, access_token_id } = socket.data.account;
    socket.join([`account:${id}`, `token:${access_token_id}`]);
  });

  // socket.io reads an empty list of rooms as "every socket", hence the length checks.
  return {
    attach: (httpServer) => io.attach(httpServer),

    emitToAccounts(accountIds, eventName, payload) {
      if (accountIds.length > 0) {
        io.to(accountIds.map((id) => `account:${id}`)).emit(eventName, payload);
      }
    },

    disconnectTokens(accessTokenIds) {
      if (accessTokenIds.length > 0) {
        io.in(accessTokenIds.map((id) => `token:${id}`)).disconnectSockets(true);
      }
    },

    /** Closes the sockets and the attached HTTP server, and waits for the requests in progress. */
    async close() {
      // Closed before its LISTEN completes, the adapter keeps the connection, and ending the pool never resolves.
      await adapterPool.waitForListen();
      await io.close();
    },
  };
}

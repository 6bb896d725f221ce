import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createOwnerContext } from '../database/context.js';
import { authenticateAccessToken } from '../services/accessTokens.service.js';
import { HttpError } from '../utils/errors.js';
import { createAdapterPool } from './adapterPool.js';

// Clients send only their handshake.
const MAX_INCOMING_MESSAGE_BYTES = 4096;

export function createRealtime({ database, logger }) {
  const onError = (error) => logger.error({ err: error }, 'Socket adapter failed');
  const adapterPool = createAdapterPool(database.listenerPool, { onReconnect: closeTransports, onError });
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, { errorHandler: onError }),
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
      await io.close();
      await adapterPool.stopListening();
    },
  };
}

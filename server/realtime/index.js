import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createOwnerContext } from '../database/context.js';
import { authenticateAccessToken } from '../services/accessTokens.service.js';
import { HttpError } from '../utils/errors.js';

// Clients send only their handshake.
const MAX_INCOMING_MESSAGE_BYTES = 4096;

// The adapter replaces a lost LISTEN connection without releasing it, so each PostgreSQL restart would
// take a connection from the pool for good.
function createAdapterPool(pool) {
  return {
    query: (text, values) => pool.query(text, values),
    async connect() {
      const client = await pool.connect();
      client.once('end', () => client.release(true));
      return client;
    },
  };
}

export function createRealtime({ database, logger }) {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_MESSAGE_BYTES,
    adapter: createAdapter(createAdapterPool(database.listenerPool), {
      errorHandler: (error) => logger.error({ err: error }, 'Socket adapter failed'),
    }),
  });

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
    close: () => io.close(),
  };
}

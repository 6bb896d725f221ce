import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { connectDatabase } from '../../database/connection.js';

const DEFAULT_POSTGRES_PORT = 5432;
const READY_FOR_QUERY_HEADER = 'Z\0\0\0\x05';
// An ErrorResponse of 31 bytes, with the code that pg_terminate_backend causes.
const TERMINATION_MESSAGE = 'E\0\0\0\x1fSFATAL\0C57P01\0Mterminated\0\0';

/** Ways to lose a connection, for `interruptQuery`. */
export const CONNECTION_FAULTS = {
  closed: ({ clientSocket }) => clientSocket.end(),
  reset: ({ clientSocket }) => clientSocket.resetAndDestroy(),
  terminated: ({ clientSocket }) => clientSocket.end(TERMINATION_MESSAGE),
  closedBeforeResponse(connection, query) {
    connection.onResponse = () => connection.clientSocket.end();
    connection.serverSocket.write(query);
  },
  terminatedAfterResponse(connection, query) {
    connection.onResponse = (response) =>
      connection.clientSocket.end(Buffer.concat([response, Buffer.from(TERMINATION_MESSAGE)]));
    connection.serverSocket.write(query);
  },
};

/** Runs a loopback proxy to `databaseUrl` for the current test, to lose a connection at an exact query. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || DEFAULT_POSTGRES_PORT, noDelay: true };
  const clientSockets = new Set();
  let interruption = null;
  let isDown = false;

  function forwardQuery(connection, query) {
    if (!interruption || !query.includes(interruption.text)) {
      connection.serverSocket.write(query);
      return;
    }
    interruption.injectFault(connection, query);
    connection.clientSocket.once('close', interruption.resolve);
    interruption = null;
  }

  function forwardResponse({ clientSocket, onResponse }, response) {
    if (onResponse && response.includes(READY_FOR_QUERY_HEADER)) {
      onResponse(response);
    } else {
      clientSocket.write(response);
    }
  }

  function acceptConnection(clientSocket) {
    if (isDown) {
      clientSocket.destroy();
      return;
    }
    const serverSocket = connect(target);
    const connection = { clientSocket, serverSocket, onResponse: null };
    clientSockets.add(clientSocket);
    clientSocket.on('data', (query) => forwardQuery(connection, query));
    serverSocket.on('data', (response) => forwardResponse(connection, response));
    clientSocket.on('error', () => serverSocket.destroy()).on('close', () => serverSocket.destroy());
    serverSocket.on('error', () => clientSocket.end()).on('close', () => clientSocket.end());
  }

  /** Applies `injectFault` to the next connection that sends `text`, and resolves once it has closed. */
  function interruptQuery(text, injectFault = CONNECTION_FAULTS.terminated) {
    return new Promise((resolve) => (interruption = { text, injectFault, resolve }));
  }

  function closeConnections() {
    for (const clientSocket of clientSockets) {
      clientSocket.destroy();
    }
  }

  /** While down, the proxy also closes each new connection. */
  function setDown(value) {
    isDown = value;
    closeConnections();
  }

  const tcpServer = createServer({ noDelay: true }, acceptConnection).listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');
  url.host = `127.0.0.1:${tcpServer.address().port}`;
  onTestFinished(async () => {
    closeConnections();
    await once(tcpServer.close(), 'close');
  });
  return { url: url.href, interruptQuery, closeConnections, setDown };
}

/** Opens new pools on the database of `server`, through a proxy, for the current test. */
export async function connectThroughProxy({ config, logger }) {
  const proxy = await startDatabaseProxy(config.DATABASE_URL);
  const database = await connectDatabase({ ...config, DATABASE_URL: proxy.url }, logger);
  onTestFinished(database.close);
  return { proxy, database };
}

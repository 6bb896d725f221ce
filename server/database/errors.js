import { ConnectionError } from 'sequelize';

// 57P01 and 57P02: a shutdown, an administrator or a crash has ended the connection.
const LOST_CONNECTION_CODES = ['57P01', '57P02', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
// pg sets no code when the socket closes during a query, or has closed before it.
const LOST_CONNECTION_MESSAGE_PATTERN = /^Connection terminated|^Client .+ is not queryable$/;

/** Tells whether `error`, from Sequelize or from pg, reports a connection that failed to open or was lost. */
export function isDatabaseUnavailable(error) {
  const { code, message } = error.original ?? error;
  return (
    error instanceof ConnectionError ||
    LOST_CONNECTION_CODES.includes(code) ||
    LOST_CONNECTION_MESSAGE_PATTERN.test(message)
  );
}

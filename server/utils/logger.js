import pino from 'pino';

const BUFFER_SIZE_BYTES = 4096;
const FLUSH_INTERVAL_MS = 100;

// An allowlist: database and HTTP client errors also carry query parameters, headers and bodies.
function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

// One write per line would add a system call and a thread wake-up to every request.
function createBufferedDestination() {
  return pino.destination({ sync: false, minLength: BUFFER_SIZE_BYTES, periodicFlush: FLUSH_INTERVAL_MS });
}

export function createLogger(level, destination = createBufferedDestination()) {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      redact: ['password', 'token', 'email', 'url', '*.password', '*.token', '*.email', '*.url'],
    },
    destination,
  );
}

import pino from 'pino';

// An allowlist: database and HTTP client errors also carry query parameters, headers and bodies.
function serialiseError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level, destination = pino.destination({ sync: false })) {
  return pino(
    {
      level,
      serializers: { err: serialiseError },
      redact: ['password', 'token', 'email', 'url', '*.password', '*.token', '*.email', '*.url'],
    },
    destination,
  );
}

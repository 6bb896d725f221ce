import { MAX_CHUNK_SIZE_BYTES } from '@tamis/domain';
import { createValidationError, HttpError } from '../utils/errors.js';
import { describeRawContent, documentHandler } from '../utils/openApi.js';

const CONTENT_RANGE_PATTERN = /^bytes (\d{1,15})-(\d{1,15})\/(\d{1,15})$/;

const CHUNK_OPERATION = {
  parameters: [
    {
      name: 'Content-Range',
      in: 'header',
      required: true,
      schema: { type: 'string', pattern: CONTENT_RANGE_PATTERN.source },
    },
  ],
  requestBody: {
    required: true,
    ...describeRawContent(`At most ${MAX_CHUNK_SIZE_BYTES} bytes of the file`, ['application/octet-stream']),
  },
};

function createLengthError(expectedByteCount) {
  return createValidationError(
    'Content-Range',
    `The body does not have the ${expectedByteCount} bytes that Content-Range declares`,
  );
}

function parseContentRange(header = '') {
  const match = header.match(CONTENT_RANGE_PATTERN);
  const [first, last, totalSize] = match?.slice(1).map(Number) ?? [];
  if (!match || first > last || last >= totalSize) {
    throw createValidationError('Content-Range', `Content-Range "${header}" is not "bytes FIRST-LAST/SIZE"`);
  }
  return { start: first, end: last + 1, totalSize };
}

async function* readBody(request, expectedByteCount) {
  let byteCount = 0;
  try {
    // Destroying the request would also close the connection that must carry the error response.
    for await (const buffer of request.iterator({ destroyOnReturn: false })) {
      byteCount += buffer.length;
      if (byteCount > expectedByteCount) {
        break;
      }
      yield buffer;
    }
  } catch (error) {
    // A lost connection is not a server fault; the length check below reports it.
    if (!request.readableAborted) {
      throw error;
    }
  } finally {
    request.resume();
  }
  if (byteCount !== expectedByteCount) {
    throw createLengthError(expectedByteCount);
  }
}

/**
 * Adds `chunk: { start, end, totalSize, bytes }` to the input of `parseInput`. `end` is exclusive, and
 * `bytes` streams the body: it throws unless the body has exactly the length of the range.
 */
export const parseChunk = documentHandler(CHUNK_OPERATION, (request, _response, next) => {
  const range = parseContentRange(request.headers['content-range']);
  const byteCount = range.end - range.start;
  const contentLength = Number(request.headers['content-length'] ?? byteCount);
  if (contentLength > MAX_CHUNK_SIZE_BYTES) {
    throw new HttpError(413, 'PAYLOAD_TOO_LARGE', `The chunk exceeds ${MAX_CHUNK_SIZE_BYTES} bytes`);
  }
  if (contentLength !== byteCount) {
    throw createLengthError(byteCount);
  }
  request.input.chunk = { ...range, bytes: readBody(request, byteCount) };
  next();
});

import { promisify } from 'node:util';
import { BYTES_PER_MB, MAX_IMPORT_SIZE_MB } from '@tamis/domain';
import express from 'express';
import { readPlayerFileInWorker } from '../imports/index.js';
import { createTooLargeError } from '../spreadsheets/refusals.js';
import { describeRawContent, documentHandler } from '../utils/openApi.js';
import { toCalendarDate } from '../utils/timeZones.js';

const PLAYER_FILE_OPERATION = {
  requestBody: {
    required: true,
    ...describeRawContent(`A CSV or XLSX file of at most ${MAX_IMPORT_SIZE_MB} MB`, [
      'application/octet-stream',
    ]),
  },
};

const parseRawBody = promisify(express.raw({ type: () => true, limit: MAX_IMPORT_SIZE_MB * BYTES_PER_MB }));

async function readBytes(request, response) {
  try {
    await parseRawBody(request, response);
  } catch (error) {
    throw error.type === 'entity.too.large'
      ? createTooLargeError(`it exceeds ${MAX_IMPORT_SIZE_MB} MB`)
      : error;
  }
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}

/** Adds the body, read as `playerFile`, to the input of `parseInput`. It holds no database connection. */
export const parsePlayerFile = documentHandler(PLAYER_FILE_OPERATION, async (request, response, next) => {
  const bytes = await readBytes(request, response);
  const options = { ...request.input.query, todayDate: toCalendarDate(new Date(), 'UTC') };
  request.input.playerFile = await readPlayerFileInWorker(bytes, options);
  next();
});

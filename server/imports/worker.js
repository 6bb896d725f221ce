import { HttpError } from '../utils/errors.js';
import { readPlayerFile } from './readPlayerFile.js';

/** Returns a refusal instead of throwing it, because an Error loses its properties between threads. */
export default async function runRead({ bytes, options }) {
  try {
    return { playerFile: await readPlayerFile(Buffer.from(bytes), options) };
  } catch (error) {
    if (error instanceof HttpError) {
      return { refusal: { ...error, message: error.message } };
    }
    throw error;
  }
}

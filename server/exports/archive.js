import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { toCalendarDate } from '../utils/timeZones.js';
import { createFilePath, toPortableName } from './paths.js';
import { createReadmeEntry } from './readme.js';

/** Returns the subject's `files` as `{ key, path }`, and its `records` with that path as their `file`. */
function planSubject(name, storedRecords, { scope, timeZone }) {
  const files = [];
  const records = storedRecords.map(({ file, ...record }, recordIndex) => {
    if (!file || (scope === 'without_videos' && file.kind === 'video')) {
      return record;
    }
    const date = toCalendarDate(new Date(file.added_at), timeZone);
    const path = createFilePath({ subject: name, date, recordIndex, fileName: file.file_name });
    files.push({ key: file.key, path });
    return { ...record, file: path };
  });
  return { name, records, files };
}

function createJsonEntry({ name, records }) {
  const value = name === 'profile' ? records[0] : records;
  return { name: `${name}.json`, content: `${JSON.stringify(value, null, 2)}\n` };
}

/** Returns null for a missing file: a download can last hours, during which records get deleted. */
async function openFileStream(context, key) {
  const stream = createReadStream(context.fileStorage.getFilePath(key, 'content'));
  try {
    await once(stream, 'ready');
    return stream;
  } catch (error) {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    context.logger.warn({ key }, 'An export skipped a file whose bytes are missing');
    return null;
  }
}

async function* generateEntries(context, plan) {
  yield* plan.subjects.map(createJsonEntry);

  const missingPaths = [];
  for (const { key, path } of plan.subjects.flatMap((subject) => subject.files)) {
    const stream = await openFileStream(context, key);
    if (stream) {
      yield { name: path, stream };
    } else {
      missingPaths.push(path);
    }
  }
  // Last, so that it can list the missing files.
  yield createReadmeEntry({ ...plan, missingPaths });
}

/** Returns the `file_name` and the `entries` of a ZIP. Each file is opened only when its turn comes. */
export function createArchive(context, { guardian, recordsBySubject, scope }) {
  const timeZone = guardian.organisation.time_zone;
  const date = toCalendarDate(context.now, timeZone);
  const [{ first_name, last_name }] = recordsBySubject.profile;
  const playerName = `${first_name} ${last_name}`;
  const subjects = Object.entries(recordsBySubject).map(([name, records]) =>
    planSubject(name, records, { scope, timeZone }),
  );
  return {
    file_name: `Tamis ${toPortableName(playerName)} ${date}.zip`,
    entries: generateEntries(context, { guardian, playerName, date, subjects, scope }),
  };
}

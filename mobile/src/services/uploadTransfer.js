import { BYTES_PER_MB } from '@tamis/domain';
import { create } from 'zustand';
import { DeviceError } from './DeviceError';
import { createUpload, fetchUpload, sendChunk } from './filesApi';
import { updateUpload } from './uploadQueue';

const MIN_CHUNK_BYTES = BYTES_PER_MB / 4;
const MAX_CHUNK_BYTES = 4 * BYTES_PER_MB;
const TARGET_CHUNK_DURATION_MS = 2_000;

/**
 * Maps each transfer's id to `{ receivedBytes, chunkBytes }`. It is apart from the queue, so that a chunk
 * neither renders a list nor writes to storage. `chunkBytes` is null while the server's offset is unknown.
 */
export const useTransferStore = create(() => ({}));

/** Returns how much of the upload's file the server is known to have. */
export function getReceivedBytes(upload) {
  return useTransferStore.getState()[upload.transfers.file?.id]?.receivedBytes ?? 0;
}

// Short requests on a weak signal keep the progress moving and lose little when they fail.
function getNextChunkBytes(chunkBytes, durationMs) {
  const targetBytes = Math.round((chunkBytes * TARGET_CHUNK_DURATION_MS) / Math.max(durationMs, 1));
  return Math.max(MIN_CHUNK_BYTES, Math.min(targetBytes, 2 * chunkBytes, MAX_CHUNK_BYTES));
}

async function readChunk(fileSystem, file, offset, length) {
  const bytes = await fileSystem.readChunk(file.uri, offset, length).catch(() => null);
  if (bytes?.length !== length) {
    throw new DeviceError('FILE_MISSING', `Cannot read ${length} bytes at offset ${offset} of ${file.uri}`);
  }
  return bytes;
}

function recordProgress(transfer, chunkBytes) {
  const hasBytesToSend = transfer.received_bytes < transfer.size_bytes;
  useTransferStore.setState({
    [transfer.id]: { receivedBytes: transfer.received_bytes, chunkBytes: hasBytesToSend ? chunkBytes : null },
  });
}

async function sendNextChunk(transferId, file, { fileSystem, signal }) {
  const { receivedBytes: offset, chunkBytes } = useTransferStore.getState()[transferId];
  // If the request fails, the server may or may not have kept the chunk.
  useTransferStore.setState({ [transferId]: { receivedBytes: offset, chunkBytes: null } });
  const bytes = await readChunk(fileSystem, file, offset, Math.min(chunkBytes, file.size_bytes - offset));
  const startTime = Date.now();
  const transfer = await sendChunk(transferId, { bytes, offset, sizeBytes: file.size_bytes }, signal);
  recordProgress(transfer, getNextChunkBytes(chunkBytes, Date.now() - startTime));
  return transfer;
}

async function openTransfer(transferId, file, posterKey, signal) {
  const transfer = await (transferId ? fetchUpload(transferId, signal) : createUpload(file, posterKey));
  recordProgress(transfer, MIN_CHUNK_BYTES);
  return transfer;
}

/** Makes one request for the upload's `poster` or `file`: creates its transfer, finds its offset or sends a chunk. */
export async function advanceTransfer(upload, partName, context) {
  const { transfers } = upload;
  const file = partName === 'poster' ? upload.file.poster : upload.file;
  const transferId = transfers[partName]?.id;
  const isOffsetKnown = Boolean(useTransferStore.getState()[transferId]?.chunkBytes);

  const { id, file_key } = isOffsetKnown
    ? await sendNextChunk(transferId, file, context)
    : await openTransfer(transferId, file, transfers.poster?.file_key, context.signal);

  if (id !== transferId || file_key) {
    await updateUpload(upload.id, { transfers: { ...transfers, [partName]: { id, file_key } } });
  }
}

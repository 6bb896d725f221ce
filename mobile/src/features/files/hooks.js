import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAdapters } from '../../adapters/AdaptersContext';
import { deleteLocalFiles } from '../../services/localFiles';
import { useUploadStore } from '../../services/uploadQueue';

/** Lists the unsent and failed uploads of `type` whose payload has the values of `payloadFilter`, oldest first. */
export function usePendingUploads(type, payloadFilter = {}) {
  function isMatch(upload) {
    return (
      upload.type === type &&
      Object.entries(payloadFilter).every(([name, value]) => upload.payload[name] === value)
    );
  }
  return useUploadStore(useShallow((queue) => queue.uploads.filter(isMatch)));
}

/** Deletes the picked `files` on unmount, except those of the upload queue: they have moved, or have an `uploadId`. */
export function useLocalFileCleanup(files) {
  const { fileSystem } = useAdapters();
  const temporaryFiles = files.filter((file) => !file.uploadId);
  const deleteFiles = useEffectEvent(() => deleteLocalFiles(fileSystem, temporaryFiles));
  useEffect(() => () => void deleteFiles(), []);
}

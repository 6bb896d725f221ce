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

/** Deletes the picked `files` on unmount. Those given to `enqueueUpload` have moved, and are unaffected. */
export function useLocalFileCleanup(files) {
  const { fileSystem } = useAdapters();
  const deleteFiles = useEffectEvent(() => deleteLocalFiles(fileSystem, files));
  useEffect(() => () => void deleteFiles(), []);
}

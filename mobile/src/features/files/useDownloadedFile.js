import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ignoreError } from '../../services/async';

/**
 * Downloads the API's `file`, again whenever `attemptCount` changes. Returns `progressRatio`, then the
 * copy's `uri`. A confidential copy is deleted on unmount; any other is kept, so that it opens offline.
 */
export function useDownloadedFile({ file: { key, url }, attemptCount, isConfidential, onLoadError }) {
  const { fileSystem } = useAdapters();
  const [download, setDownload] = useState({ progressRatio: 0 });
  const handleError = useEffectEvent(onLoadError);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const options = {
      signal,
      onProgress: (progressRatio) => setDownload((previous) => ({ ...previous, progressRatio })),
    };
    const request = isConfidential
      ? fileSystem.downloadTemporaryFile(url, options)
      : fileSystem.downloadCachedFile(url, { ...options, cacheKey: key });
    request.then(
      (uri) => setDownload({ uri }),
      () => !signal.aborted && handleError(),
    );

    return () => {
      controller.abort();
      if (isConfidential) {
        request.then(fileSystem.deleteFile).catch(ignoreError);
      }
    };
  }, [fileSystem, key, url, attemptCount, isConfidential]);

  return download;
}

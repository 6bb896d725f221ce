import { useEffect, useEffectEvent, useState } from 'react';
import { addResumeListener } from './connectivity';
import { DeviceError } from './DeviceError';
import { fetchFile } from './filesApi';
import { getServerNow } from './serverClock';

// A URL that fails this soon after its renewal has not expired: the file itself is at fault.
const MIN_RENEWAL_INTERVAL_MS = 120_000;

export function hasUrlExpired(file) {
  return new Date(file.expires_at) <= getServerNow();
}

/**
 * Renews the URLs of the API's `file` when they fail, through `fetchSignedFile(file.key)`. Load
 * `signedFile`, again whenever `attemptCount` changes, and call `handleLoadError` on a failure. `error` is
 * set when a renewal does not help, until `retry` is called or the connection returns.
 */
export function useSignedFile(file, fetchSignedFile = fetchFile) {
  const sourceUrl = file.url ?? file.thumbnail_url;
  const [lastAttempt, setLastAttempt] = useState({ attemptCount: 0 });
  const { attemptCount } = lastAttempt;
  // A recycled list row receives another file, and a refetched record brings newer URLs.
  const { renewedFile, renewalTime, error } = lastAttempt.sourceUrl === sourceUrl ? lastAttempt : {};

  function retry() {
    setLastAttempt({ attemptCount: attemptCount + 1 });
  }

  function recordError(loadError) {
    setLastAttempt({ sourceUrl, attemptCount, error: loadError });
  }

  async function handleLoadError() {
    if (Date.now() - renewalTime < MIN_RENEWAL_INTERVAL_MS) {
      recordError(new DeviceError('FILE_LOAD_FAILED', `Cannot load file ${file.key} from a renewed URL`));
      return;
    }
    try {
      setLastAttempt({
        sourceUrl,
        attemptCount: attemptCount + 1,
        renewedFile: await fetchSignedFile(file.key),
        renewalTime: Date.now(),
      });
    } catch (renewalError) {
      recordError(renewalError);
    }
  }

  const handleResume = useEffectEvent(retry);
  useEffect(() => error && addResumeListener(() => handleResume()), [error]);

  return { signedFile: { ...file, ...renewedFile }, attemptCount, error, handleLoadError, retry };
}

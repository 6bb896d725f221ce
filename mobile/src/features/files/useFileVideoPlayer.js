import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { hasUrlExpired } from '../../services/useSignedFile';
import { usePlayerStatus } from './usePlayerStatus';

/**
 * Creates a player for the API's `file`, and calls `onLoadError` if its URL fails. `hasLoaded` stays true
 * while the player buffers, so give the calling component a new key for each URL.
 */
export function useFileVideoPlayer(file, { isCached = false, configurePlayer, onLoadError }) {
  const player = useVideoPlayer({ uri: file.url, useCaching: isCached }, configurePlayer);
  const status = usePlayerStatus(player);
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === 'readyToPlay' && !hasLoaded) {
    setHasLoaded(true);
  }
  const isBuffering = !hasLoaded || status === 'loading';

  // Expiry is checked too, because a player takes several seconds to report a refused request.
  const hasFailed = status === 'error' || (isBuffering && hasUrlExpired(file));
  const reportFailure = useEffectEvent(onLoadError);
  useEffect(() => {
    if (hasFailed) {
      reportFailure();
    }
  }, [hasFailed]);

  return { player, hasLoaded, isBuffering };
}

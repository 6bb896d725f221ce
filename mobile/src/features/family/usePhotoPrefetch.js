import { useEffect } from 'react';
import { useAccount } from '../../services/accountStore';
import { runNowAndOnResume } from '../../services/connectivity';
import { prefetchThumbnails } from '../../services/thumbnails';

/** Caches the photo of every linked child, so that the player switcher shows them offline. */
export function usePhotoPrefetch() {
  const { players } = useAccount();

  useEffect(() => {
    const controller = new AbortController();
    const photoKeys = players.map((player) => player.photo_key).filter(Boolean);
    const stopPrefetch = runNowAndOnResume(() => prefetchThumbnails(photoKeys, controller.signal));
    return () => {
      stopPrefetch();
      controller.abort();
    };
  }, [players]);
}

import { useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { KeepAwake } from '../../components/KeepAwake';
import { setPlaybackMode } from './audioModes';

const PLAYER_OPTIONS = { updateInterval: 100 };

function seekPlayer(player, positionMs) {
  // Without the two tolerances, iOS may seek to any position in the file.
  return player.seekTo(positionMs / 1000, 0, 0);
}

/**
 * Plays `url` from `startMs` for as long as it is mounted. `onInterrupt` is called when the system pauses it,
 * as it does for a phone call.
 */
export function AudioPlayback({ ref, url, startMs, onProgress, onEnd, onInterrupt, onError }) {
  // A refetched post brings a newer URL, which must not restart the player.
  const [start] = useState({ url, positionMs: startMs });
  const player = useAudioPlayer(start.url, PLAYER_OPTIONS);

  useImperativeHandle(ref, () => ({ seekTo: (positionMs) => seekPlayer(player, positionMs) }));

  const reportError = useEffectEvent(() => onError());
  const reportStatus = useEffectEvent((status, hasPlayed) => {
    if (status.didJustFinish) {
      onEnd();
    } else if (status.playing) {
      onProgress(status.currentTime * 1000);
    } else if (hasPlayed && !status.isBuffering && player.paused) {
      onInterrupt();
    }
  });

  useEffect(() => {
    let isMounted = true;
    let hasLoaded = false;
    let hasPlayed = false;

    async function startPlayer() {
      await Promise.all([setPlaybackMode(), seekPlayer(player, start.positionMs)]);
      if (isMounted) player.play();
    }

    function handleStatus(status) {
      if (status.error) {
        reportError();
      } else if (hasLoaded) {
        hasPlayed ||= status.playing;
        reportStatus(status, hasPlayed);
      } else if (status.isLoaded) {
        hasLoaded = true;
        startPlayer().catch(() => isMounted && reportError());
      }
    }

    const subscription = player.addListener('playbackStatusUpdate', handleStatus);
    if (player.isLoaded) handleStatus(player.currentStatus);
    return () => {
      isMounted = false;
      subscription.remove();
    };
  }, [player, start]);

  return <KeepAwake />;
}

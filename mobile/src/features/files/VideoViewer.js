import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasUrlExpired } from '../../services/useSignedFile';
import { LoadingIndicator } from './LoadingIndicator';

const POSITION_UPDATE_INTERVAL_S = 1;

function configurePlayer(player) {
  player.timeUpdateEventInterval = POSITION_UPDATE_INTERVAL_S;
}

function playFrom(player, positionS) {
  player.currentTime = positionS;
  player.play();
}

/** Plays a video with the system's controls. After its URL is renewed, it continues where it stopped. */
export function VideoViewer({ file, label, attemptCount, onLoadError }) {
  const positionRef = useRef(0);
  return (
    <VideoPlayback
      key={attemptCount}
      file={file}
      label={label}
      positionRef={positionRef}
      onLoadError={onLoadError}
    />
  );
}

function VideoPlayback({ file, label, positionRef, onLoadError }) {
  const player = useVideoPlayer(file.url, configurePlayer);
  const [hasStarted, setHasStarted] = useState(false);

  // A player takes several seconds to give up on a refused request.
  const renewExpiredUrl = useEffectEvent(() => hasUrlExpired(file) && onLoadError());
  useEffect(() => void renewExpiredUrl(), []);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error' || (status === 'loading' && hasStarted && hasUrlExpired(file))) {
      onLoadError();
    } else if (status === 'readyToPlay' && !hasStarted) {
      setHasStarted(true);
      playFrom(player, positionRef.current);
    }
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (hasStarted) {
      positionRef.current = currentTime;
    }
  });

  return (
    <View style={styles.fill}>
      <VideoView
        aria-label={label}
        player={player}
        contentFit="contain"
        allowsVideoFrameAnalysis={false}
        // Android's default surface does not follow the screen's transition.
        surfaceType="textureView"
        style={styles.video}
      />
      {!hasStarted && <LoadingIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  video: { width: '100%', height: '100%' },
});

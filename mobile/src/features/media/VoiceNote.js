import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatPlaybackTime } from '../../utils/files';
import { AudioPlayback } from './AudioPlayback';
import { usePlayback } from './playback';
import { WaveformSlider } from './WaveformSlider';

// For a note that an API client posted without levels.
const FLAT_WAVEFORM = [0];

/** The player of a voice note. It loads `url` again whenever `attemptCount` changes. */
export function VoiceNote({ id, url, durationMs, waveform, attemptCount, onLoadError }) {
  const { t } = useTranslation('media');
  const { isPlaying, startPlaying, stopPlaying } = usePlayback(id);
  const [positionMs, setPositionMs] = useState(0);
  const playbackRef = useRef(null);

  function handleEnd() {
    stopPlaying();
    setPositionMs(0);
  }

  function handleSeek(targetMs) {
    if (targetMs >= durationMs) {
      handleEnd();
      return;
    }
    setPositionMs(targetMs);
    playbackRef.current?.seekTo(targetMs);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'voice.pause' : 'voice.play')}
        variant="primary"
        onPress={isPlaying ? stopPlaying : startPlaying}
      />
      <WaveformSlider
        waveform={waveform ?? FLAT_WAVEFORM}
        positionMs={positionMs}
        durationMs={durationMs}
        onSeek={handleSeek}
      />
      <Text variant="caption" tone="secondary" isTabular>
        {formatPlaybackTime(isPlaying || positionMs > 0 ? positionMs : durationMs)}
      </Text>
      {isPlaying && (
        <AudioPlayback
          key={attemptCount}
          ref={playbackRef}
          url={url}
          startMs={positionMs}
          onProgress={setPositionMs}
          onEnd={handleEnd}
          onInterrupt={stopPlaying}
          onError={onLoadError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

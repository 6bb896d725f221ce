import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { sizes, useTheme } from '../../theme';
import { formatPlaybackTime } from '../../utils/files';
import { clampNumber } from '../../utils/numbers';
import { getBarCount, Waveform } from './Waveform';
import { resampleLevels } from './waveformLevels';

const WAVEFORM_HEIGHT = 32;
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_STEP_MS = 5_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A waveform that shows `positionMs`, and calls `onSeek(positionMs)` after a tap or a drag. */
export function WaveformSlider({ waveform, positionMs, durationMs, onSeek }) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [dragX, setDragX] = useState(null);
  const barCount = getBarCount(width);
  const playedRatio = dragX === null ? positionMs / durationMs : Math.max(dragX / width, 0);

  function seekTo(targetMs) {
    onSeek(clampNumber(targetMs, 0, durationMs));
  }

  function handleGestureEnd({ x }, isSuccessful) {
    if (isSuccessful) seekTo((x / width) * durationMs);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    seekTo(positionMs + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS);
  }

  const tap = Gesture.Tap().runOnJS(true).onEnd(handleGestureEnd);
  const drag = Gesture.Pan()
    .runOnJS(true)
    // A vertical drag scrolls the feed.
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragX(x))
    .onEnd(handleGestureEnd)
    .onFinalize(() => setDragX(null));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // On iOS, role="slider" does not make the view adjustable.
        accessibilityRole="adjustable"
        aria-label={t('voice.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={Math.round(positionMs / 1000)}
        aria-valuetext={formatPlaybackTime(positionMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={styles.track}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Waveform
          levels={resampleLevels(waveform, barCount)}
          activeBarCount={Math.round(playedRatio * barCount)}
          color={colors.indicator}
          height={WAVEFORM_HEIGHT}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});

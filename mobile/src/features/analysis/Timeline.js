import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Filmstrip } from './Filmstrip';
import { formatFramePosition } from './formatters';
import { findTimelineFrameIndex, getTimelineRatio } from './frames';

// With TRACK_INSET, keeps the filmstrip clear of the screen edges, where a drag is Android's back gesture.
const SIDE_MARGIN = spacing.lg;
const TRACK_INSET = spacing.lg;

const MARKER_SIZE = 10;
const PLAYHEAD_WIDTH = 4;
const MIN_SCRUB_DISTANCE = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// A screen reader crosses any video in this many adjustments; the step buttons move by single frames.
const MAX_ADJUSTMENT_COUNT = 50;

function getPositionStyle(frameTimes, timeMs) {
  return { left: `${getTimelineRatio(frameTimes, timeMs) * 100}%` };
}

/** A filmstrip to scrub. A tap near one of `markerTimes` or `draftTimes` shows exactly that frame. */
export function Timeline({ controller, markerTimes, draftTimes = [] }) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const { frameTimes, store } = controller;
  const allMarkerTimes = [...new Set([...markerTimes, ...draftTimes])];

  function showTouchedFrame(x, snapOptions) {
    controller.showFrame(findTimelineFrameIndex(frameTimes, (x - TRACK_INSET) / trackWidth, snapOptions));
  }

  const scrubGesture = Gesture.Pan()
    .withTestId('timeline-drag')
    .runOnJS(true)
    .minDistance(MIN_SCRUB_DISTANCE)
    .onStart(() => controller.setScrubbing(true))
    .onUpdate(({ x }) => showTouchedFrame(x))
    .onEnd(() => controller.setScrubbing(false));
  const tapGesture = Gesture.Tap()
    .withTestId('timeline-tap')
    .runOnJS(true)
    .onStart(({ x }) =>
      showTouchedFrame(x, { markerTimes: allMarkerTimes, snapRatio: sizes.touchTarget / 2 / trackWidth }),
    );

  return (
    <GestureDetector gesture={Gesture.Race(scrubGesture, tapGesture)}>
      <View style={styles.timeline}>
        <Slider controller={controller} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
          <Filmstrip store={store} durationMs={frameTimes.at(-1)} />
          {allMarkerTimes.map((timeMs) => (
            <View
              key={timeMs}
              testID="timeline-marker"
              style={[
                styles.marker,
                draftTimes.includes(timeMs) && styles.draftMarker,
                getPositionStyle(frameTimes, timeMs),
              ]}
            />
          ))}
        </Slider>
      </View>
    </GestureDetector>
  );
}

// Separate from Timeline, so that playback renders neither the gestures nor `children`.
function Slider({ controller, onLayout, children }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const { frameTimes, store } = controller;
  const frameIndex = useStore(store, (state) => state.frameIndex);

  function adjustFrame({ nativeEvent: { actionName } }) {
    const frameCount = Math.ceil(frameTimes.length / MAX_ADJUSTMENT_COUNT);
    controller.showFrame(frameIndex + (actionName === 'increment' ? frameCount : -frameCount));
  }

  return (
    <View
      accessible
      // iOS gives role="slider" no adjustable trait.
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label={t('transport.timeline')}
      aria-valuemin={0}
      aria-valuemax={frameTimes.length - 1}
      aria-valuenow={frameIndex}
      aria-valuetext={formatFramePosition(frameTimes, frameIndex)}
      style={styles.track}
      onAccessibilityAction={adjustFrame}
      onLayout={onLayout}
    >
      {children}
      <View style={[styles.playhead, getPositionStyle(frameTimes, frameTimes[frameIndex])]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timeline: { marginHorizontal: SIDE_MARGIN, paddingHorizontal: TRACK_INSET },
  track: { paddingTop: MARKER_SIZE + 6, paddingBottom: spacing.xs, pointerEvents: 'box-only' },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  draftMarker: { backgroundColor: colors.background },
  playhead: {
    position: 'absolute',
    top: MARKER_SIZE + 2,
    bottom: 0,
    width: PLAYHEAD_WIDTH,
    marginLeft: -PLAYHEAD_WIDTH / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.onHero,
  },
}));

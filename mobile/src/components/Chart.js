import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { useAdapters } from '../adapters/AdaptersContext';
import { createThemedStyles, radii, spacing, typography, useTheme } from '../theme';
import { Text } from './Text';

// Room for a marker on the edge of the plot.
const PLOT_INSET = 9;
const LABEL_HEIGHT = 20;
const X_LABEL_WIDTH = 80;
const MIN_DRAG_DISTANCE = 6;

/**
 * The axes, touch selection and accessible `summary` of a chart. Coordinates run from 0 to 1, rightwards and
 * upwards: `xTicks` is `[{ x, label }]`, `yTicks` is `[{ y, label }]` and `points` is `[{ x, y }]`. Touching
 * shows `getTooltip(point)`, a `{ title, subtitle }`, for the nearest point.
 * `children({ toX, toY, selectedPoint })` returns the SVG marks; `toX` and `toY` convert to the SVG's units.
 */
export function Chart({ summary, height = 124, xTicks, yTicks, points, getTooltip, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedPoint = points[selectedIndex];

  const toX = (x) => PLOT_INSET + x * (width - 2 * PLOT_INSET);
  const toY = (y) => PLOT_INSET + (1 - y) * (height - 2 * PLOT_INSET);

  function findNearestIndex(touchX) {
    const distances = points.map((point) => Math.abs(toX(point.x) - touchX));
    return distances.lastIndexOf(Math.min(...distances));
  }

  // Above a point of the upper half, the tooltip would leave the plot and cover what precedes the chart.
  function getTooltipBottomY({ y }) {
    return y > 0.5 ? toY(0) : toY(y) - spacing.md;
  }

  function selectIndex(index) {
    if (index === selectedIndex) return;
    haptics.playSelection();
    setSelectedIndex(index);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .failOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .onUpdate(({ x }) => selectIndex(findNearestIndex(x)));

  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(MIN_DRAG_DISTANCE)
    .onStart(({ x }) => {
      const index = findNearestIndex(x);
      selectIndex(index === selectedIndex ? null : index);
    });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View>
        {yTicks.map(({ y, label }) => (
          <View key={y} style={[styles.yLabel, { top: toY(y) - LABEL_HEIGHT / 2 }]}>
            <AxisLabel label={label} />
          </View>
        ))}
      </View>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View
          testID="chart-plot"
          style={styles.plot}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <View style={[styles.marks, { height: height + LABEL_HEIGHT }]}>
            {width > 0 && (
              <>
                <Svg width={width} height={height}>
                  {yTicks.map(({ y }) => (
                    <Line key={y} x1={0} x2={width} y1={toY(y)} y2={toY(y)} stroke={colors.border} />
                  ))}
                  {children({ toX, toY, selectedPoint })}
                </Svg>
                {xTicks.map(({ x, label }) => (
                  <View key={x} style={[styles.xLabel, { left: toX(x) - X_LABEL_WIDTH / 2 }]}>
                    <AxisLabel label={label} />
                  </View>
                ))}
              </>
            )}
            {selectedPoint && (
              <Tooltip
                {...getTooltip(selectedPoint)}
                x={selectedPoint.x}
                bottom={height + LABEL_HEIGHT - getTooltipBottomY(selectedPoint)}
              />
            )}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

function AxisLabel({ label }) {
  const styles = useStyles();
  return (
    <Text variant="micro" tone="secondary" numberOfLines={1} style={styles.labelText}>
      {label}
    </Text>
  );
}

// The spacers share the free width in proportion to `x`, which keeps the tooltip inside the plot.
function Tooltip({ title, subtitle, x, bottom }) {
  const styles = useStyles();
  return (
    <View testID="chart-tooltip" style={[styles.tooltipTrack, { bottom }]}>
      <View style={{ flexGrow: x }} />
      <View style={styles.tooltip}>
        <Text variant="captionStrong" tone="onInverse" isCentered>
          {title}
        </Text>
        <Text variant="micro" tone="onInverse" isCentered style={styles.labelText}>
          {subtitle}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - x }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  plot: { flex: 1 },
  marks: { pointerEvents: 'none' },
  // Stays in the flow without taking height, so that the widest label sets the width of the axis.
  yLabel: { justifyContent: 'center', height: LABEL_HEIGHT, marginBottom: -LABEL_HEIGHT },
  xLabel: { position: 'absolute', bottom: 0, alignItems: 'center', width: X_LABEL_WIDTH },
  labelText: { fontFamily: typography.body.fontFamily },
  tooltipTrack: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.inverse,
  },
}));

import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';

const MARKER_SIZE = 14;

/** An item of an ungrouped QueryList: `children` under a dated marker, joined to the next one by dots. */
export function TimelineEntry({ title, isFirst, isLast, children }) {
  const styles = useStyles();

  return (
    <View>
      <View style={styles.header}>
        <View style={[styles.marker, isFirst && styles.firstMarker]} />
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
      </View>
      <View style={styles.content}>
        {!isLast && <Connector />}
        {children}
      </View>
    </View>
  );
}

// Measured, because react-native-svg keeps a path in percentages at its first size when a row is recycled.
function Connector() {
  const styles = useStyles();
  const { colors } = useTheme();
  const [height, setHeight] = useState(0);

  return (
    <View
      aria-hidden
      testID="timeline-connector"
      style={styles.connector}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <Svg width={MARKER_SIZE} height={height}>
        <Line
          x1={MARKER_SIZE / 2}
          x2={MARKER_SIZE / 2}
          y1={4}
          y2={height}
          stroke={colors.textSecondary}
          strokeOpacity={0.5}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 6"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 3,
    borderColor: colors.link,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  firstMarker: { backgroundColor: colors.accent },
  title: { flex: 1 },
  content: { paddingLeft: MARKER_SIZE + spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  // Crosses the gap that QueryList leaves under an item.
  connector: { position: 'absolute', left: 0, top: 0, bottom: -spacing.md, width: MARKER_SIZE },
}));

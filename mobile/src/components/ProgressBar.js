import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, radii } from '../theme';

export function ProgressBar({ label, value, max }) {
  const styles = useStyles();
  const percentage = max > 0 ? Math.min(value / max, 1) * 100 : 0;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%`) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.indicator },
}));

import { MAX_FILE_DURATION_S } from '@tamis/domain';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatPlaybackTime } from '../../utils/files';

const TICK_INTERVAL_MS = 1_000;

/** The time since it was mounted, out of a video's maximum duration. */
export function RecordingTimer() {
  const styles = useStyles();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(() => setElapsedMs(Date.now() - startTime), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.pill}>
      <View style={styles.dot} />
      <Text role="timer" variant="label" tone="onPrimary" isTabular>
        {formatPlaybackTime(elapsedMs)} / {formatPlaybackTime(MAX_FILE_DURATION_S.video * 1000)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
}));

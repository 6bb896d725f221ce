import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { useIsLargeText } from '../../components/useIsLargeText';
import { createThemedStyles, spacing } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { FramePosition } from './FramePosition';
import { useFrameAnnotations } from './pausedFrame';
import { VideoStage } from './VideoStage';

/** One of the two compared videos. `number` is 1 or 2. */
export function ComparisonPane({
  video: { post, annotations },
  controller,
  number,
  isActive,
  isNarrow,
  onTap,
}) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const frameAnnotations = useFrameAnnotations(controller, annotations);
  const label = t('comparison.video', { number });
  // With large text, a row would wrap as the frame number grows, and resize the video during playback.
  const isLegendStacked = useIsLargeText() || isNarrow;

  return (
    <View style={styles.pane}>
      <VideoStage
        file={post.file}
        controller={controller}
        label={label}
        annotations={frameAnnotations}
        onTap={onTap}
      />
      <View style={[styles.legend, !isLegendStacked && styles.wideLegend]}>
        <Badge
          label={`${label} · ${formatShortDate(post.created_at)}`}
          tone={isActive ? 'accent' : 'neutral'}
        />
        <FramePosition controller={controller} variant="badge" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1 },
  legend: { alignItems: 'center', gap: 2, padding: spacing.xs, backgroundColor: colors.surface },
  wideLegend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
}));

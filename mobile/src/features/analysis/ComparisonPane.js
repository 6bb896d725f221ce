import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { createThemedStyles, spacing } from '../../theme';
import { formatPastTime } from '../../utils/dates';
import { FramePosition } from './FramePosition';
import { useFrameAnnotations } from './pausedFrame';
import { VideoStage } from './VideoStage';

/** One of the two compared videos. `number` is 1 or 2. */
export function ComparisonPane({ video: { post, annotations }, controller, number, isActive, onTap }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const frameAnnotations = useFrameAnnotations(controller, annotations);

  return (
    <View style={styles.pane}>
      <VideoStage
        file={post.file}
        controller={controller}
        label={t('comparison.video', { number })}
        annotations={frameAnnotations}
        onTap={onTap}
      />
      <View style={styles.legend}>
        <Badge
          label={`${number} · ${formatPastTime(post.created_at)}`}
          tone={isActive ? 'accent' : 'neutral'}
        />
        <FramePosition controller={controller} variant="badge" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
}));

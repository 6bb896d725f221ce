import Columns2 from 'lucide-react-native/icons/columns-2';
import Link from 'lucide-react-native/icons/link';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DarkScreen } from '../../components/DarkScreen';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';
import { ComparisonPane } from './ComparisonPane';
import { createFrameController } from './frameController';
import { createPairController } from './pairController';
import { Timeline } from './Timeline';
import { TransportControls } from './TransportControls';

const BOTH_VIDEOS = 'both';

/**
 * Shows two `videos`, each `{ post, frameTimes, annotations, initialFrameMs }`. The controls move one of them
 * to its sync frame, or both as one.
 */
export function Comparison({ videos }) {
  const { t } = useTranslation('analysis');
  const [controllers] = useState(() =>
    videos.map(({ frameTimes, initialFrameMs }) =>
      createFrameController(frameTimes, { initialFrameMs, isMuted: true }),
    ),
  );
  const [activeIndex, setActiveIndex] = useState(0);
  const [pair, setPair] = useState(null);
  const [isSideBySide, setIsSideBySide] = useState(
    videos.every(({ post }) => post.file.height > post.file.width),
  );
  const activeController = pair ?? controllers[activeIndex];

  function selectVideo(index) {
    activeController.pause();
    pair?.unlink();
    setPair(null);
    setActiveIndex(index);
  }

  function linkVideos() {
    activeController.pause();
    setPair(pair ?? createPairController(controllers));
  }

  // The hidden timeline stays mounted, so that its filmstrip is generated once.
  function renderTimeline(controller, index) {
    const isVisible = controller === (pair?.leader ?? activeController);
    const annotationTimes = videos[index].annotations.map(({ frame_ms }) => frame_ms);
    return (
      <View key={index} style={!isVisible && styles.hidden}>
        <Timeline
          controller={isVisible ? activeController : controller}
          markerTimes={pair ? [pair.syncFrameMs] : annotationTimes}
        />
      </View>
    );
  }

  return (
    <DarkScreen
      title={t('comparison.title', { name: videos[0].post.player.first_name })}
      subtitle={t(pair ? 'comparison.linkedHint' : 'comparison.syncHint')}
      actions={
        <IconButton
          icon={isSideBySide ? Rows2 : Columns2}
          label={t(isSideBySide ? 'comparison.stack' : 'comparison.sideBySide')}
          onPress={() => setIsSideBySide(!isSideBySide)}
        />
      }
    >
      <View style={[styles.panes, isSideBySide && styles.sideBySide]}>
        {videos.map((video, index) => (
          <ComparisonPane
            key={video.post.id}
            video={video}
            controller={controllers[index]}
            number={index + 1}
            isActive={Boolean(pair) || index === activeIndex}
            isNarrow={isSideBySide}
            onTap={() => (pair ? pair.pause() : selectVideo(index))}
          />
        ))}
      </View>
      <View style={styles.controls}>
        <View style={styles.selector}>
          <SegmentedControl
            label={t('comparison.selector')}
            options={[
              ...videos.map((_video, index) => ({
                value: index,
                label: t('comparison.video', { number: index + 1 }),
              })),
              { value: BOTH_VIDEOS, label: t('comparison.both') },
            ]}
            value={pair ? BOTH_VIDEOS : activeIndex}
            onChange={(value) => (value === BOTH_VIDEOS ? linkVideos() : selectVideo(value))}
          />
        </View>
        {controllers.map(renderTimeline)}
        <TransportControls
          controller={activeController}
          trailing={
            pair ? (
              <IconButton
                icon={Unlink}
                label={t('comparison.unlink')}
                onPress={() => selectVideo(activeIndex)}
              />
            ) : (
              <IconButton icon={Link} label={t('comparison.link')} variant="primary" onPress={linkVideos} />
            )
          }
        />
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: 2 },
  controls: { gap: spacing.sm, paddingVertical: spacing.md },
  selector: { paddingHorizontal: spacing.lg },
  hidden: { display: 'none' },
});

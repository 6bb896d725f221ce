import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { spacing } from '../../theme';
import { AnnotationRow } from './AnnotationRow';

/** The notes under a video. It scrolls to the note of the frame at `frameMs`. */
export function AnnotationList({ annotations, frameMs, onSelect }) {
  const { t } = useTranslation('analysis');
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [offsetsById, setOffsetsById] = useState({});
  const currentOffset = offsetsById[annotations.find(({ frame_ms }) => frame_ms === frameMs)?.id];

  useEffect(() => {
    if (currentOffset !== undefined) {
      scrollViewRef.current.scrollTo({ y: currentOffset, animated: !isMotionReduced });
    }
  }, [currentOffset, isMotionReduced]);

  function recordOffset(annotationId, { y }) {
    setOffsetsById((current) => ({ ...current, [annotationId]: y }));
  }

  return (
    <ScrollView ref={scrollViewRef} style={styles.list} contentContainerStyle={styles.content}>
      {annotations.map((annotation) => (
        <AnnotationRow
          key={annotation.id}
          annotation={annotation}
          isCurrent={annotation.frame_ms === frameMs}
          onPress={onSelect && (() => onSelect(annotation))}
          onLayout={(event) => recordOffset(annotation.id, event.nativeEvent.layout)}
        />
      ))}
      {annotations.length === 0 && (
        <CompactEmptyState icon={PencilLine} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: '29%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

import { MAX_ANNOTATION_NOTE_LENGTH } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { DarkScreen } from '../../components/DarkScreen';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Input } from '../../components/Input';
import { showToast } from '../../components/toast';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { AnnotationsButton } from './AnnotationsButton';
import { CompareButton } from './CompareButton';
import { DrawingToolbar } from './DrawingToolbar';
import { FramePosition } from './FramePosition';
import { usePausedFrameMs } from './pausedFrame';
import { SaveButton } from './SaveButton';
import { StageCaption } from './StageCaption';
import { storeDrafts } from './storedDrafts';
import { Timeline } from './Timeline';
import { TransportControls } from './TransportControls';
import { useAnnotationDrafts } from './useAnnotationDrafts';
import { useShapeEditor } from './useShapeEditor';
import { VideoStage } from './VideoStage';

/** Exactly two lines, so that the video keeps its size from frame to frame. */
function getNoteHeight(fontScale) {
  return sizes.touchTarget * Math.min(Math.max(fontScale, 1), MAX_BAR_FONT_SCALE);
}

/** The analysis screen of a coach who may annotate `post`. */
export function AnalysisEditor({ post, controller }) {
  const { t } = useTranslation('analysis');
  const { haptics } = useAdapters();
  const { fontScale } = useWindowDimensions();
  const frameMs = usePausedFrameMs(controller);
  const { annotations, unsavedDrafts, findOwnAnnotation, getDraft, setDraft, discardDraft, saveMutation } =
    useAnnotationDrafts(post.id);
  const draft = getDraft(frameMs);
  const editor = useShapeEditor(draft, setDraft);
  const hasUnsavedDrafts = unsavedDrafts.length > 0;
  useDiscardGuard(hasUnsavedDrafts, () => storeDrafts(post.id, []), { isDraftStored: true });

  const name = post.player.first_name;
  const isPaused = frameMs !== null;
  const annotationTimes = annotations.map(({ frame_ms }) => frame_ms);
  const otherAnnotations = annotations.filter(
    (annotation) => annotation.frame_ms === frameMs && annotation !== findOwnAnnotation(frameMs),
  );

  function saveDrafts() {
    Keyboard.dismiss();
    saveMutation.mutate(undefined, {
      onSuccess() {
        haptics.playSuccess();
        showToast({ message: t('editor.saved') });
      },
    });
  }

  function handleDeleted(annotation) {
    if (annotation === findOwnAnnotation(annotation.frame_ms)) {
      discardDraft(annotation.frame_ms);
    }
  }

  function getCaption() {
    if (otherAnnotations.length > 0) {
      return otherAnnotations
        .map(({ author_name, note }) => [author_name, note].filter(Boolean).join(' · '))
        .join('\n');
    }
    return isPaused && draft.shapes.length === 0 ? t(`hints.${editor.tool.type}`) : '';
  }

  const caption = getCaption();
  const footer = (
    <>
      {saveMutation.isError && hasUnsavedDrafts && (
        <Banner
          tone="danger"
          message={t('editor.saveFailed', { reason: getErrorMessage(saveMutation.error) })}
          onDismiss={saveMutation.reset}
        />
      )}
      <View style={styles.noteRow}>
        <View style={styles.noteField}>
          <Input
            multiline
            aria-label={t('editor.note')}
            placeholder={t('editor.notePlaceholder')}
            value={draft.note}
            readOnly={!isPaused}
            maxLength={MAX_ANNOTATION_NOTE_LENGTH}
            keyboardAppearance="dark"
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.noteInput, { height: getNoteHeight(fontScale) }]}
            onChangeText={(note) => setDraft({ ...draft, note })}
          />
        </View>
        <AnnotationsButton
          annotations={annotations}
          frameMs={frameMs}
          onSelect={({ frame_ms }) => controller.showFrameAt(frame_ms)}
          onDeleted={handleDeleted}
        />
      </View>
    </>
  );

  return (
    <DarkScreen
      isNetworkRequired
      title={t('title', { name })}
      subtitle={<FramePosition controller={controller} />}
      actions={
        <SaveButton isSaving={saveMutation.isPending} isDisabled={!hasUnsavedDrafts} onPress={saveDrafts} />
      }
      footer={footer}
    >
      <VideoStage
        file={post.file}
        controller={controller}
        label={t('stage.label', { name })}
        annotations={otherAnnotations}
        editor={isPaused ? editor : null}
      >
        {Boolean(caption) && <StageCaption>{caption}</StageCaption>}
      </VideoStage>
      <View style={styles.controls}>
        <DrawingToolbar editor={editor} />
        <Timeline
          controller={controller}
          markerTimes={annotationTimes}
          draftTimes={unsavedDrafts.map(({ frame_ms }) => frame_ms)}
        />
        <TransportControls
          controller={controller}
          stopTimes={annotationTimes}
          trailing={<CompareButton post={post} controller={controller} />}
        />
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingVertical: spacing.md },
  noteRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteField: { flex: 1 },
  noteInput: { minHeight: 0, marginVertical: 6, paddingTop: 1, paddingBottom: 1 },
});

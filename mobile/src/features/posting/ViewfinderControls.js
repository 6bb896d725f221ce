import { getPostKind } from '@tamis/domain';
import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Highlight } from '../../components/Highlight';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { RecordButton } from './RecordButton';

const KINDS = ['video', 'image'];

function describeShutter({ status, startRecording, stopRecording, takePhoto }, kind) {
  if (status === 'recording') {
    return { shape: 'stop', onPress: stopRecording };
  }
  return kind === 'video'
    ? { shape: 'record', onPress: startRecording }
    : { shape: 'photo', onPress: takePhoto };
}

/** `capture` is the result of `useCapture`. Once it has started, only the shutter remains. */
export function ViewfinderControls({
  capture,
  kind,
  isReady,
  isLandscape,
  onKindChange,
  onFlip,
  onOpenLibrary,
}) {
  const { t } = useTranslation('posting');
  const styles = useStyles();
  const isIdle = capture.status === 'idle';
  const shutter = describeShutter(capture, kind);

  return (
    <View style={styles.controls}>
      <View role="tablist" aria-hidden={!isIdle} style={[styles.kinds, !isIdle && styles.hidden]}>
        {KINDS.map((value) => (
          <Touchable
            key={value}
            role="tab"
            aria-selected={value === kind}
            disabled={!isIdle}
            style={styles.kind}
            onPress={() => onKindChange(value)}
          >
            <Highlight style={[styles.pill, value === kind && styles.selectedPill]}>
              <Text variant="label" tone={value === kind ? 'onAccent' : 'onHero'}>
                {t(`media:kinds.${getPostKind(value)}`)}
              </Text>
            </Highlight>
          </Touchable>
        ))}
      </View>
      <View style={[styles.buttons, isLandscape && styles.stackedButtons]}>
        {isIdle && (
          <IconButton
            icon={Images}
            label={t('files:sources.library.title')}
            variant="overlay"
            onPress={onOpenLibrary}
          />
        )}
        <RecordButton
          label={t(`camera.shutter.${shutter.shape}`)}
          isBusy={!isReady || capture.status === 'saving'}
          {...shutter}
        />
        {isIdle && (
          <IconButton icon={SwitchCamera} label={t('camera.flip')} variant="overlay" onPress={onFlip} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.xl },
  kinds: { flexDirection: 'row', justifyContent: 'center' },
  // Still takes its space, so that the shutter does not move in landscape.
  hidden: { opacity: 0 },
  kind: { justifyContent: 'center', minHeight: sizes.touchTarget },
  pill: { paddingHorizontal: spacing.lg, paddingVertical: 5, borderRadius: radii.pill },
  selectedPill: { backgroundColor: colors.accent },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.xl },
  stackedButtons: { flexDirection: 'column-reverse' },
}));

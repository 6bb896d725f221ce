import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { StepButton } from './StepButton';

const PLAYBACK_RATES = [1, 0.5, 0.25, 0.125];
const PLAY_BUTTON_SIZE = 54;

/** Speed, step and play buttons. Playback pauses at each of `stopTimes`. `trailing` is one more button. */
export function TransportControls({ controller, stopTimes, trailing }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const { colors } = useTheme();
  const rate = useStore(controller.store, (state) => state.rate);
  const isPlaying = useStore(controller.store, (state) => state.isPlaying);
  const isDisabled = useStore(controller.store, (state) => !state.loadedUrl);
  const nextRate = PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length];
  const PlayIcon = isPlaying ? Pause : Play;

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <Touchable
          aria-label={t('transport.speed', { rate })}
          style={styles.rateButton}
          onPress={() => controller.setRate(nextRate)}
        >
          <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
            {t('transport.rate', { rate })}
          </Text>
        </Touchable>
      </View>
      <StepButton
        controller={controller}
        direction={-1}
        icon={StepBack}
        label={t('transport.previousFrame')}
        isDisabled={isDisabled}
      />
      <Touchable
        aria-label={t(isPlaying ? 'transport.pause' : 'transport.play')}
        isDisabled={isDisabled}
        style={styles.playButton}
        onPress={() => (isPlaying ? controller.pause() : controller.play(stopTimes))}
      >
        <PlayIcon size={22} color={colors.background} fill={colors.background} />
      </Touchable>
      <StepButton
        controller={controller}
        direction={1}
        icon={StepForward}
        label={t('transport.nextFrame')}
        isDisabled={isDisabled}
      />
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  side: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
  rateButton: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 72,
    height: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  playButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));

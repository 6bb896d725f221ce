import { ActivityIndicator, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, useTheme } from '../../theme';

/** A shutter button. `shape` is `photo`, `record` or `stop`. */
export function RecordButton({ label, shape, icon: Icon, isBusy, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useAdapters();

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={styles.ring}
      onPress={handlePress}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <View style={[styles.record, styles[shape]]}>
          {Icon && shape !== 'stop' && <Icon size={26} color={colors.onPrimary} />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 76,
    height: 76,
    borderWidth: 4,
    borderColor: isDark ? colors.text : colors.border,
    backgroundColor: isDark ? colors.scrim : colors.surface,
    borderRadius: radii.pill,
  },
  record: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
  photo: { backgroundColor: colors.text },
  stop: { width: 30, height: 30, borderRadius: 7 },
}));

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { useTheme } from '../../theme';

/** Covers a viewer with a spinner, or with a bar once `progressRatio` is above 0. */
export function LoadingIndicator({ progressRatio = 0 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.overlay}>
      {progressRatio > 0 ? (
        <View style={styles.bar}>
          <ProgressBar label={t('loading')} value={Math.round(progressRatio * 100)} max={100} />
        </View>
      ) : (
        <ActivityIndicator aria-label={t('loading')} size="large" color={colors.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  bar: { width: 160 },
});

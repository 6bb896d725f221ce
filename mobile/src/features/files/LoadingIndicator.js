import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';

/** Covers a viewer with a spinner, or with a bar once `progressRatio` is above 0. */
export function LoadingIndicator({ progressRatio = 0 }) {
  const { t } = useTranslation();

  return (
    <View style={styles.overlay}>
      {progressRatio > 0 ? (
        <View style={styles.bar}>
          <ProgressBar label={t('loading')} value={Math.round(progressRatio * 100)} max={100} />
        </View>
      ) : (
        <Spinner size="large" colorName="text" />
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

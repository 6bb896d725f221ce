import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme';

/** "W" or "L" on a tile. */
export function OutcomeMark({ won, isSmall = false }) {
  const { t } = useTranslation('results');
  const { foreground, background } = useTheme().colors.tones[won ? 'success' : 'danger'];
  const outcome = won ? 'win' : 'loss';

  return (
    <View style={[styles.tile, isSmall ? styles.small : styles.regular, { backgroundColor: background }]}>
      <Text
        aria-label={t(`outcomes.${outcome}`)}
        variant={isSmall ? 'micro' : 'bodyStrong'}
        style={{ color: foreground }}
      >
        {t(`outcomeInitials.${outcome}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { minWidth: 34, minHeight: 34, borderRadius: 10 },
  small: { minWidth: 22, minHeight: 22, borderRadius: 7 },
});

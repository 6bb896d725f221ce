import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';

// The Google Calendar app cannot add a calendar by its address; its website can.
const STEP_KEYS = Platform.select({ ios: ['subscribe', 'paste'], default: ['copy', 'website', 'sync'] });

/** Shows a new `url`, and how to subscribe to it on this phone. */
export function AddressCard({ url }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="bodyStrong">
          {t('address.title')}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('address.note')}
        </Text>
      </View>
      <View style={styles.address}>
        <Text selectable variant="caption" numberOfLines={1}>
          {url}
        </Text>
      </View>
      {STEP_KEYS.map((key, index) => (
        <View key={key} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <Text variant="badge" tone="link">
              {index + 1}
            </Text>
          </View>
          <Text variant="caption" style={styles.stepText}>
            {t(`steps.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  address: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.muted },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 24,
    minHeight: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  stepText: { flex: 1, paddingTop: 3 },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme';

export function RosterProgress({ markedCount, playerCount, onMarkRestPresent }) {
  const { t } = useTranslation('attendance');
  const { haptics } = useAdapters();
  const label = t('roster.progress', { count: markedCount, playerCount });

  function handlePress() {
    haptics.playSelection();
    onMarkRestPresent();
  }

  return (
    <View>
      <View style={styles.row}>
        <Text variant="bodyStrong" isTabular>
          {label}
        </Text>
        {markedCount < playerCount && (
          <Button
            variant="link"
            label={t(markedCount === 0 ? 'roster.markAllPresent' : 'roster.markRestPresent')}
            onPress={handlePress}
          />
        )}
      </View>
      <ProgressBar label={label} value={markedCount} max={playerCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});

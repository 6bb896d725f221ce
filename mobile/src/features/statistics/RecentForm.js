import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { OutcomeMark } from '../results/OutcomeMark';

/** `outcomes` holds the `won` of the last matches, latest first. */
export function RecentForm({ outcomes, isSmall }) {
  const { t } = useTranslation('statistics');
  const names = outcomes.map((won) => t(won ? 'results:outcomes.win' : 'results:outcomes.loss'));

  return (
    <View
      accessible
      role="img"
      aria-label={t('recentForm.label', { outcomes: names.join(', ') })}
      style={styles.row}
    >
      {outcomes.map((won, index) => (
        <OutcomeMark key={index} won={won} isSmall={isSmall} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
});

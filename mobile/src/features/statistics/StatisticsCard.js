import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { DisclosureLabel } from '../../components/DisclosureLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { formatRate } from '../../utils/numbers';
import { RecentForm } from './RecentForm';

export function StatisticsCard({ playerId, statistics }) {
  const { t } = useTranslation('statistics');
  const styles = useStyles();
  const navigation = useNavigation();
  const { wins, losses, recent_form } = statistics;

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure value={wins} label={t('wins', { count: wins })} />
        <Figure value={losses} label={t('losses', { count: losses })} />
        <Figure value={formatRate(statistics.win_rate)} label={t('winRate')} />
      </View>
      {recent_form.length > 0 && (
        <Touchable style={styles.link} onPress={() => navigation.navigate('Statistics', { playerId })}>
          <RecentForm isSmall outcomes={recent_form} />
          <DisclosureLabel label={t('title')} />
        </Touchable>
      )}
    </Card>
  );
}

function Figure({ value, label }) {
  const styles = useStyles();

  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.figure}>
      <Text variant="subtitle" isCentered>
        {value}
      </Text>
      <Text variant="caption" tone="secondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 0 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.md },
  figure: { flexGrow: 1, minWidth: '30%' },
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

import { useNavigation } from '@react-navigation/native';
import { getRankingTrend } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DisclosureLabel } from '../../components/DisclosureLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';
import { formatPoints, formatRankingLabel } from './formatters';
import { RankingChart } from './RankingChart';
import { TrendBadge } from './TrendBadge';

/** `entries` has at least one ranking entry, latest first. */
export function RankingCard({ playerId, entries }) {
  const { t } = useTranslation('rankings');
  const navigation = useNavigation();
  const [currentEntry] = entries;
  const chronologicalEntries = [...entries].reverse();
  const trend = getRankingTrend(chronologicalEntries);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Rankings', { playerId })}>
        <View style={styles.row}>
          <Text variant="caption" tone="secondary">
            {[t('title'), formatPoints(currentEntry)].filter(Boolean).join(' · ')}
          </Text>
          <DisclosureLabel label={t('history.link')} />
        </View>
        <View style={styles.row}>
          <Text variant="display">{formatRankingLabel(currentEntry.ranking)}</Text>
          {trend ? <TrendBadge {...trend} /> : <Badge tone="info" label={t('first')} />}
        </View>
      </Touchable>
      <RankingChart entries={chronologicalEntries} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

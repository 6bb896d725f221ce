import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatRate } from '../../utils/numbers';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { ResultRow } from '../results/ResultRow';
import { formatSeason, formatWinsAndLosses } from './formatters';
import { RecentForm } from './RecentForm';
import { WinRateHero } from './WinRateHero';

const OPPONENT_LEVELS = ['higher', 'equal', 'lower'];

/** The `statistics` of `season`, or of all results without it. They count at least one match. */
export function StatisticsDetails({ playerId, season, statistics }) {
  const { t } = useTranslation('statistics');
  const { isSpecialist } = usePlayerPermissions(playerId);
  const { recent_form, best_win, against, seasons } = statistics;

  return (
    <>
      <WinRateHero statistics={statistics} />
      <Card style={styles.formCard}>
        <View>
          <Text variant="bodyStrong">{t('recentForm.title')}</Text>
          <Text variant="caption" tone="secondary">
            {t('recentForm.order')}
          </Text>
        </View>
        <RecentForm outcomes={recent_form} />
      </Card>
      {best_win && (
        <>
          <SectionHeader title={t('bestWin')} />
          <ListGroup>
            <ResultRow result={best_win} />
          </ListGroup>
        </>
      )}
      {!isSpecialist && (
        <>
          <SectionHeader title={t('against.title')} />
          <ListGroup>
            {OPPONENT_LEVELS.map((level) => (
              <TotalsRow key={level} title={t(`against.${level}`)} totals={against[level]} />
            ))}
          </ListGroup>
          <Text variant="caption" tone="secondary">
            {t('against.note')}
          </Text>
        </>
      )}
      {!season && seasons.length > 1 && (
        <>
          <SectionHeader title={t('bySeason')} />
          <ListGroup>
            {seasons.map((totals) => (
              <TotalsRow key={totals.season} title={formatSeason(totals.season)} totals={totals} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

function TotalsRow({ title, totals }) {
  const { t } = useTranslation('statistics');
  const description = totals.win_rate === null ? t('noMatches') : formatWinsAndLosses(totals);
  const winRate = formatRate(totals.win_rate);

  return (
    <View accessible role="group" aria-label={[title, description, winRate].join(', ')} style={styles.totals}>
      <View style={styles.totalsLine}>
        <View style={styles.totalsTexts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        </View>
        <Text variant="heading">{winRate}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar value={totals.wins} max={totals.wins + totals.losses} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  formCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  totals: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
  totalsLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  totalsTexts: { flex: 1 },
});

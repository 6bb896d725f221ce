import { formatDisplayScore, formatRound, getSeasonRange, isDateInRange } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing } from '../../theme';
import { formatNonBreakingDate, formatShortDate, getTodayDate } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { formatRankingLabel } from '../rankings/formatters';
import { OutcomeMark } from './OutcomeMark';

function formatMatchDate(date) {
  const isThisSeason = isDateInRange(date, getSeasonRange(getTodayDate()));
  return isThisSeason ? formatShortDate(date) : formatNonBreakingDate(date);
}

/** A row of a ListGroup or a QueryList. On a narrow screen, the score and the date take a third line. */
export function ResultRow({ result, isRoundTitle = false, onPress }) {
  const { t, i18n } = useTranslation('results');
  const isNarrowScreen = useIsNarrowScreen();
  const Container = onPress ? Touchable : View;
  const date = formatMatchDate(result.date);
  const round = result.round && formatRound(result.round, i18n.language);
  const details = [
    !isRoundTitle && round,
    result.opponent_ranking && t('versus', { ranking: formatRankingLabel(result.opponent_ranking) }),
    !isNarrowScreen && date,
  ].filter(Boolean);
  const score = (
    <Text variant="label" isTabular style={styles.score}>
      {formatDisplayScore(result.score, i18n.language)}
    </Text>
  );

  return (
    <Container accessible style={styles.row} onPress={onPress}>
      <OutcomeMark won={result.won} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" style={styles.title}>
            {(isRoundTitle ? round : result.event_name) ?? t('untitled')}
          </Text>
          {!isNarrowScreen && score}
        </View>
        {details.length > 0 && (
          <Text variant="caption" tone="secondary">
            {details.join(' · ')}
          </Text>
        )}
        {isNarrowScreen && (
          <View style={[styles.line, styles.wrapping]}>
            {score}
            <Text variant="caption" tone="secondary">
              {date}
            </Text>
          </View>
        )}
        <OrganisationLabel record={result} />
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flex: 1, minWidth: '35%' },
  score: { flexShrink: 1 },
});

import { formatDisplayScore, formatScore, getLeadingSide } from '@tamis/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing, typography, useTheme } from '../../theme';

const BLANK_SCORE = { sets: [{ games: ['–', '–'] }, { games: ['–', '–'] }], ending: null };

/** Shows a parsed `score`, or blanks without one. The player is side 0; `won` is null until it is known. */
export function Scoreboard({ playerName, score, won }) {
  const { t, i18n } = useTranslation('results');
  const styles = useStyles();
  const name = playerName ?? t('scoreboard.player');
  const rowProps = score ? { ...score, won } : { ...BLANK_SCORE, won: null };
  const label = score
    ? t('scoreboard.label', { name, score: formatDisplayScore(formatScore(score), i18n.language) })
    : t('scoreboard.blank');

  return (
    <View accessible role="img" aria-label={label} style={styles.board}>
      <SideRow side={0} name={name} {...rowProps} />
      <View style={styles.divider} />
      <SideRow side={1} name={t('scoreboard.opponent')} {...rowProps} />
    </View>
  );
}

function SideRow({ side, name, sets, ending, won }) {
  const { t } = useTranslation('results');
  const styles = useStyles();
  const { colors } = useTheme();
  const isWinner = won === (side === 0);
  const endingName = ending && t(`endings.${ending}`);

  return (
    <View style={styles.row}>
      <View style={styles.identity}>
        <Text variant={isWinner ? 'bodyStrong' : 'body'} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {isWinner && <Trophy size={16} color={colors.link} />}
        {!isWinner && ending && (
          <Text variant="caption" tone="secondary">
            {won === null ? t('scoreboard.possibleEnding', { ending: endingName }) : endingName}
          </Text>
        )}
      </View>
      {sets.map(({ games, tiebreakPoints }, index) => {
        const isLeading = getLeadingSide(games) === side;
        return (
          <View key={index} style={styles.set}>
            <Text
              variant="heading"
              tone={isLeading ? 'default' : 'secondary'}
              isTabular
              style={!isLeading && styles.trailingGames}
            >
              {games[side]}
            </Text>
            {!isLeading && tiebreakPoints !== undefined && (
              <Text variant="micro" tone="secondary" style={styles.tiebreak}>
                {tiebreakPoints}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  board: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  divider: { height: 1, backgroundColor: colors.borderStrong },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  identity: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  set: { alignItems: 'center', minWidth: 32 },
  trailingGames: { fontFamily: typography.body.fontFamily },
  tiebreak: { position: 'absolute', top: -2, left: '70%', width: 24 },
}));

import { RANKINGS_BY_SERIES } from '@tamis/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { formatRankingLabel } from './formatters';

const CELL_MARGIN = 3;

/** Picks one ranking of the French scale. */
export function RankingSheet({ isOpen, title, value, onChange, onClose }) {
  const { t } = useTranslation('rankings');
  const [isExpanded, setIsExpanded] = useState(false);
  // The 100 national numbers are collapsed by default, because they rarely apply to juniors.
  const hasNationalNumbers = isExpanded || RANKINGS_BY_SERIES.national.includes(value);
  const seriesNames = Object.keys(RANKINGS_BY_SERIES).filter(
    (name) => name !== 'national' || hasNationalNumbers,
  );

  function selectRanking(ranking) {
    onChange(ranking);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      {seriesNames.map((name) => (
        <SeriesGrid key={name} seriesName={name} value={value} onSelect={selectRanking} />
      ))}
      {!hasNationalNumbers && (
        <Button variant="link" label={t('showNationalNumbers')} onPress={() => setIsExpanded(true)} />
      )}
    </Sheet>
  );
}

function SeriesGrid({ seriesName, value, onSelect }) {
  const { t } = useTranslation('rankings');
  const styles = useStyles();
  const title = t(`series.${seriesName}`);

  return (
    <View role="radiogroup" aria-label={title}>
      <Text variant="captionStrong" tone="secondary">
        {title}
      </Text>
      <View style={styles.grid}>
        {RANKINGS_BY_SERIES[seriesName].map((ranking) => (
          <Touchable
            key={ranking}
            role="radio"
            aria-checked={ranking === value}
            style={[styles.cell, seriesName === 'colours' ? styles.wordCell : styles.numberCell]}
            onPress={() => onSelect(ranking)}
          >
            <View style={[styles.option, ranking === value && styles.selectedOption]}>
              <Text
                variant="label"
                tone={ranking === value ? 'onPrimary' : 'default'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {formatRankingLabel(ranking)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_MARGIN, marginTop: spacing.xs },
  cell: { padding: CELL_MARGIN },
  wordCell: { flexGrow: 1 },
  numberCell: { width: '16.66%' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
  selectedOption: { backgroundColor: colors.primary },
}));

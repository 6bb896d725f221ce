import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { useTheme } from '../../theme';
import { formatRankingLabel } from './formatters';

export function RankingBadge({ ranking }) {
  const { t } = useTranslation('rankings');
  const levelColor = useTheme().colors.levels[ranking];
  const label = formatRankingLabel(ranking);

  return (
    <View accessible aria-label={t('badge', { ranking: label })}>
      <Badge tone={levelColor ? 'neutral' : 'info'} dotColor={levelColor} label={label} />
    </View>
  );
}

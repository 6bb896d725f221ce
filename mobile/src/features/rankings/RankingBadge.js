import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { formatRankingLabel } from './formatters';

export function RankingBadge({ ranking }) {
  const { t } = useTranslation('rankings');
  const label = formatRankingLabel(ranking);

  return (
    <View accessible aria-label={t('badge', { ranking: label })}>
      <Badge tone="info" label={label} />
    </View>
  );
}

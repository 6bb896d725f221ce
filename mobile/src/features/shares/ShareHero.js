import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { RecordTitle } from '../../components/RecordTitle';
import { Text } from '../../components/Text';
import { formatShareStatus } from './formatters';

/** Says whether the organisation follows the player, and who in it. */
export function ShareHero({ share, player }) {
  const { t } = useTranslation('shares');

  return (
    <HeroCard>
      <Badge tone={share.status === 'active' ? 'accent' : 'neutral'} label={formatShareStatus(share)} />
      <RecordTitle tone="onHero">{share.organisation_name}</RecordTitle>
      <Text variant="caption" tone="onHeroSecondary">
        {t(`summaries.${share.status}`, { name: player.first_name })}
      </Text>
    </HeroCard>
  );
}

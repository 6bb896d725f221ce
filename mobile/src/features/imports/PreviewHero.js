import Link2 from 'lucide-react-native/icons/link-2';
import Repeat from 'lucide-react-native/icons/repeat';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import { formatCounts } from './formatters';
import { countSavedPlayers } from './previewLists';

export function PreviewHero({ summary }) {
  const { t } = useTranslation('imports');
  const playerCount = countSavedPlayers(summary);

  if (playerCount === 0) {
    return (
      <HeroCard>
        <Text role="heading" variant="title" tone="onHero">
          {t('preview.nothingToSave')}
        </Text>
        <Text variant="bodyStrong" tone="onHero">
          {formatCounts({
            'counts.unchanged': summary.unchanged_count,
            'counts.invalid': summary.invalid_count,
          })}
        </Text>
      </HeroCard>
    );
  }

  const additions = [
    { name: 'accounts', icon: UsersRound, count: summary.new_account_count },
    { name: 'links', icon: Link2, count: summary.new_link_count },
    { name: 'enrolments', icon: Repeat, count: summary.new_enrolment_count },
  ].filter(({ count }) => count > 0);

  return (
    <HeroCard>
      <Badge tone="accent" label={t('preview.unsaved')} />
      <Text role="heading" variant="display" tone="onHero">
        {t('counts.players', { count: playerCount })}
      </Text>
      <Text variant="bodyStrong" tone="onHero">
        {formatCounts({ 'counts.new': summary.new_count, 'counts.changed': summary.changed_count })}
      </Text>
      {additions.map(({ name, icon, count }) => (
        <IconLabel key={name} icon={icon} tone="onHeroSecondary" label={t(`counts.${name}`, { count })} />
      ))}
    </HeroCard>
  );
}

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
  const statusText = formatCounts({
    'counts.new': summary.new_count,
    'counts.changed': summary.changed_count,
    'counts.unchanged': summary.unchanged_count,
    'counts.invalid': summary.invalid_count,
  });
  const familyText = formatCounts({
    'counts.accounts': summary.new_account_count,
    'counts.links': summary.new_link_count,
  });

  return (
    <HeroCard>
      <Badge tone="accent" label={t('preview.unsaved')} />
      <Text role="heading" variant={playerCount > 0 ? 'display' : 'title'} tone="onHero">
        {playerCount > 0 ? t('counts.players', { count: playerCount }) : t('preview.nothingToSave')}
      </Text>
      <Text variant="bodyStrong" tone="onHero">
        {statusText}
      </Text>
      {familyText !== '' && <IconLabel icon={UsersRound} tone="onHeroSecondary" label={familyText} />}
      {summary.new_enrolment_count > 0 && (
        <IconLabel
          icon={Repeat}
          tone="onHeroSecondary"
          label={t('counts.enrolments', { count: summary.new_enrolment_count })}
        />
      )}
    </HeroCard>
  );
}

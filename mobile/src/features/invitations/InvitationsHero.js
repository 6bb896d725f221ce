import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';

export function InvitationsHero({ progress: { not_invited_count, invited_count, active_count } }) {
  const { t } = useTranslation('invitations');
  const totalCount = not_invited_count + invited_count + active_count;
  const hasUninvited = not_invited_count > 0;

  return (
    <HeroCard>
      <Text role="heading" variant="title" tone="onHero">
        {hasUninvited
          ? t('notInvitedCount', { count: not_invited_count })
          : t('invitedCount', { count: invited_count })}
      </Text>
      <Text tone="onHero">{hasUninvited ? t('notInvitedHint') : t('invitedHint')}</Text>
      <IconLabel
        icon={UserRoundCheck}
        tone="onHeroSecondary"
        label={t('activeCount', { count: active_count, totalCount })}
      />
    </HeroCard>
  );
}

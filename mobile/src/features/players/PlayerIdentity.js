import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { PERSON_HEADER_AVATAR_SIZE, PersonHeader } from '../../components/PersonHeader';
import { useAccount } from '../../services/accountStore';
import { formatAge } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { RankingBadge } from '../rankings/RankingBadge';
import { PlayerAvatar } from './PlayerAvatar';

const MIN_HIGHLIGHTED_ATTENDANCE_RATE = 80;

function formatSubtitle({ birth_date, org_id, organisation_name, classes }, account) {
  const affiliation = org_id === account.org_id ? classes?.[0]?.title : organisation_name;
  return [birth_date && formatAge(birth_date), affiliation].filter(Boolean).join(' · ');
}

export function PlayerIdentity({
  player,
  avatar = <PlayerAvatar player={player} size={PERSON_HEADER_AVATAR_SIZE} />,
}) {
  const { t } = useTranslation('profile');
  const account = useAccount();
  const rate = player.attendance_rate ?? null;

  return (
    <PersonHeader avatar={avatar} name={formatFullName(player)} subtitle={formatSubtitle(player, account)}>
      {player.archived_at && <Badge tone="warning" label={t('players:archived')} />}
      {player.ranking && <RankingBadge ranking={player.ranking} />}
      {rate !== null && (
        <Badge
          tone={rate >= MIN_HIGHLIGHTED_ATTENDANCE_RATE ? 'success' : 'info'}
          label={t('attendance.badge', { rate })}
        />
      )}
    </PersonHeader>
  );
}

import Cake from 'lucide-react-native/icons/cake';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../utils/dates';
import { formatNameList } from '../../utils/names';

/** The part of a player's record that only assigned staff read. Other coaches are told why it is missing. */
export function PlayerDetails({ player }) {
  const { t } = useTranslation('players');
  const guardianNames = player.guardians?.map((guardian) => guardian.display_name);

  if (!player.has_full_record) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Lock} tone="neutral" />}
          title={t('reduced.title')}
          subtitle={t('reduced.message', { name: player.first_name })}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Cake} />}
        title={formatDate(player.birth_date)}
        subtitle={t('details.birthDate')}
      />
      <ListRow
        leading={<IconTile icon={UserRound} />}
        title={player.club_coach_name ?? t('details.noClubCoach')}
        subtitle={t('details.clubCoach')}
      />
      {guardianNames && (
        <ListRow
          leading={<IconTile icon={UsersRound} />}
          title={formatNameList(guardianNames, guardianNames.length) || t('details.noGuardians')}
          subtitle={t('details.guardians')}
        />
      )}
    </ListGroup>
  );
}

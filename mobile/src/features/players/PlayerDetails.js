import Cake from 'lucide-react-native/icons/cake';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatDate } from '../../utils/dates';
import { formatNameList } from '../../utils/names';

/** The part of a player's record that only assigned staff read. Other coaches are told why it is missing. */
export function PlayerDetails({ player }) {
  const { t } = useTranslation('players');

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
    <>
      <SectionHeader title={t('details.title')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Cake} />}
          title={formatDate(player.birth_date)}
          subtitle={t('details.birthDate')}
        />
        <ClubCoachRow player={player} />
        {player.guardians && <GuardiansRow guardians={player.guardians} />}
      </ListGroup>
    </>
  );
}

export function ClubCoachRow({ player }) {
  const { t } = useTranslation('players');
  return (
    <ListRow
      leading={<IconTile icon={UserRound} />}
      title={player.club_coach_name ?? t('details.noClubCoach')}
      subtitle={t('details.clubCoach')}
    />
  );
}

export function GuardiansRow({ guardians }) {
  const { t } = useTranslation('players');
  const names = guardians.map((guardian) => guardian.display_name);
  return (
    <ListRow
      leading={<IconTile icon={House} />}
      title={formatNameList(names, Infinity) || t('details.noGuardians')}
      subtitle={t('details.guardians')}
    />
  );
}

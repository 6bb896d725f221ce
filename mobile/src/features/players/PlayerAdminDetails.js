import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import Siren from 'lucide-react-native/icons/siren';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../utils/dates';

/** The fields of the player form. Each row opens that form. */
export function PlayerAdminDetails({ player }) {
  const { t } = useTranslation('playerAdmin');
  const navigation = useNavigation();
  const emergencyContact = [player.emergency_name, player.emergency_phone].filter(Boolean).join('\n');

  function openForm() {
    navigation.navigate('EditPlayer', { playerId: player.id });
  }

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Cake} />}
        title={t('fields.birthDate')}
        subtitle={formatDate(player.birth_date)}
        onPress={openForm}
      />
      <ListRow
        leading={<IconTile icon={UserRound} />}
        title={t('fields.clubCoach')}
        subtitle={player.club_coach_name ?? t('notSet')}
        onPress={openForm}
      />
      <ListRow
        leading={<IconTile icon={Siren} tone="danger" />}
        title={t('fields.emergencyContact')}
        subtitle={emergencyContact || t('notSet')}
        onPress={openForm}
      />
    </ListGroup>
  );
}

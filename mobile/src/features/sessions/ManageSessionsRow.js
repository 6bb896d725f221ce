import { useNavigation } from '@react-navigation/native';
import { MANAGER_ROLES } from '@tamis/domain';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../services/accountStore';

/** Opens session management. Renders nothing for an account that is not a manager. */
export function ManageSessionsRow() {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const { role } = useAccount();

  if (!MANAGER_ROLES.includes(role)) return null;
  return (
    <ListGroup>
      <ListRow
        title={t('manage')}
        subtitle={t('manageDescription')}
        leading={<IconTile icon={CalendarCog} />}
        onPress={() => navigation.navigate('Sessions')}
      />
    </ListGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import { ADMIN_ROLES } from '@tamis/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../services/accountStore';

/** Renders only for an admin of the player's home organisation. */
export function EditPlayerButton({ player }) {
  const { t } = useTranslation('playerAdmin');
  const navigation = useNavigation();
  const account = useAccount();

  if (!ADMIN_ROLES.includes(account.role) || account.org_id !== player.org_id) return null;
  return (
    <IconButton
      icon={Pencil}
      label={t('edit.title')}
      onPress={() => navigation.navigate('EditPlayer', { playerId: player.id })}
    />
  );
}

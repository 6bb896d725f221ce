import { useNavigation } from '@react-navigation/native';
import { ADMIN_ROLES } from '@tamis/domain';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../services/accountStore';

/** Renders only for an admin of the player's home organisation. */
export function ManagePlayerButton({ player }) {
  const { t } = useTranslation('playerAdmin');
  const navigation = useNavigation();
  const account = useAccount();

  if (!ADMIN_ROLES.includes(account.role) || account.org_id !== player.org_id) return null;
  return (
    <IconButton
      icon={Settings2}
      label={t('manage')}
      onPress={() => navigation.navigate('PlayerAdmin', { playerId: player.id })}
    />
  );
}

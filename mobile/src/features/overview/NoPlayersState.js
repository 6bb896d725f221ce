import { useNavigation } from '@react-navigation/native';
import { ADMIN_ROLES } from '@tamis/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../../services/accountStore';

export function NoPlayersState() {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const { organisation, role } = useAccount();
  const isClub = organisation.type === 'club';

  return (
    <EmptyState
      icon={ChartColumn}
      title={t('empty.title')}
      message={isClub ? t('empty.clubMessage') : t('empty.sharedMessage')}
      actionLabel={t('playerAdmin:add')}
      onAction={isClub && ADMIN_ROLES.includes(role) ? () => navigation.navigate('NewPlayer') : undefined}
    />
  );
}

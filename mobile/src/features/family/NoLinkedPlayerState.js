import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../../services/accountStore';

export function NoLinkedPlayerState() {
  const { t } = useTranslation('family');
  const { organisation } = useAccount();

  return (
    <EmptyState
      icon={UsersRound}
      title={t('noPlayer.title')}
      message={t('noPlayer.message', { organisation: organisation.name })}
    />
  );
}

import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../../services/accountStore';
import { useCloseLinkScreen } from './hooks';

export function ExpiredLinkState({ message }) {
  const { t } = useTranslation('auth');
  const account = useAccount();
  const closeLinkScreen = useCloseLinkScreen();
  return (
    <EmptyState
      icon={Link2Off}
      tone="warning"
      title={t('link.expiredTitle')}
      message={message}
      actionLabel={account ? t('link.backToApp') : t('backToSignIn')}
      onAction={closeLinkScreen}
    />
  );
}

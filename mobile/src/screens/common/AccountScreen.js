import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AccountSettings } from '../../features/me/AccountSettings';

export function AccountScreen() {
  const { t } = useTranslation('me');
  return (
    <Screen isNetworkRequired isScrollable title={t('title')}>
      <AccountSettings />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AccountSettings } from '../../features/me/AccountSettings';
import { BellButton } from '../../features/notifications/BellButton';

export function ProfileScreen() {
  const { t } = useTranslation('tabs');
  return (
    <Screen isScrollable title={t('profile')} actions={<BellButton />}>
      <AccountSettings />
    </Screen>
  );
}

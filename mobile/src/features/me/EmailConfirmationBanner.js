import { useNavigation, useRoute } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAccount } from '../../services/accountStore';

// Activation and ResetPassword can concern another account than the signed-in one.
const EXCLUDED_ROUTE_NAMES = ['ConfirmEmail', 'Activation', 'ResetPassword'];

export function EmailConfirmationBanner() {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const route = useRoute();
  const account = useAccount();

  if (account.is_email_confirmed || EXCLUDED_ROUTE_NAMES.includes(route.name)) {
    return null;
  }
  return (
    <Banner
      icon={Mail}
      message={t('confirmEmail.banner')}
      actionLabel={t('confirmEmail.bannerAction')}
      onAction={() => navigation.navigate('ConfirmEmail')}
    />
  );
}

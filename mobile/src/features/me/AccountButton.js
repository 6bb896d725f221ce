import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../services/accountStore';
import { sizes } from '../../theme';

export function AccountButton() {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Touchable aria-label={t('title')} onPress={() => navigation.navigate('Account')}>
      <Avatar name={account.display_name} size={sizes.touchTarget} />
    </Touchable>
  );
}

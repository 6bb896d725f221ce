import { useNavigation } from '@react-navigation/native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** Opens the cancellation of several sessions of `date`. */
export function CancelSessionsButton({ date }) {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();

  return (
    <Button
      variant="secondary"
      icon={CloudRain}
      label={t('cancel.shortcut')}
      onPress={() => navigation.navigate('CancelSessions', { date })}
    />
  );
}

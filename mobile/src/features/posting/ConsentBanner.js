import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function ConsentBanner({ player }) {
  const { t } = useTranslation('posting');
  return (
    <Banner tone="warning" icon={CameraOff} message={t('consent.reason', { name: player.first_name })} />
  );
}

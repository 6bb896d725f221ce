import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { copyText } from '../../components/clipboard';
import { showToast } from '../../components/toast';

// Android opens a webcal address only if the user has installed an app for it.
const HAS_WEBCAL_HANDLER = Platform.OS === 'ios';

export function AddressButtons({ url }) {
  const { t } = useTranslation('calendar');

  function openCalendarApp() {
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast({ message: t('address.noApp') }),
    );
  }

  return (
    <ButtonRow>
      <Button
        variant={HAS_WEBCAL_HANDLER ? 'secondary' : 'primary'}
        icon={Copy}
        label={t('address.copy')}
        onPress={() => copyText(url, t('address.copied'))}
      />
      <Button
        variant={HAS_WEBCAL_HANDLER ? 'primary' : 'secondary'}
        icon={CalendarPlus}
        label={t('address.subscribe')}
        onPress={openCalendarApp}
      />
    </ButtonRow>
  );
}

import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { toDialString } from '../../utils/phone';

/** A row of a ListGroup. `player` is a player or an entry of a session's `players`. */
export function EmergencyContactRow({ player }) {
  const { t } = useTranslation('players');
  const { emergency_name: name, emergency_phone: phoneNumber } = player;

  // openURL rejects on a device without a dialler, such as a tablet.
  function callContact() {
    Linking.openURL(`tel:${toDialString(phoneNumber)}`).catch(() =>
      showToast({ message: t('emergency.callFailed', { phoneNumber }) }),
    );
  }

  if (!phoneNumber) {
    return (
      <ListRow
        leading={<IconTile icon={Siren} tone="neutral" />}
        title={name ?? t('emergency.missingTitle')}
        subtitle={t('emergency.missingMessage')}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={Siren} tone="danger" />}
      title={name ?? t('emergency.title')}
      subtitle={t('emergency.phone', { phoneNumber: phoneNumber.replaceAll(' ', '\u00a0') })}
      action={
        <IconButton
          icon={Phone}
          variant="link"
          label={t('emergency.call', { name: name ?? phoneNumber })}
          onPress={callContact}
        />
      }
    />
  );
}

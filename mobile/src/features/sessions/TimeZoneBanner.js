import { getCalendars } from 'expo-localization';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAccount } from '../../services/accountStore';

/** "New York" for "America/New_York". */
function formatTimeZone(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** Shows `messageKey`, given `deviceZone` and `organisationZone`, only when the two zones differ. */
export function TimeZoneBanner({ messageKey }) {
  const { t } = useTranslation();
  const organisationZone = useAccount().organisation.time_zone;
  const [{ timeZone: deviceZone }] = getCalendars();

  if (deviceZone === organisationZone) return null;
  const message = t(messageKey, {
    deviceZone: formatTimeZone(deviceZone),
    organisationZone: formatTimeZone(organisationZone),
  });
  return <Banner icon={Globe} message={message} />;
}

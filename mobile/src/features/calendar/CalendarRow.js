import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

export function CalendarRow() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon={CalendarSync} />}
      title={t('title')}
      subtitle={t('summary')}
      onPress={() => navigation.navigate('CalendarSubscription')}
    />
  );
}

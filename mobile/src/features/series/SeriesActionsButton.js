import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';
import { formatSeriesSlot } from './formatters';

export function SeriesActionsButton({ series }) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const params = { seriesId: series.id };

  const actions = [
    { label: t('edit.title'), icon: Pencil, onPress: () => navigation.navigate('EditSeries', params) },
    { label: t('roster.edit'), icon: Users, onPress: () => navigation.navigate('EditSeriesPlayers', params) },
    {
      label: t('end.title'),
      icon: CalendarOff,
      isDestructive: true,
      onPress: () => navigation.navigate('EndSeries', params),
    },
  ];

  return (
    <MenuButton
      label={t('detail.actions')}
      title={series.title}
      subtitle={formatSeriesSlot(series)}
      actions={actions}
    />
  );
}

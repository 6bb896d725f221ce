import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';
import { goBackIfFocused } from '../../utils/navigation';
import { formatSeriesSlot } from './formatters';
import { useDeleteSeries } from './hooks';

export function SeriesActionsButton({ series, hasEnded }) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const confirmDeletion = useDeleteSeries(series);
  const params = { seriesId: series.id };

  async function handleDelete() {
    if (await confirmDeletion()) goBackIfFocused(navigation);
  }

  const actions = [
    !hasEnded && {
      label: t('edit.title'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditSeries', params),
    },
    !hasEnded && {
      label: t('roster.edit'),
      icon: Users,
      onPress: () => navigation.navigate('EditSeriesPlayers', params),
    },
    {
      label: t('start.action'),
      icon: CalendarDays,
      onPress: () => navigation.navigate('EditSeriesStart', params),
    },
    !hasEnded && {
      label: t('end.title'),
      icon: CalendarOff,
      isDestructive: true,
      onPress: () => navigation.navigate('EndSeries', params),
    },
    { label: t('delete.action'), icon: Trash, isDestructive: true, onPress: handleDelete },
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

import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { formatSeriesSlot } from './formatters';

export function SeriesActionsButton({ series }) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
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
    <>
      <IconButton icon={Ellipsis} label={t('detail.actions')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title={series.title}
        subtitle={formatSeriesSlot(series)}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';

/** The header's add button, which offers a weekly series, a one-off session or a season's copy. */
export function PlanButton() {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();

  const actions = [
    {
      label: t('plan.series'),
      description: t('plan.seriesDescription'),
      icon: Repeat,
      onPress: () => navigation.navigate('NewSeries'),
    },
    {
      label: t('plan.session'),
      description: t('plan.sessionDescription'),
      icon: CalendarPlus,
      onPress: () => navigation.navigate('NewSession'),
    },
    {
      label: t('plan.copy'),
      description: t('plan.copyDescription'),
      icon: CopyPlus,
      onPress: () => navigation.navigate('CopySeries'),
    },
  ];

  return (
    <MenuButton
      icon={Plus}
      variant="primary"
      label={t('plan.title')}
      title={t('plan.title')}
      actions={actions}
    />
  );
}

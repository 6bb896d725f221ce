import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { ShortcutTile } from '../../components/ShortcutTile';

export function OverviewShortcut() {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();

  return (
    <ShortcutTile icon={ChartColumn} label={t('title')} onPress={() => navigation.navigate('Overview')} />
  );
}

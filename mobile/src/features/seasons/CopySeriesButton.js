import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useRecentSeries } from './hooks';

/** Renders nothing unless the organisation has series to copy. */
export function CopySeriesButton() {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const { data: seriesList = [] } = useRecentSeries();

  if (seriesList.length === 0) return null;
  return (
    <Button
      variant="link"
      icon={CopyPlus}
      label={t('plan.copy')}
      onPress={() => navigation.navigate('CopySeries')}
    />
  );
}

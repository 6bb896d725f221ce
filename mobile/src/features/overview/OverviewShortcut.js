import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function OverviewShortcut() {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={ChartColumn} />}
        title={t('title')}
        subtitle={t('summary')}
        onPress={() => navigation.navigate('Overview')}
      />
    </ListGroup>
  );
}

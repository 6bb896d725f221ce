import { useNavigation } from '@react-navigation/native';
import { getReviewQuarter } from '@tamis/domain';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getTodayDate } from '../../utils/dates';
import { formatQuarterName } from '../quarters/formatters';
import { useWorklistCounts } from './hooks';

export function WorklistShortcut() {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const quarter = getReviewQuarter(getTodayDate());
  const counts = useWorklistCounts({ quarter, is_assigned: false }).data;

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={FileText} />}
        title={t('worklist.title')}
        subtitle={
          counts?.total
            ? t('worklist.progress', { count: counts.published, total: counts.total })
            : formatQuarterName(quarter)
        }
        onPress={() => navigation.navigate('ReviewWorklist')}
      />
    </ListGroup>
  );
}

import { RESULT_WRITE_RULE } from '@tamis/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { usePlayerPermissions } from '../players/usePlayerPermissions';

export function NoResultsState({ playerId }) {
  const { t } = useTranslation('results');
  const { canCreate } = usePlayerPermissions(playerId, RESULT_WRITE_RULE);

  return (
    <EmptyState
      icon={Trophy}
      title={t('empty.title')}
      message={t(canCreate ? 'empty.writerMessage' : 'empty.readerMessage')}
    />
  );
}

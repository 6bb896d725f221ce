import { PHYSICAL_PROGRAMME_WRITE_RULE } from '@tamis/domain';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { ProgrammeCard } from './ProgrammeCard';

/** The physical programme of each organisation that follows `player`. */
export function ProgrammeList({ player, query }) {
  const { t } = useTranslation('training');
  const { canCreate, canDelete } = usePlayerPermissions(player.id, PHYSICAL_PROGRAMME_WRITE_RULE);
  const messageKey = canCreate ? 'programmes.emptyStaffMessage' : 'programmes.emptyFamilyMessage';

  return (
    <QueryList
      query={query}
      isGrouped={false}
      empty={
        <EmptyState
          icon={Dumbbell}
          title={t('programmes.emptyTitle')}
          message={t(messageKey, { name: player.first_name })}
        />
      }
      renderItem={({ item }) => <ProgrammeCard programme={item} canDelete={canDelete(item)} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Centres the empty and error states.
  content: { flexGrow: 1 },
});

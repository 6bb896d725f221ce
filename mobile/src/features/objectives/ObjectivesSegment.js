import { useNavigation } from '@react-navigation/native';
import { getQuarter, listUnfinishedItems, OBJECTIVE_WRITE_RULE } from '@tamis/domain';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { getTodayDate } from '../../utils/dates';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { formatQuarterName } from '../quarters/formatters';
import { useObjectives } from './hooks';
import { ObjectiveCard } from './ObjectiveCard';

/** The latest quarter first and, within a quarter, the account's own organisation. */
function sortObjectives(objectives, account) {
  const getOrganisationRank = ({ org_id }) => (org_id === account.org_id ? 0 : 1);
  return [...objectives].sort(
    (first, second) =>
      second.quarter.localeCompare(first.quarter) || getOrganisationRank(first) - getOrganisationRank(second),
  );
}

/** Starts the current quarter from the unfinished items of `objective`, once its own quarter has ended. */
function CarryOverButton({ objective }) {
  const { t } = useTranslation('objectives');
  const navigation = useNavigation();
  const quarter = getQuarter(getTodayDate());
  const initialItems = listUnfinishedItems(objective);

  if (objective.quarter >= quarter || initialItems.length === 0) return null;
  return (
    <Button
      variant="secondary"
      label={t('carryOver', { count: initialItems.length })}
      style={styles.carryOver}
      onPress={() =>
        navigation.navigate('EditObjectives', { playerId: objective.player_id, quarter, initialItems })
      }
    />
  );
}

export function ObjectivesSegment({ player }) {
  const { t } = useTranslation('objectives');
  const { canCreate, canEdit } = usePlayerPermissions(player.id, OBJECTIVE_WRITE_RULE);
  const objectivesQuery = useObjectives(player.id);
  const objectives = sortObjectives(objectivesQuery.data ?? [], useAccount());
  const latestEditableObjective = objectives.find(canEdit);

  return (
    <QueryList
      query={objectivesQuery}
      items={objectives}
      isGrouped={false}
      getSectionTitle={(objective) => formatQuarterName(objective.quarter)}
      empty={
        <EmptyState
          icon={Target}
          title={t('empty.title')}
          message={t(canCreate ? 'empty.coachMessage' : 'empty.message', { name: player.first_name })}
        />
      }
      renderItem={({ item: objective }) => (
        <ObjectiveCard
          key={objective.id}
          objective={objective}
          objectives={objectives}
          canEdit={canEdit(objective)}
        >
          {objective === latestEditableObjective && <CarryOverButton objective={objective} />}
        </ObjectiveCard>
      )}
    />
  );
}

const styles = StyleSheet.create({
  carryOver: { marginBottom: spacing.sm },
});

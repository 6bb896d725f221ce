import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { useAchievements } from './hooks';
import { ObjectiveActionsButton } from './ObjectiveActionsButton';
import { ObjectiveItem } from './ObjectiveItem';

/** One organisation's objectives for a quarter. `objectives` is the list around it, if any. */
export function ObjectiveCard({ objective, objectives, canEdit, children }) {
  const { t } = useTranslation('objectives');
  const { haptics } = useAdapters();
  const { achievedItems, toggleItem } = useAchievements(objective);
  const summary = t('achievedCount', { count: achievedItems.length, total: objective.items.length });

  function handleToggle(item) {
    haptics.playSelection();
    toggleItem(item);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{summary}</Text>
          <OrganisationLabel record={objective} records={objectives} />
        </View>
        {canEdit && <ObjectiveActionsButton objective={objective} style={styles.menu} />}
      </View>
      <ProgressBar label={summary} value={achievedItems.length} max={objective.items.length} />
      <View>
        {objective.items.map((item) => (
          <ObjectiveItem
            key={item}
            item={item}
            isAchieved={achievedItems.includes(item)}
            onToggle={canEdit ? () => handleToggle(item) : undefined}
          />
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingBottom: spacing.xs },
  titles: { flex: 1, gap: 1 },
  menu: { marginRight: -spacing.md, marginVertical: -spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { getRankingTrend, RANKING_WRITE_RULE } from '@tamis/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { spacing } from '../../theme';
import { formatDate, formatShortDate } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { formatPoints, formatRankingLabel } from './formatters';
import { useDeleteRankingEntry, useRankingEntries } from './hooks';
import { TrendBadge } from './TrendBadge';

/** A player's ranking entries by year. It fills a Screen. */
export function RankingHistory({ playerId }) {
  const { t } = useTranslation('rankings');
  const entriesQuery = useRankingEntries(playerId);
  const { canCreate, canEdit } = usePlayerPermissions(playerId, RANKING_WRITE_RULE);
  const [openEntry, setOpenEntry] = useState(null);

  function renderEntry({ item: entry, index }) {
    const previousEntry = entriesQuery.data[index + 1];
    const stepCount = previousEntry ? getRankingTrend([previousEntry, entry]).stepCount : 0;
    const actionsButton = canEdit(entry) && (
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t('history.actions', { date: formatDate(entry.date) })}
        style={styles.actionsButton}
        onPress={() => setOpenEntry(entry)}
      />
    );

    return (
      <ListRow
        accessible
        title={formatRankingLabel(entry.ranking)}
        subtitle={[formatShortDate(entry.date), formatPoints(entry)].filter(Boolean).join(' · ')}
        figure={stepCount !== 0 && <TrendBadge stepCount={stepCount} />}
        action={actionsButton}
      >
        <OrganisationLabel record={entry} />
      </ListRow>
    );
  }

  return (
    <>
      <QueryList
        query={entriesQuery}
        getSectionTitle={(entry) => entry.date.slice(0, 4)}
        empty={
          <EmptyState
            icon={TrendingUp}
            title={t('empty.title')}
            message={t(canCreate ? 'empty.writerMessage' : 'empty.readerMessage')}
          />
        }
        renderItem={renderEntry}
      />
      {openEntry && <EntryActionSheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </>
  );
}

function EntryActionSheet({ entry, onClose }) {
  const { t } = useTranslation('rankings');
  const navigation = useNavigation();
  const deleteEntry = useDeleteRankingEntry();
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: t('delete.message'),
    successMessage: t('delete.success'),
    deleteRecord: () => deleteEntry.mutateAsync(entry.id),
  });

  const editAction = {
    label: t('edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('EditRanking', { entryId: entry.id }),
  };
  const deleteAction = {
    label: t('common:delete'),
    icon: Trash,
    isDestructive: true,
    onPress: confirmDeletion,
  };

  return (
    <ActionSheet
      isOpen
      title={t('badge', { ranking: formatRankingLabel(entry.ranking) })}
      subtitle={formatDate(entry.date)}
      actions={[editAction, deleteAction]}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  actionsButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { formatRound, parseScore, RESULT_WRITE_RULE } from '@tamis/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconLabel } from '../../components/IconLabel';
import { Sheet } from '../../components/Sheet';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { usePlayer } from '../players/hooks';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { formatRankingLabel } from '../rankings/formatters';
import { useDeleteResult } from './hooks';
import { Scoreboard } from './Scoreboard';

/** Shows `result` for as long as it is mounted. */
export function ResultSheet({ result, onClose }) {
  const { t, i18n } = useTranslation('results');
  const navigation = useNavigation();
  const { data: player } = usePlayer(result.player_id);
  const { canEdit, canDelete } = usePlayerPermissions(result.player_id, RESULT_WRITE_RULE);
  const deleteResult = useDeleteResult(result.id);
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: t('delete.message'),
    successMessage: t('delete.success'),
    deleteRecord: deleteResult.mutateAsync,
    onDeleted: onClose,
  });
  const round = result.round && formatRound(result.round, i18n.language);

  return (
    <Sheet
      isOpen
      title={result.event_name ?? t('untitled')}
      subtitle={[round, formatDate(result.date)].filter(Boolean).join(' · ')}
      accessory={
        result.won ? (
          <Badge tone="success" label={t('outcomes.win')} />
        ) : (
          <Badge tone="danger" label={t('outcomes.loss')} />
        )
      }
      onClose={onClose}
    >
      <Scoreboard playerName={player?.first_name} score={parseScore(result.score)} won={result.won} />
      <View style={styles.facts}>
        {result.opponent_ranking && (
          <IconLabel
            icon={TrendingUp}
            label={t('opponentRanking', { ranking: formatRankingLabel(result.opponent_ranking) })}
          />
        )}
        {result.author_name && (
          <IconLabel icon={UserRound} label={t('author', { name: result.author_name })} />
        )}
        <OrganisationLabel record={result} />
      </View>
      {canDelete(result) && (
        <View style={styles.actions}>
          <Button
            variant="danger"
            icon={Trash}
            label={t('common:delete')}
            isLoading={deleteResult.isPending}
            style={styles.action}
            onPress={confirmDeletion}
          />
          {canEdit(result) && (
            <Button
              icon={Pencil}
              label={t('common:edit')}
              style={styles.action}
              onPress={() => navigation.navigate('EditResult', { resultId: result.id })}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});

import { PHYSICAL_PROGRAMME_WRITE_RULE, TRAINING_LOG_WRITE_RULE } from '@tamis/domain';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { findOwnProgramme, usePhysicalProgrammes } from '../../features/physicalProgrammes/hooks';
import { ProgrammeList } from '../../features/physicalProgrammes/ProgrammeList';
import { useKnownPlayer } from '../../features/players/hooks';
import { usePlayerPermissions } from '../../features/players/usePlayerPermissions';
import { LogList } from '../../features/training/LogList';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { formatFullName } from '../../utils/names';

const SEGMENTS = ['logs', 'programmes'];

/** The route param `segment` is one of `SEGMENTS`. */
export function TrainingScreen({ navigation, route }) {
  const { t } = useTranslation('training');
  const { playerId, segment = 'logs' } = route.params;
  const account = useAccount();
  const child = account.players.find(({ id }) => id === playerId);
  const { player = child, playerQuery } = useKnownPlayer(child ? null : playerId);

  if (!child && !player?.has_full_record) {
    return (
      <Screen isScrollable title={t('title')}>
        {player ? (
          <EmptyState icon={Lock} title={t('restricted.title')} message={t('restricted.message')} />
        ) : (
          <QueryFallback query={playerQuery} />
        )}
      </Screen>
    );
  }
  // A share does not extend to the logs.
  const hasLogs = Boolean(child) || player.org_id === account.org_id;
  return (
    <PlayerTraining
      navigation={navigation}
      player={player}
      hasLogs={hasLogs}
      segment={hasLogs ? segment : 'programmes'}
    />
  );
}

function PlayerTraining({ navigation, player, hasLogs, segment }) {
  const { t } = useTranslation('training');
  const account = useAccount();
  const programmesQuery = usePhysicalProgrammes(player.id);
  const canLog = usePlayerPermissions(player.id, TRAINING_LOG_WRITE_RULE).canCreate;
  const canEditProgramme = usePlayerPermissions(player.id, PHYSICAL_PROGRAMME_WRITE_RULE).canCreate;

  function renderFooter() {
    if (segment === 'logs') {
      return (
        canLog && (
          <Button
            icon={Plus}
            label={t('logs.add')}
            onPress={() => navigation.navigate('TrainingLog', { player })}
          />
        )
      );
    }
    if (!canEditProgramme || !programmesQuery.data) return null;
    const hasProgramme = Boolean(findOwnProgramme(programmesQuery.data, account));
    return (
      <Button
        icon={hasProgramme ? Pencil : Plus}
        label={hasProgramme ? t('programmes.edit') : t('programmes.create')}
        onPress={() => navigation.navigate('PhysicalProgramme', { player })}
      />
    );
  }

  return (
    <Screen title={t('title')} subtitle={formatFullName(player)} footer={renderFooter()}>
      {hasLogs && (
        <View style={styles.segments}>
          <SegmentedControl
            label={t('title')}
            options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
            value={segment}
            onChange={(value) => navigation.setParams({ segment: value })}
          />
        </View>
      )}
      {segment === 'logs' ? (
        <LogList player={player} />
      ) : (
        <ProgrammeList player={player} query={programmesQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

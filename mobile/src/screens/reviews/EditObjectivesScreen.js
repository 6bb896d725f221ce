import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { useOwnObjectives } from '../../features/objectives/hooks';
import { ObjectiveRowFields } from '../../features/objectives/ObjectiveRowFields';
import { createRow, createSavedRow } from '../../features/objectives/rows';
import { UnfinishedItems } from '../../features/objectives/UnfinishedItems';
import { useObjectiveForm } from '../../features/objectives/useObjectiveForm';
import { useKnownPlayer } from '../../features/players/hooks';
import { formatQuarterName } from '../../features/quarters/formatters';
import { useAccount } from '../../services/accountStore';

function ObjectivesForm({ title, objectives, playerId, quarter, initialItems = [''] }) {
  const { t } = useTranslation('objectives');
  const objective = objectives.find((record) => record.quarter === quarter);
  // Not always the quarter just before: most clubs set nothing for the summer.
  const previousObjective = objectives.find((record) => record.quarter < quarter);
  const { form, rowArray, mergedObjective, saveRows } = useObjectiveForm({
    playerId,
    orgId: useAccount().org_id,
    quarter,
    objective,
    initialRows: objective ? objective.items.map(createSavedRow) : initialItems.map(createRow),
  });

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={formatQuarterName(quarter)}
      footerNote={!objective && t('form.note')}
      conflictMessage={
        mergedObjective &&
        t('form.merged', { name: mergedObjective.editor_name ?? t('remarks:formerAuthor') })
      }
      onSubmit={saveRows}
    >
      <ObjectiveRowFields rowArray={rowArray} />
      {previousObjective && <UnfinishedItems previousObjective={previousObjective} rowArray={rowArray} />}
    </FormScreen>
  );
}

/** Sets or edits a player's objectives for `quarter`. New ones start from `initialItems`, if given. */
export function EditObjectivesScreen({ route }) {
  const { t } = useTranslation('objectives');
  const { playerId } = route.params;
  const { player } = useKnownPlayer(playerId);
  const title = player ? t('form.title', { name: player.first_name }) : t('title');

  return (
    <RecordFormLoader query={useOwnObjectives(playerId)} title={title}>
      {(objectives) => <ObjectivesForm title={title} objectives={objectives} {...route.params} />}
    </RecordFormLoader>
  );
}

import { canNotifyAgain } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { showToast } from '../../components/toast';
import { ExercisesField } from '../../features/physicalProgrammes/ExercisesField';
import { usePhysicalProgrammes } from '../../features/physicalProgrammes/hooks';
import { useProgrammeEditor } from '../../features/physicalProgrammes/useProgrammeEditor';
import { useServerNow } from '../../services/serverClock';
import { formatFullName, formatNameList } from '../../utils/names';

/** Creates or edits the programme that the account's organisation has for the route param `player`. */
export function PhysicalProgrammeScreen({ navigation, route }) {
  const { t } = useTranslation('training');
  const { player } = route.params;

  return (
    <RecordFormLoader query={usePhysicalProgrammes(player.id)} title={t('editor.title')}>
      {(programmes) => <ProgrammeForm navigation={navigation} player={player} programmes={programmes} />}
    </RecordFormLoader>
  );
}

function ProgrammeForm({ navigation, player, programmes }) {
  const { t } = useTranslation('training');
  const now = useServerNow();
  const { form, fieldArray, baseProgramme, conflict, saveDraft } = useProgrammeEditor(player.id, programmes);

  function handleSuccess() {
    navigation.goBack();
    showToast({ message: t('editor.saved') });
  }

  function describeConflict({ editorName, removedNames }) {
    if (!baseProgramme) return t('conflict.deleted');
    const summary = t('conflict.merged', { name: editorName ?? t('conflict.unknownEditor') });
    if (removedNames.length === 0) return summary;
    return `${summary} ${t('conflict.removed', { names: formatNameList(removedNames, Infinity) })}`;
  }

  return (
    <FormScreen
      form={form}
      title={t('editor.title')}
      subtitle={formatFullName(player)}
      footerNote={(!baseProgramme || canNotifyAgain(baseProgramme, now)) && t('editor.notified')}
      conflictMessage={conflict && describeConflict(conflict)}
      onSubmit={saveDraft}
      onSuccess={handleSuccess}
    >
      {/* A merge moves the exercises, so the key collapses the expanded one. */}
      <ExercisesField key={baseProgramme?.version} fieldArray={fieldArray} />
    </FormScreen>
  );
}

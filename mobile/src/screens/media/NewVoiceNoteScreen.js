import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { PermissionState } from '../../features/files/PermissionState';
import { usePermission } from '../../features/files/usePermission';
import { PostFormScreen } from '../../features/posting/PostFormScreen';
import { VoiceNoteField } from '../../features/posting/VoiceNoteField';
import { formatFullName } from '../../utils/names';

export function NewVoiceNoteScreen({ route }) {
  const { t } = useTranslation('posting');
  const { player, group } = route.params;
  const microphoneStatus = usePermission('microphone');

  if (microphoneStatus === 'denied') {
    return (
      <Screen isScrollable title={t('titles.voice')} subtitle={formatFullName(player)}>
        <PermissionState permission="microphone" />
      </Screen>
    );
  }
  return (
    <PostFormScreen player={player} group={group} initialKind="audio">
      <VoiceNoteField name="files" player={player} group={group} />
    </PostFormScreen>
  );
}

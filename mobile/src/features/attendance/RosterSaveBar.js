import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconLabel } from '../../components/IconLabel';
import { LiveRegion } from '../../components/LiveRegion';
import { Text } from '../../components/Text';
import { useVoiceOverMessage } from '../../components/useVoiceOverMessage';
import { getErrorMessage } from '../../utils/errors';
import { formatNameList } from '../../utils/names';
import { useQueueAttendance } from './hooks';
import { summarizeAttendance, summarizeNotifications } from './summary';

/** Saves the changes of `draft`, the result of `useRosterDraft`, to the offline queue. */
export function RosterSaveBar({ session, draft }) {
  const { t } = useTranslation('attendance');
  const { haptics } = useAdapters();
  const queueAttendance = useQueueAttendance();

  function handleSuccess() {
    haptics.playSuccess();
    draft.removeSavedMarks();
  }

  function saveChanges() {
    const marks = draft.changes.map((change) => ({ ...change, session, source: 'staff' }));
    queueAttendance.mutate(marks, { onSuccess: handleSuccess });
  }

  return (
    <>
      {queueAttendance.isError && <Banner tone="danger" message={getErrorMessage(queueAttendance.error)} />}
      <Button
        label={t('roster.save')}
        isDisabled={draft.changes.length === 0}
        isLoading={queueAttendance.isPending}
        onPress={saveChanges}
      />
      <LiveRegion style={styles.status}>
        <SaveStatus players={session.players} changes={draft.changes} />
      </LiveRegion>
    </>
  );
}

function SaveStatus({ players, changes }) {
  const { t } = useTranslation('attendance');
  const { hasStaffMarks, hasPendingChanges } = summarizeAttendance(players);

  if (changes.length > 0) {
    return <NotificationSummary changes={changes} />;
  }
  if (hasPendingChanges) {
    return <Confirmation icon={CloudUpload} tone="warning" label={t('roster.savedOnDevice')} />;
  }
  if (hasStaffMarks) {
    return <Confirmation icon={CircleCheck} tone="success" label={t('roster.saved')} />;
  }
  return <Caption text={t('roster.clearHint')} />;
}

function NotificationSummary({ changes }) {
  const { t } = useTranslation('attendance');
  const { familyCount, unreachablePlayers } = summarizeNotifications(changes);
  const names = formatNameList(unreachablePlayers.map((player) => player.first_name));

  return (
    <>
      <Caption text={t('roster.notifiedFamilies', { count: familyCount })} />
      {unreachablePlayers.length > 0 && <Caption tone="warning" text={t('roster.unreachable', { names })} />}
    </>
  );
}

function Caption({ text, tone = 'secondary' }) {
  return (
    <Text variant="caption" tone={tone} isCentered>
      {text}
    </Text>
  );
}

function Confirmation(labelProps) {
  useVoiceOverMessage(labelProps.label);
  return <IconLabel {...labelProps} />;
}

const styles = StyleSheet.create({
  status: { alignItems: 'center' },
});

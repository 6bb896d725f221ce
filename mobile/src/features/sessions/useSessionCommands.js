import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { reportOutcome } from '../../components/toast';
import { useServerNow } from '../../services/serverClock';
import { cancelSession, deleteSession, restoreSession } from './api';
import { describeNotification } from './formatters';
import { useScheduleMutation } from './hooks';

export function hasAttendance(session) {
  return session.players.some((player) => player.status !== 'expected');
}

/** Returns functions that each confirm a change to `session`, send it and report the result. */
export function useSessionCommands(session, onDeleted) {
  const { t } = useTranslation('sessions');
  const { dialogs } = useAdapters();
  const mutation = useScheduleMutation((sendRequest) => sendRequest(session.id));
  const notificationNote = describeNotification(session, useServerNow());

  async function sendCommand(sendRequest, successMessage, onSuccess) {
    const isSaved = await reportOutcome(mutation.mutateAsync(sendRequest), successMessage);
    if (isSaved) onSuccess?.();
  }

  async function confirmCancellation(message = notificationNote) {
    const isConfirmed = await dialogs.confirm({
      title: t('cancel.title'),
      message,
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await sendCommand(cancelSession, t('cancel.done'));
  }

  async function confirmRestoration() {
    const isConfirmed = await dialogs.confirm({
      title: t('restore.title'),
      message: notificationNote,
      confirmLabel: t('restore.action'),
      cancelLabel: t('restore.keep'),
    });
    if (isConfirmed) await sendCommand(restoreSession, t('restore.done'));
  }

  async function confirmDeletion() {
    if (hasAttendance(session)) {
      await confirmCancellation(`${t('delete.hasAttendance')} ${notificationNote}`);
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: t('delete.title'),
      // The families of a cancelled session have been told already.
      message: session.cancelled_at ? t('delete.message') : `${t('delete.message')} ${notificationNote}`,
      confirmLabel: t('delete.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await sendCommand(deleteSession, t('delete.done'), onDeleted);
  }

  return { confirmCancellation, confirmRestoration, confirmDeletion };
}

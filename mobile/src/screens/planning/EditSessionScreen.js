import { yupResolver } from '@hookform/resolvers/yup';
import { canManageSession, hasSessionEnded, isNotableChange } from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { showToast } from '../../components/toast';
import { describeNotification } from '../../features/sessions/formatters';
import { useSession, useUpdateSession } from '../../features/sessions/hooks';
import { SessionFields } from '../../features/sessions/SessionFields';
import { getSessionChanges, sessionSchema, toSessionValues } from '../../features/sessions/sessionValues';
import { useAccount } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';

export function EditSessionScreen({ route }) {
  const { t } = useTranslation('sessions');
  const sessionQuery = useSession(route.params.sessionId);

  return (
    <RecordFormLoader query={sessionQuery} title={t('edit.title')}>
      {(session) => <EditSessionForm session={session} />}
    </RecordFormLoader>
  );
}

function EditSessionForm({ session }) {
  const { t } = useTranslation('sessions');
  const account = useAccount();
  const now = useServerNow();
  const update = useUpdateSession(session.id);
  const form = useForm({ resolver: yupResolver(sessionSchema), defaultValues: toSessionValues(session) });
  const pendingChanges = getSessionChanges(session, useWatch({ control: form.control }));
  const editedSession = { ...session, ...pendingChanges };
  const note = isNotableChange(session, editedSession)
    ? describeNotification(editedSession, now)
    : t('notes.notNotified');

  async function saveChanges(values) {
    const changes = getSessionChanges(session, values);
    if (Object.keys(changes).length === 0) return;
    await update.mutateAsync(changes);
    showToast({ message: t('edit.done') });
  }

  return (
    <FormScreen
      form={form}
      title={t('edit.title')}
      subtitle={session.series_id && t('edit.onlyThisSession')}
      footerNote={Object.keys(pendingChanges).length > 0 && note}
      fieldNamesByErrorCode={{ COACH_NOT_ELIGIBLE: 'coach', SESSION_ENDED: 'date', SESSION_IN_PAST: 'date' }}
      onSubmit={saveChanges}
    >
      <SessionFields
        isManager={canManageSession(account, session)}
        hasEnded={hasSessionEnded(session, now)}
      />
    </FormScreen>
  );
}

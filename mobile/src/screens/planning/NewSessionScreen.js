import { yupResolver } from '@hookform/resolvers/yup';
import { hasSessionEnded } from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { EMPTY_ASSIGNMENT_VALUES } from '../../features/sessions/assignmentValues';
import { useCreateSession } from '../../features/sessions/hooks';
import { showSessionsFrom } from '../../features/sessions/managementView';
import { SessionFields } from '../../features/sessions/SessionFields';
import { sessionSchema, toSessionFields } from '../../features/sessions/sessionValues';
import { useServerNow } from '../../services/serverClock';
import { getTodayDate, toCalendarDate } from '../../utils/dates';

export function NewSessionScreen({ navigation, route }) {
  const { t } = useTranslation('sessions');
  const now = useServerNow();
  const creation = useCreateSession();
  const form = useForm({
    resolver: yupResolver(sessionSchema),
    defaultValues: {
      ...EMPTY_ASSIGNMENT_VALUES,
      title: '',
      date: route.params?.date ?? getTodayDate(),
      start_time: null,
      end_time: null,
    },
  });
  const values = useWatch({ control: form.control });
  const isPast = values.start_time && values.end_time && hasSessionEnded(toSessionFields(values), now);

  function handleSuccess(session) {
    showSessionsFrom(toCalendarDate(session.starts_at));
    showToast({ message: t('new.done') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('new.title')}
      submitLabel={t('new.submit')}
      footerNote={isPast && t('new.pastNote')}
      fieldNamesByErrorCode={{ COACH_NOT_ELIGIBLE: 'coach' }}
      onSubmit={(validValues) => creation.mutateAsync(toSessionFields(validValues))}
      onSuccess={handleSuccess}
    >
      <SessionFields />
    </FormScreen>
  );
}

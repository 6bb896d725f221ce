import { yupResolver } from '@hookform/resolvers/yup';
import { canAnnounceCancellation, getWeekStartDate, MANAGER_ROLES } from '@tamis/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { Screen } from '../../components/Screen';
import { BodyField } from '../../features/announcements/BodyField';
import { DaySessionsField } from '../../features/announcements/DaySessionsField';
import { describeAudiencePreview } from '../../features/announcements/formatters';
import { useAudiencePreview, useCreateCancellation } from '../../features/announcements/hooks';
import { bodySchema, targetsSchema } from '../../features/announcements/schemas';
import { UnreachableBanner } from '../../features/announcements/UnreachableBanner';
import { useWeekSessions } from '../../features/today/hooks';
import { useAccount } from '../../services/accountStore';
import { getServerNow } from '../../services/serverClock';
import { formatDayTitle, toCalendarDate } from '../../utils/dates';

const ICONS_BY_TEMPLATE = { rain: CloudRain, heat: Sun, frost: Snowflake };

const schema = object({ session_ids: targetsSchema, body: bodySchema });

/** Cancels several sessions of the route param `date` with one message. */
export function CancelSessionsScreen({ navigation, route }) {
  const { t } = useTranslation('announcements');
  const { date } = route.params;
  const account = useAccount();
  const coachId = MANAGER_ROLES.includes(account.role) ? undefined : account.id;
  const isCancellable = (session) =>
    toCalendarDate(session.starts_at) === date && canAnnounceCancellation(account, session, getServerNow());
  const query = useWeekSessions(getWeekStartDate(date), coachId, {
    select: (sessions) => sessions.filter(isCancellable),
  });

  return (
    <RecordFormLoader query={query} title={t('cancel.title')}>
      {(sessions) =>
        sessions.length > 0 ? (
          <CancellationForm navigation={navigation} date={date} sessions={sessions} />
        ) : (
          <Screen isScrollable title={t('cancel.title')} subtitle={formatDayTitle(date)}>
            <EmptyState
              icon={CalendarOff}
              title={t('cancel.emptyTitle')}
              message={t('errors:NO_SESSION_TO_CANCEL')}
            />
          </Screen>
        )
      }
    </RecordFormLoader>
  );
}

function CancellationForm({ navigation, date, sessions }) {
  const { t } = useTranslation('announcements');
  const { dialogs } = useAdapters();
  const createCancellation = useCreateCancellation();
  const templates = Object.entries(ICONS_BY_TEMPLATE).map(([name, icon]) => ({
    icon,
    label: t(`cancel.templates.${name}.label`),
    value: t(`cancel.templates.${name}.body`),
  }));
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { session_ids: [], body: '' } });
  const { session_ids, body } = useWatch({ control: form.control });
  const count = session_ids.length;
  const previewQuery = useAudiencePreview(count > 0 ? { scope: 'sessions', session_ids } : null);
  // A template replaces the message, so none is offered over the user's own words.
  const hasTemplates = body === '' || templates.some((template) => template.value === body);

  function confirmCancellation() {
    return dialogs.confirm({
      title: t('cancel.confirmTitle', { count }),
      message: `${formatDayTitle(date)}. ${t('cancel.confirmMessage')}`,
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('cancel.title')}
      subtitle={formatDayTitle(date)}
      submitLabel={t('cancel.submit', { count })}
      submitVariant="danger"
      footerNote={count > 0 ? describeAudiencePreview(previewQuery) : t('cancel.incomplete')}
      confirmSubmit={confirmCancellation}
      onSubmit={(values) => createCancellation.mutateAsync(values)}
      onSuccess={({ id }) => navigation.replace('Announcement', { announcementId: id })}
    >
      <DaySessionsField name="session_ids" label={t('scopes.sessions')} sessions={sessions} />
      {hasTemplates && (
        <Field label={t('cancel.reason')}>
          <ChipGroup
            isScrollable
            label={t('cancel.reason')}
            options={templates}
            value={body}
            onChange={(value) => form.setValue('body', value, { shouldValidate: true })}
          />
        </Field>
      )}
      <BodyField />
      <UnreachableBanner preview={previewQuery.data} />
    </FormScreen>
  );
}

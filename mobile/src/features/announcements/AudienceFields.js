import { canAnnounceCancellation, listAnnouncementScopes, MANAGER_ROLES } from '@tamis/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateBlock } from '../../components/DateBlock';
import { EmptyState } from '../../components/EmptyState';
import { ChipField } from '../../components/form/ChipField';
import { SelectField } from '../../components/form/SelectField';
import { useAccount } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';
import { formatTimeRange } from '../../utils/dates';
import { matchesSearch } from '../../utils/search';
import { SeriesSelectField } from '../series/SeriesSelectField';
import { formatCourtAndCoach, formatSessionSlot, formatSessionTitle } from '../sessions/formatters';
import { useAddressableSessions } from './hooks';

function getIds(records) {
  return records.map((record) => record.id);
}

/** Converts the values of `AudienceFields` to the API's fields, or to null while they are incomplete. */
export function toAudience({ scope, classes, sessions }) {
  if (scope === 'classes') return classes.length > 0 ? { scope, series_ids: getIds(classes) } : null;
  if (scope === 'sessions') return sessions.length > 0 ? { scope, session_ids: getIds(sessions) } : null;
  return scope && { scope };
}

/** The fields `scope`, `classes` and `sessions`. A coach chooses among their own. */
export function AudienceFields() {
  const { t } = useTranslation('announcements');
  const account = useAccount();
  const scope = useWatch({ name: 'scope' });
  const coachId = MANAGER_ROLES.includes(account.role) ? undefined : account.id;
  const options = listAnnouncementScopes(account).map((value) => ({ value, label: t(`scopes.${value}`) }));

  return (
    <>
      <ChipField name="scope" label={t('form.scope')} options={options} />
      {scope === 'classes' && (
        <SeriesSelectField
          isMultiple
          hasSelectAll
          name="classes"
          label={t('form.classes')}
          coachId={coachId}
        />
      )}
      {scope === 'sessions' && <SessionsField coachId={coachId} />}
    </>
  );
}

function SessionsField({ coachId }) {
  const { t } = useTranslation('announcements');
  const account = useAccount();
  const now = useServerNow();
  const [search, setSearch] = useState('');
  const query = useAddressableSessions(coachId);
  const sessions = query.data
    ?.filter((session) => canAnnounceCancellation(account, session, now))
    .filter((session) =>
      matchesSearch(`${formatSessionTitle(session)} ${formatSessionSlot(session)}`, search),
    );

  return (
    <SelectField
      isMultiple
      name="sessions"
      label={t('form.sessions')}
      query={{ ...query, data: sessions }}
      getLabel={formatSessionTitle}
      getDescription={(session) =>
        `${formatTimeRange(session.starts_at, session.ends_at)} · ${formatCourtAndCoach(session)}`
      }
      renderLeading={(session) => <DateBlock date={session.starts_at} />}
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t('form.noSessionsTitle')}
          message={t('form.noSessionsMessage')}
        />
      }
      onSearch={setSearch}
    />
  );
}

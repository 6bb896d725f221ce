import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { isAccessLost } from '../../services/ApiError';
import { useDraftStore } from '../../services/drafts';
import { formatDatedSessionTitle } from '../sessions/formatters';
import { useSession } from '../sessions/hooks';
import { discardRosterDraft, useRosterDraft } from './useRosterDraft';

/** Leads back to each roster that closed with unsaved marks, whose families have not been notified. */
export function UnsavedRosterBanners() {
  const isFocused = useIsFocused();
  const drafts = useDraftStore((state) => state.rosters);

  // Under an open roster, a screen reader would announce the banner at the first mark.
  if (!isFocused) return null;
  return Object.keys(drafts).map((sessionId) => (
    <UnsavedRosterBanner key={sessionId} sessionId={sessionId} />
  ));
}

function UnsavedRosterBanner({ sessionId }) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const { data: session, error } = useSession(sessionId);
  const { changes } = useRosterDraft(sessionId, session?.players ?? []);
  const isObsolete = session ? Boolean(session.cancelled_at) || changes.length === 0 : isAccessLost(error);

  useEffect(() => {
    if (isObsolete) discardRosterDraft(sessionId);
  }, [isObsolete, sessionId]);

  if (!session || isObsolete) return null;
  return (
    <Banner
      tone="warning"
      message={t('unsaved.message', { session: formatDatedSessionTitle(session) })}
      actionLabel={t('unsaved.action')}
      onAction={() => navigation.navigate('Roster', { sessionId })}
    />
  );
}

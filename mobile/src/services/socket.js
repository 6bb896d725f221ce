import { apiClient } from './apiClient';
import { addResumeListener } from './connectivity';
import {
  createRecordFilters,
  invalidateQueries,
  invalidateResources,
  isFirstFetchRunning,
} from './queryClient';
import { setRefetchesDeferred } from './refetchDeferral';

const REOPEN_DELAY_MS = 15_000;
const MAX_REFETCH_DEFERRAL_MS = 2_000;
const EVENT_BATCH_DELAY_MS = 50;

/** The resources that each server event makes stale. Deleting a record deletes or changes its notifications. */
const RESOURCES_BY_EVENT = {
  'announcement.changed': ['announcements', 'notifications'],
  'announcement.read': ['announcement-recipients', 'announcements'],
  'attachment.changed': ['attachments', 'notifications'],
  'callup.changed': ['callups', 'notifications'],
  'deletion-request.changed': ['deletion-requests', 'notifications'],
  'group.changed': ['attachments', 'groups', 'notifications', 'posts', 'threads'],
  'medical.changed': ['medical', 'overview'],
  // Groups, players, sessions, classes and threads carry the names of accounts.
  'member.changed': [
    'accounts',
    'coaches',
    'groups',
    'players',
    'recipients',
    'session-series',
    'sessions',
    'setup',
    'staff',
    'threads',
  ],
  'message.deleted': ['messages', 'threads'],
  'message.new': ['messages', 'threads'],
  'message.read': ['threads'],
  'objective.changed': ['notifications', 'objectives'],
  'physical-programme.changed': ['notifications', 'physical-programmes'],
  'player.changed': [
    'accounts',
    'assignments',
    'callups',
    'groups',
    'me',
    'overview',
    'players',
    'posts',
    'programme',
    'recipients',
    'review-worklist',
    'session-series',
    'sessions',
    'setup',
    'threads',
  ],
  'post.changed': ['annotations', 'comments', 'notifications', 'posts'],
  'ranking.changed': ['players', 'rankings', 'results'],
  'remark.changed': ['notifications', 'remarks'],
  'result.changed': ['results'],
  'review.changed': ['notifications', 'overview', 'review-worklist', 'reviews'],
  'programme.changed': ['callups', 'notifications', 'programme'],
  // A roster decides which players a coach teaches, and which families read an attachment.
  'session.changed': [
    'announcements',
    'access',
    'assignments',
    'attachments',
    'notifications',
    'overview',
    'players',
    'recipients',
    'session-series',
    'sessions',
    'setup',
    'threads',
  ],
  'training-log.changed': ['training-logs'],
  'tournament.changed': ['callups', 'notifications', 'programme', 'results', 'tournaments'],
  'notification.new': ['notifications'],
};

function invalidateAllQueries() {
  invalidateQueries();
}

/** Keeps a socket of the `realtime` adapter open for `token`. Returns a stop function. */
export function startSocket(realtime, token) {
  const socket = realtime.createSocket(apiClient.defaults.baseURL, token);
  const changedSessionIds = new Set();
  let batchTimer = null;
  let deferralTimer = null;
  let reopenTimer = null;

  function refetchAllQueries() {
    clearTimeout(deferralTimer);
    invalidateAllQueries();
    setRefetchesDeferred(false);
  }

  // The timeout ends the deferral on a network that is slow, or that blocks WebSockets.
  function deferRefetchesUntilConnected() {
    clearTimeout(deferralTimer);
    deferralTimer = setTimeout(refetchAllQueries, MAX_REFETCH_DEFERRAL_MS);
    setRefetchesDeferred(true);
  }

  function invalidateChangedSessions() {
    const { queryKey, predicate: hasChangedSession } = createRecordFilters('sessions', [
      ...changedSessionIds,
    ]);
    // A first fetch may return one of the sessions, as it was before the change.
    invalidateQueries({
      queryKey,
      predicate: (query) => hasChangedSession(query) || isFirstFetchRunning(query),
    });
    invalidateResources(['overview']);
    // A player's profile counts the season's attendance.
    invalidateQueries({ queryKey: ['players', 'detail'] });
    changedSessionIds.clear();
    batchTimer = null;
  }

  // Coaches get this event for every session of their organisation, and an absence over a date range sends
  // one per session. Only the queries that hold those sessions are refetched, once per batch.
  function handleAttendanceChange({ session_id }) {
    changedSessionIds.add(session_id);
    batchTimer ??= setTimeout(invalidateChangedSessions, EVENT_BATCH_DELAY_MS);
  }

  function reopenSocket() {
    if (!socket.connected) {
      deferRefetchesUntilConnected();
      // disconnect() cancels socket.io's backoff, which connect() alone would wait for.
      socket.disconnect().connect();
    }
  }

  // socket.io reconnects by itself, unless the server closed or refused the socket.
  function handleClose() {
    if (!socket.active) {
      invalidateResources(['me']);
      clearTimeout(reopenTimer);
      reopenTimer = setTimeout(reopenSocket, REOPEN_DELAY_MS);
    }
  }

  for (const [event, resources] of Object.entries(RESOURCES_BY_EVENT)) {
    socket.on(event, () => invalidateResources(resources));
  }
  socket.on('attendance.changed', handleAttendanceChange);
  // A new role, family link, share or import changes what every route returns.
  socket.on('account.changed', invalidateAllQueries);
  socket.on('archive.changed', invalidateAllQueries);
  socket.on('share.changed', invalidateAllQueries);
  socket.on('import.saved', invalidateAllQueries);
  // The server does not replay the events that a closed socket missed.
  socket.on('connect', refetchAllQueries);
  socket.on('connect_error', handleClose);
  socket.on('disconnect', handleClose);
  const removeResumeListener = addResumeListener(reopenSocket);
  if (!socket.connected) {
    deferRefetchesUntilConnected();
  }

  return () => {
    clearTimeout(batchTimer);
    clearTimeout(deferralTimer);
    clearTimeout(reopenTimer);
    setRefetchesDeferred(false);
    removeResumeListener();
    socket.removeAllListeners();
    socket.disconnect();
  };
}

const NAVIGATOR_NAMES = {
  family: { stackName: 'Family', tabsName: 'FamilyTabs' },
  staff: { stackName: 'Staff', tabsName: 'StaffTabs' },
};

function getSessionTarget({ id, audience, session_id }, staffScreen = 'Roster') {
  // Deleting a session clears session_id in its notifications.
  if (!session_id) {
    return { screen: 'DeletedSession', params: { notificationId: id } };
  }
  const params = { sessionId: session_id };
  return audience === 'family' ? { tab: 'Schedule', params } : { screen: staffScreen, params };
}

function getTournamentTarget({ audience, player_id, subject_id }) {
  return audience === 'family'
    ? { screen: 'Tournament', params: { tournamentId: subject_id, playerId: player_id } }
    : { screen: 'TournamentPlayers', params: { tournamentId: subject_id } };
}

/**
 * Returns the `tab` or the stack `screen` that shows a notification's subject, with its `params`. A screen with
 * `params` needs a `getId`; without one, an open screen would keep its state and switch to the other record.
 */
function getTarget(notification) {
  switch (notification.type) {
    case 'attendance_absent':
    case 'attendance_late':
    case 'attendance_corrected':
    case 'absence_reported':
    case 'absence_withdrawn':
    case 'session_cancelled':
    case 'session_restored':
    case 'session_changed':
    case 'session_assigned':
    case 'session_unassigned':
      return getSessionTarget(notification);
    case 'annotation_added':
      return { screen: 'Analysis', params: { postId: notification.subject_id } };
    case 'attachment_added':
      return getSessionTarget(notification, 'SessionAttachments');
    case 'announcement_added':
    case 'announcement_corrected':
    case 'cancellation_announced':
      // A cancellation's notification outlives its announcement.
      return notification.subject_id
        ? { screen: 'Announcement', params: { announcementId: notification.subject_id } }
        : getSessionTarget(notification);
    case 'physical_programme_added':
    case 'physical_programme_changed':
      return { screen: 'Training', params: { playerId: notification.player_id, segment: 'programmes' } };
    case 'call_up_withdrawn':
      return { screen: 'Tournaments', params: { playerId: notification.player_id, segment: 'callUps' } };
    case 'programme_entry_changed':
      return { screen: 'Tournaments', params: { playerId: notification.player_id, segment: 'programme' } };
    case 'call_up_issued':
    case 'call_up_reminder':
    case 'call_up_changed':
    case 'call_up_answered':
    case 'tournament_changed':
    case 'tournament_cancelled':
      return getTournamentTarget(notification);
    case 'club_coach_changed':
      return notification.audience === 'family'
        ? { tab: 'Profile' }
        : { screen: 'Player', params: { playerId: notification.player_id } };
    case 'account_deletion_requested':
    case 'player_deletion_requested':
      return notification.audience === 'staff'
        ? { screen: 'DeletionRequests' }
        : { screen: 'DeletionRequest', params: { playerId: notification.player_id } };
    case 'account_deletion_declined':
      return { screen: 'Account' };
    case 'group_created':
    case 'group_member_added':
      return { screen: 'Group', params: { groupId: notification.subject_id } };
    case 'share_created':
    case 'share_revoked':
      return {
        screen: 'Share',
        params: { playerId: notification.player_id, targetOrgId: notification.subject_id },
      };
    case 'shared_player_added':
      return { screen: 'Player', params: { playerId: notification.player_id } };
    case 'shared_player_removed':
      return { tab: 'Players' };
    case 'message_received':
      return { screen: 'Thread', params: { threadId: notification.subject_id } };
    case 'post_added':
      return { screen: 'Post', params: { postId: notification.subject_id } };
    case 'comment_added':
      return { screen: 'Post', params: { postId: notification.subject_id, isScrolledToEnd: true } };
    case 'posts_added':
      return notification.audience === 'family'
        ? { tab: 'Media' }
        : { screen: 'PlayerMedia', params: { playerId: notification.player_id } };
    case 'remark_added':
      return { tab: 'Progress', params: { segment: 'remarks' } };
    case 'objectives_set':
    case 'objectives_changed':
      return { tab: 'Progress', params: { segment: 'objectives' } };
    case 'review_published':
    case 'review_corrected':
      return { tab: 'Progress', params: { segment: 'reviews' } };
    case 'consent_changed':
    case 'document_expiring':
    case 'guardian_linked':
    case 'player_deletion_declined':
      return { tab: 'Profile' };
    case 'player_archived':
    case 'player_restored':
      return { tab: 'Schedule' };
    case 'player_erased':
      // The erased player cannot be selected, so any family tab would show a sibling's record.
      return { screen: 'Inbox' };
    default:
      // A newer server may send a type that this version of the app does not know.
      return { screen: 'Inbox' };
  }
}

/** Returns the root navigator's route for a notification from the inbox or the data of a push. */
export function getNotificationRoute(notification) {
  const { stackName, tabsName } = NAVIGATOR_NAMES[notification.audience];
  const { tab, screen, params } = getTarget(notification);
  if (tab) {
    return { name: stackName, params: { screen: tabsName, pop: true, params: { screen: tab, params } } };
  }
  return { name: stackName, params: { screen, initial: false, pop: true, params } };
}

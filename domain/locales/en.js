export const notificationTexts = {
  attendance_absent: {
    title: '{{player_name}} was marked absent',
    body: 'Session on {{date}} at {{time}}.',
  },
  attendance_late: {
    title: '{{player_name}} was marked late',
    body: 'Session on {{date}} at {{time}}.',
  },
  attendance_corrected: {
    title: 'Attendance corrected for {{player_name}}',
    body_present: '{{player_name}} did attend the session on {{date}} at {{time}}.',
    body_excused: 'The absence on {{date}} at {{time}} is now excused.',
    body_expected: 'The mark for the session on {{date}} at {{time}} was removed.',
  },
  absence_reported: {
    title: 'Absence reported for {{player_name}}',
    body_one: 'Session on {{date}} at {{time}}.',
    body_other: '{{count, number}} sessions, starting {{date}} at {{time}}.',
  },
  absence_withdrawn: {
    title: '{{player_name}} is coming after all',
    body_one: 'Session on {{date}} at {{time}}.',
    body_other: '{{count, number}} sessions, starting {{date}} at {{time}}.',
  },
  session_cancelled: {
    title_family_one: 'Session cancelled for {{player_name}}',
    title_family_other: 'Sessions cancelled for {{player_name}}',
    title_staff_one: 'Your session is cancelled',
    title_staff_other: 'Your sessions are cancelled',
    body_one: 'The session on {{date}} at {{time}} will not take place.',
    body_other: '{{count, number}} sessions will not take place, starting {{date}} at {{time}}.',
  },
  session_restored: {
    title_family_one: 'Session back on for {{player_name}}',
    title_family_other: 'Sessions added for {{player_name}}',
    title_staff_one: 'Your session is back on',
    title_staff_other: 'Sessions added to your class',
    body_one: 'The session on {{date}} at {{time}} will take place after all.',
    body_other: '{{count, number}} sessions will take place after all, starting {{date}} at {{time}}.',
  },
  session_changed: {
    title_family_one: 'Session changed for {{player_name}}',
    title_family_other: 'Sessions changed for {{player_name}}',
    title_staff_one: 'Your session has changed',
    title_staff_other: 'Your sessions have changed',
    body_one: 'Now {{date}}, {{time}} – {{end_time}} · {{court}}',
    body_other: 'Every week from {{date}}, {{time}} – {{end_time}} · {{court}}',
  },
  session_assigned: {
    title_one: 'A session has been assigned to you',
    title_other: 'Sessions have been assigned to you',
    body_one: 'On {{date}}, {{time}} – {{end_time}} · {{court}}',
    body_other: '{{count, number}} sessions, starting {{date}} at {{time}}.',
  },
  session_unassigned: {
    title_one: 'Another coach is taking your session',
    title_other: 'Another coach is taking your sessions',
    body_one: 'Session on {{date}} at {{time}}.',
    body_other: '{{count, number}} sessions, starting {{date}} at {{time}}.',
  },
  cancellation_announced: {
    title_family_one: 'Session cancelled for {{player_names}}',
    title_family_other: 'Sessions cancelled for {{player_names}}',
    title_staff_one: 'Your session is cancelled',
    title_staff_other: 'Your sessions are cancelled',
    body_one: 'The session on {{date}} at {{start_times}} will not take place.',
    body_other: 'The sessions on {{date}} at {{start_times}} will not take place.',
    conjunction: 'and',
  },
  announcement_added: {
    title: 'Announcement from {{author_name}}',
    body: '{{organisation_name}}',
  },
  announcement_corrected: {
    title: '{{author_name}} corrected an announcement',
    body: '{{organisation_name}}',
  },
  physical_programme_added: {
    title: 'New physical programme for {{player_name}}',
    body: 'Prepared by {{author_name}}.',
  },
  physical_programme_changed: {
    title: 'Physical programme updated for {{player_name}}',
    body: 'Changed by {{author_name}}.',
  },
  attachment_added: {
    title_family: 'New file for {{player_name}}',
    title_staff: '{{author_name}} shared a file',
    body: 'Session on {{date}} at {{time}}.',
  },
  post_added: {
    title_photo: 'New photo of {{player_name}}',
    title_video: 'New video of {{player_name}}',
    title_voice: 'New voice note for {{player_name}}',
    body: 'Posted by {{author_name}}.',
  },
  posts_added: {
    title: '{{count, number}} new posts for {{player_name}}',
    body: 'Posted by {{author_name}}.',
  },
  annotation_added: {
    title: 'New posture analysis for {{player_name}}',
    body: '{{author_name}} annotated a video.',
  },
  comment_added: {
    title: '{{author_name}} left a comment',
    body_photo: 'On a photo of {{player_name}}.',
    body_video: 'On a video of {{player_name}}.',
    body_voice: 'On a voice note for {{player_name}}.',
  },
  remark_added: {
    title: 'New remark for {{player_name}}',
    body: 'Written by {{author_name}}.',
  },
  objectives_set: {
    title: 'New objectives for {{player_name}}',
    body: 'Set by {{author_name}}.',
  },
  objectives_changed: {
    title: '{{player_name}}’s objectives have changed',
    body: 'Updated by {{author_name}}.',
  },
  review_published: {
    title: '{{player_name}}’s quarterly review is ready',
    body: 'Published by {{author_name}}.',
  },
  review_corrected: {
    title: '{{player_name}}’s review has been corrected',
    body: '{{author_name}} published a new version.',
  },
  message_received: {
    title: '{{author_name}} wrote to you',
    body_one: 'New message about {{player_name}}.',
    body_other: '{{count, number}} new messages about {{player_name}}.',
  },
  call_up_issued: {
    title: 'Call-up for {{player_name}}',
    body: '{{tournament_name}}. Please answer by {{deadline_date}} at {{deadline_time}}.',
  },
  call_up_reminder: {
    title: 'Reminder: call-up for {{player_name}}',
    body: '{{tournament_name}}. Please answer by {{deadline_date}} at {{deadline_time}}.',
  },
  call_up_changed: {
    title: 'Call-up updated for {{player_name}}',
    body: '{{tournament_name}}. The note or the deadline has changed.',
  },
  call_up_withdrawn: {
    title: 'Call-up withdrawn for {{player_name}}',
    body: '{{tournament_name}}. No action is needed.',
  },
  call_up_answered: {
    title_accepted: 'Call-up accepted for {{player_name}}',
    title_declined: 'Call-up declined for {{player_name}}',
    body: '{{tournament_name}}. Answered by {{guardian_name}}.',
  },
  programme_entry_changed: {
    title_planned: 'Tournament planned for {{player_name}}',
    title_entered: '{{player_name}} is entered for a tournament',
    title_withdrawn: '{{player_name}} has been withdrawn from a tournament',
    body: '{{tournament_name}}, {{start_date}}.',
  },
  tournament_changed: {
    title: 'Tournament changed for {{player_name}}',
    body_one: '{{tournament_name}} is now on {{start_date}} · {{location}}',
    body_other: '{{tournament_name}} now runs from {{start_date}} to {{end_date}} · {{location}}',
  },
  tournament_cancelled: {
    title: 'Tournament cancelled for {{player_name}}',
    body: '{{tournament_name}} ({{start_date}}) will not take place.',
  },
  club_coach_changed: {
    title_chosen: 'New club coach for {{player_name}}',
    title_removed: '{{player_name}} no longer has a club coach',
    title_staff: 'You are now {{player_name}}’s club coach',
    body_chosen: '{{author_name}} chose {{coach_name}}, who now sees {{player_name}}’s record.',
    body_removed: '{{author_name}} made this change.',
    body_staff: '{{author_name}} chose you.',
  },
  consent_changed: {
    title_given: 'Photos and videos allowed for {{player_name}}',
    title_refused: 'Photos and videos refused for {{player_name}}',
    body: '{{guardian_name}} answered for your family.',
  },
  group_created: {
    title: 'A sharing group for {{player_name}}',
    body: '{{member_name}} created it. You will be told about each new member.',
  },
  group_member_added: {
    title_family: '{{member_name}} now follows {{player_name}}',
    title_staff: 'You now follow {{player_name}}',
    body_family: 'New member of a sharing group. Contact the coach if this is a mistake.',
    body_staff: 'You were added to a sharing group.',
  },
  share_created: {
    title: '{{player_name}}’s record is now shared',
    body: 'Shared with {{organisation_name}}. See what this means.',
  },
  share_revoked: {
    title: 'Sharing has ended for {{player_name}}',
    body: '{{organisation_name}} no longer has access. You keep the history.',
  },
  shared_player_added: {
    title: 'You now follow {{player_name}}',
    body: 'Shared by {{organisation_name}}.',
  },
  shared_player_removed: {
    title: 'A player is no longer shared with you',
    body: '{{organisation_name}} ended the share. Check your next sessions and call-ups.',
  },
  account_deletion_requested: {
    title: 'Deletion request',
    body: '{{author_name}} asked for their account to be erased.',
  },
  account_deletion_declined: {
    title: 'Deletion request declined',
    body: 'Your account was not erased. Ask an admin why.',
  },
  player_deletion_requested: {
    title: 'Deletion request for {{player_name}}',
    body_staff: '{{author_name}} asked for this record to be erased.',
    body_family: '{{author_name}} asked for this record to be erased. Contact the club if you disagree.',
  },
  player_deletion_declined: {
    title: 'Deletion request declined for {{player_name}}',
    body: 'The record was not erased. Ask the club why.',
  },
  player_erased: {
    title: 'Your child’s record has been erased',
    body: '{{organisation_name}} erased it for good, with all its files.',
  },
  document_expiring: {
    title: 'A document needs renewing for {{player_name}}',
    body: 'It expires within a month. The profile shows which one.',
  },
  player_archived: {
    title: '{{player_name}}’s record was archived',
    body: 'No more sessions are planned, and you keep the history. Contact the club if this is a mistake.',
  },
  player_restored: {
    title: '{{player_name}}’s record is active again',
    body: 'New sessions will appear as soon as they are planned.',
  },
  guardian_linked: {
    title: 'A family member now follows {{player_name}}',
    body: 'The club gave {{guardian_name}} access. Contact the club if this is a mistake.',
  },
};

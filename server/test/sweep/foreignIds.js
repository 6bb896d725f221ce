/** Returns the id of `party` for each kind of record, under the names that fields and paths give that kind. */
function listIdsByNames(party) {
  return [
    [['accounts', 'family-links', 'account_id', 'reader_ids', 'participant_ids'], party.family.id],
    [['annotations'], party.annotation.id],
    [['announcements', 'cancellations'], party.announcement.id],
    [['assessments'], party.assessment.id],
    [['attachments'], party.attachment.id],
    [['attendance_updates'], party.attendanceUpdate.id],
    [['callups', 'call_up_ids'], party.callUp.id],
    [['coach_id', 'club_coach_id', 'member_id', 'members'], party.coach.id],
    [['comments'], party.comment.id],
    [['deletion-requests'], party.deletionRequest.id],
    [['file_key', 'attachment_key', 'photo_key', 'poster_key'], party.unattachedImageKey],
    [['files'], party.post.file_key],
    [['groups', 'group_id'], party.group.id],
    [['logs'], party.trainingLog.id],
    [['medical'], party.certificate.id],
    [['messages'], party.message.id],
    [['notifications'], party.notification.id],
    [['objectives'], party.objective.id],
    [['org_id'], party.organisation.id],
    [['pdf_key'], party.unattachedPdfKey],
    [['players', 'player_id', 'player_ids', 'added_player_ids', 'removed_player_ids'], party.player.id],
    [['posts'], party.post.id],
    [['programme'], party.programmeEntry.id],
    [['programmes'], party.physicalProgramme.id],
    [['rankings'], party.rankingEntry.id],
    [['remarks'], party.remark.id],
    [['results'], party.result.id],
    [['reviews'], party.review.id],
    [
      ['session-series', 'series', 'series_id', 'series_ids', 'target_series_id', 'class_id'],
      party.series.id,
    ],
    [['sessions', 'session_id', 'session_ids'], party.session.id],
    [['shares', 'target_org_id'], party.committee.id],
    [['threads'], party.thread.id],
    [['tournaments', 'tournament_id'], party.tournament.id],
    [['uploads'], party.upload.id],
  ];
}

// A client chooses the first two, which are unique only within its account. A signature covers the others.
const UNSWEPT_ID_NAMES = ['batch_id', 'update_id', 'access_token_id', 'opening_id'];

export function listIdFields(route) {
  return route.fields.filter(
    ({ path, schema }) => schema.format === 'uuid' && !UNSWEPT_ID_NAMES.includes(path[1]),
  );
}

/** A path parameter is named by the segment before it, and a body's own `id` by the route's last segment. */
function getIdName(route, { path: [location, ...keys] }) {
  const segments = route.path.split('/');
  if (location === 'params') {
    return segments[segments.indexOf(`{${keys[0]}}`) - 1];
  }
  return keys.findLast((key) => key !== 0 && key !== 'id') ?? segments.at(-1);
}

/** Returns the id of the record of `party` that fits `field`. */
export function getPartyId(party, route, field) {
  const idName = getIdName(route, field);
  const [, id] = listIdsByNames(party).find(([names]) => names.includes(idName)) ?? [];
  if (!id) {
    throw new Error(`foreignIds.js has no id for "${idName}", which ${route.name} takes`);
  }
  return id;
}

/** Which files an export holds. Videos make up most of its size. */
export const EXPORT_SCOPES = ['complete', 'without_videos'];

/** The time that article 12 of the GDPR gives an organisation to answer a deletion request. */
export const DELETION_ANSWER_PERIOD_MONTHS = 1;

/** Returns what a deletion request asks to erase: `player` or `account`. */
export function getDeletionKind(request) {
  return request.player_id ? 'player' : 'account';
}

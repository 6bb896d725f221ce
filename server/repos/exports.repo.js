import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';

// These queries choose one player's rows and their columns. The policies decide which of them the caller gets.

const ORGANISATION_NAME = sql`(SELECT name FROM organisations WHERE id = record.org_id) AS organisation_name`;

const TOURNAMENT = sql`(
  SELECT to_json(tournament)
  FROM (
    SELECT name, start_date, end_date, category, level, location, is_cancelled FROM tournaments WHERE id = tournament_id
  ) AS tournament
) AS tournament`;

function selectName(accountIdColumn) {
  return sql`(SELECT display_name FROM accounts WHERE id = ${accountIdColumn})`;
}

const AUTHOR_NAME = sql`${selectName(sql`author_id`)} AS author_name`;

function selectList(query) {
  return sql`(SELECT coalesce(json_agg(item), '[]') FROM (${query}) AS item)`;
}

/** Includes a restricted file that the caller reads. */
function selectDatedFile(keyColumn, timeColumn) {
  return sql`(
    SELECT to_json(dated_file)
    FROM (
      SELECT key, kind, file_name, size_bytes, ${timeColumn} AS added_at FROM files WHERE key = ${keyColumn}
    ) AS dated_file
  ) AS file`;
}

/** The query of each subject of an export, as a function of the player's id. */
export const EXPORT_QUERIES = {
  profile: (playerId) => sql`
    SELECT first_name, last_name, birth_date, ${ORGANISATION_NAME}, archived_at,
      ${selectName(sql`club_coach_id`)} AS club_coach_name, emergency_name, emergency_phone, typical_week,
      media_consent, ${selectName(sql`consent_answered_by`)} AS consent_guardian_name, consent_answered_at,
      ARRAY(SELECT ${selectName(sql`account_id`)} FROM family_links WHERE player_id = record.id) AS guardian_names,
      ${selectList(sql`
        SELECT (SELECT name FROM organisations WHERE id = share.org_id) AS organisation_name, shared_at, revoked_at
        FROM player_organisations AS share
        WHERE player_id = record.id AND org_id <> home_org_id
        ORDER BY shared_at
      `)} AS shares,
      (SELECT created_at FROM deletion_requests WHERE player_id = record.id) AS deletion_requested_at,
      ${selectDatedFile(sql`photo_key`, sql`now()`)}
    FROM players AS record
    JOIN player_profiles ON player_id = record.id
    WHERE record.id = ${playerId}
  `,

  sessions: (playerId) => sql`
    SELECT record.id, title, record.starts_at, ends_at, court, ${selectName(sql`record.coach_id`)} AS coach_name,
      ${ORGANISATION_NAME}, cancelled_at, status,
      ${selectList(sql`
        SELECT source, status, reason, ${selectName(sql`reported_by`)} AS author_name, updated_at
        FROM attendance_updates
        WHERE player_id = attendance.player_id AND session_id = record.id
        ORDER BY updated_at
      `)} AS attendance_updates
    FROM attendance
    JOIN sessions AS record ON record.id = session_id
    WHERE player_id = ${playerId} AND is_listed
    ORDER BY attendance.starts_at
  `,

  attachments: (playerId) => sql`
    SELECT session_id, audience, ${selectName(sql`created_by`)} AS author_name, ${ORGANISATION_NAME}, created_at,
      ${selectDatedFile(sql`file_key`, sql`created_at`)}
    FROM attachments AS record
    WHERE group_id = ANY (ARRAY(SELECT id FROM sharing_groups WHERE player_id = ${playerId}))
      OR (
        group_id IS NULL
        AND session_id = ANY (ARRAY(SELECT session_id FROM attendance WHERE player_id = ${playerId} AND is_listed))
      )
    ORDER BY created_at
  `,

  announcements: (playerId) => sql`
    SELECT title, body, is_cancellation, ${AUTHOR_NAME}, ${ORGANISATION_NAME}, created_at, edited_at
    FROM announcements AS record
    WHERE id = ANY (ARRAY(SELECT announcement_id FROM announcement_players WHERE player_id = ${playerId}))
    ORDER BY created_at
  `,

  rankings: (playerId) => sql`
    SELECT date, ranking, points, ${AUTHOR_NAME}, ${ORGANISATION_NAME}
    FROM ranking_entries AS record
    WHERE player_id = ${playerId}
    ORDER BY date, created_at
  `,

  results: (playerId) => sql`
    SELECT date, event_name, round, opponent_ranking, score, won, ${AUTHOR_NAME}, ${ORGANISATION_NAME}
    FROM match_results AS record
    WHERE player_id = ${playerId}
    ORDER BY date, round_index, created_at
  `,

  remarks: (playerId) => sql`
    SELECT body, ${AUTHOR_NAME}, ${ORGANISATION_NAME}, created_at, edited_at
    FROM remarks AS record
    WHERE player_id = ${playerId}
    ORDER BY created_at
  `,

  objectives: (playerId) => sql`
    SELECT quarter, items, achieved_items, ${selectName(sql`editor_id`)} AS editor_name, ${ORGANISATION_NAME}
    FROM objectives AS record
    WHERE player_id = ${playerId}
    ORDER BY quarter
  `,

  reviews: (playerId) => sql`
    SELECT quarter, ${AUTHOR_NAME}, ${ORGANISATION_NAME}, published_at, corrected_at,
      ${selectDatedFile(sql`pdf_key`, sql`published_at`)}
    FROM reviews AS record
    WHERE player_id = ${playerId}
    ORDER BY quarter, published_at
  `,

  tournaments: (playerId) => sql`
    SELECT ${TOURNAMENT}, status, ${ORGANISATION_NAME}
    FROM programme_entries AS record
    WHERE player_id = ${playerId}
    ORDER BY start_date
  `,

  call_ups: (playerId) => sql`
    SELECT ${TOURNAMENT}, note, deadline, status, ${selectName(sql`answered_by`)} AS guardian_name, answered_at,
      ${AUTHOR_NAME}, ${ORGANISATION_NAME}, created_at
    FROM call_ups AS record
    WHERE player_id = ${playerId}
    ORDER BY deadline
  `,

  physical_programmes: (playerId) => sql`
    SELECT exercises, ${selectName(sql`editor_id`)} AS editor_name, ${ORGANISATION_NAME}, updated_at
    FROM physical_programmes AS record
    WHERE player_id = ${playerId}
    ORDER BY updated_at
  `,

  training_logs: (playerId) => sql`
    SELECT date, minutes, effort, note, ${AUTHOR_NAME}
    FROM training_logs
    WHERE player_id = ${playerId}
    ORDER BY date, created_at
  `,

  media: (playerId) => sql`
    SELECT kind, caption, ${AUTHOR_NAME}, ${ORGANISATION_NAME},
      (SELECT name FROM sharing_groups WHERE id = group_id) AS group_name, created_at,
      ${selectDatedFile(sql`file_key`, sql`created_at`)},
      ${selectList(sql`
        SELECT body, ${AUTHOR_NAME}, created_at, edited_at
        FROM media_comments
        WHERE media_id = record.id
        ORDER BY created_at
      `)} AS comments,
      ${selectList(sql`
        SELECT frame_ms, note, shapes, ${AUTHOR_NAME} FROM annotations WHERE media_id = record.id ORDER BY frame_ms
      `)} AS annotations
    FROM media_posts AS record
    WHERE player_id = ${playerId}
    ORDER BY created_at
  `,

  groups: (playerId) => sql`
    SELECT name, ${ORGANISATION_NAME}, archived_at,
      ${selectList(sql`
        SELECT ${selectName(sql`account_id`)} AS display_name, role_label
        FROM group_members
        WHERE group_id = record.id
        ORDER BY added_at
      `)} AS members
    FROM sharing_groups AS record
    WHERE player_id = ${playerId}
    ORDER BY search_name
  `,

  messages: (playerId) => sql`
    WITH thread AS MATERIALIZED (
      SELECT id,
        coalesce(
          (SELECT name FROM sharing_groups WHERE id = group_id),
          (SELECT string_agg(${selectName(sql`account_id`)}, ', ') FROM thread_staff WHERE thread_id = threads.id)
        ) AS thread_title
      FROM threads
      WHERE player_id = ${playerId}
    ),
    sender AS MATERIALIZED (SELECT DISTINCT reader.id, display_name FROM thread, list_thread_readers(thread.id) AS reader)
    SELECT thread_id, thread_title, (SELECT display_name FROM sender WHERE id = sender_id) AS sender_name, sent_at,
      body, ${selectDatedFile(sql`attachment_key`, sql`sent_at`)}
    FROM thread
    JOIN messages ON thread_id = thread.id
    WHERE deleted_at IS NULL
    ORDER BY thread_title, thread_id, sequence
  `,

  medical: (playerId) => sql`
    SELECT id, kind, valid_until, ${ORGANISATION_NAME}, NOT is_medical_reader(id) AS is_restricted,
      ${selectDatedFile(sql`(SELECT file_key FROM medical_files WHERE document_id = record.id)`, sql`created_at`)},
      ${selectList(sql`
        SELECT ${selectName(sql`account_id`)} AS display_name, is_uploader
        FROM medical_readers
        WHERE document_id = record.id
        ORDER BY is_uploader DESC
      `)} AS readers,
      ${selectList(sql`
        SELECT get_medical_reader_name(document_id, account_id) AS display_name, opened_at
        FROM medical_openings
        WHERE document_id = record.id
        ORDER BY opened_at
      `)} AS openings
    FROM medical_documents AS record
    WHERE player_id = ${playerId}
    ORDER BY created_at
  `,
};

/** Returns the player's records by subject. A record with a stored file describes it in `file`. */
export async function listRecordsBySubject(context, playerId) {
  const recordsBySubject = {};
  for (const [subject, createQuery] of Object.entries(EXPORT_QUERIES)) {
    recordsBySubject[subject] = await runQuery(context, createQuery(playerId));
  }
  return recordsBySubject;
}

import { getQuarterRange } from '@tamis/domain';
import sql from 'sql-template-tag';
import { findRow } from '../database/query.js';
import { selectAttendanceCounts } from './attendanceFigures.repo.js';

// A committee and a league both read a club's review, but never each other's records. A PDF therefore holds
// only the records of its own organisation and of the player's club.
const IS_PRINTABLE = sql`player_id = player.id AND org_id IN (organisation.id, player.org_id)`;

/** Returns what the caller's organisation prints about a player's quarter, beside the assessment. */
export function getQuarterRecords(context, { player_id, quarter }) {
  const { start_date, end_date } = getQuarterRange(quarter);
  const isQuarterAttendance = sql`
    attendance.player_id = player.id AND attendance.org_id = organisation.id AND attendance.starts_at <= ${context.now}
    AND (attendance.starts_at AT TIME ZONE time_zone)::date BETWEEN ${start_date} AND ${end_date}
  `;
  return findRow(
    context,
    sql`
      SELECT first_name || ' ' || last_name AS player_name, organisation.name AS organisation_name, time_zone,
        author.display_name AS author_name, author.locale AS author_locale,
        ARRAY(
          SELECT DISTINCT locale
          FROM family_links
          JOIN accounts ON id = account_id AND status <> 'suspended'
          WHERE player_id = player.id
          ORDER BY locale
        ) AS family_locales,
        (
          SELECT json_build_object('items', items, 'achieved_items', achieved_items)
          FROM objectives
          WHERE player_id = player.id AND quarter = ${quarter} AND org_id = organisation.id
        ) AS objective,
        ${selectAttendanceCounts(isQuarterAttendance)} AS attendance_counts,
        (
          SELECT coalesce(json_agg(entry), '[]')
          FROM (
            SELECT DISTINCT ON (date) date, ranking
            FROM ranking_entries
            WHERE ${IS_PRINTABLE} AND date <= ${end_date}
            ORDER BY date, created_at DESC
          ) AS entry
        ) AS ranking_entries,
        (
          SELECT coalesce(json_agg(result), '[]')
          FROM (
            SELECT date, event_name, round, opponent_ranking, score, won
            FROM match_results
            WHERE ${IS_PRINTABLE} AND date BETWEEN ${start_date} AND ${end_date}
            ORDER BY date, round_index, created_at
          ) AS result
        ) AS results
      FROM players AS player, accounts AS author
      JOIN organisations AS organisation ON organisation.id = author.org_id
      WHERE player.id = ${player_id} AND author.id = ${context.account.id}
    `,
  );
}

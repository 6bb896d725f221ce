import sql, { empty, join } from 'sql-template-tag';

// SQL fragments that several repos share.

/** Sorts the series of a week Monday first; `weekday_index` 0 is Sunday. */
export const WEEKDAY_ORDER = sql`(weekday_index + 6) % 7`;

/** Whether the row aliased `account` is a family account whose children are all archived, erased or unlinked. */
export const IS_FORMER_FAMILY = sql`(
  account.role = 'family' AND coalesce(
    (
      SELECT every((SELECT archived_at IS NOT NULL FROM players WHERE id = player_id))
      FROM family_links
      WHERE family_links.account_id = account.id
    ),
    EXISTS (SELECT FROM audit_entries WHERE account_id = account.id AND action = 'guardian_linked')
  )
)`;

/** Whether the player in `playerIdColumn` is a child of the caller. */
export function matchLinkedPlayer(playerIdColumn) {
  return sql`${playerIdColumn} = ANY ((SELECT get_linked_player_ids())::uuid[])`;
}

/** Whether the caller teaches the player in `playerIdColumn`, or shares a group with that player. */
export function matchAssignedPlayer(playerIdColumn) {
  return sql`${playerIdColumn} = ANY ((SELECT get_assigned_player_ids())::uuid[])`;
}

/** Archiving revokes every share, so these are all the archived players that `orgId` follows. */
export function selectArchivedPlayerIds(orgId) {
  return sql`SELECT id FROM players WHERE org_id = ${orgId} AND archived_at IS NOT NULL`;
}

/** The name of a rostered player's club, or NULL if the roster is that club's own. */
export function selectOtherClubName(playerOrgIdColumn, rosterOrgIdColumn) {
  return sql`
    CASE WHEN ${playerOrgIdColumn} <> ${rosterOrgIdColumn}
      THEN (SELECT name FROM organisations WHERE id = ${playerOrgIdColumn})
    END
  `;
}

/** Matches when `searchTextColumn`, a result of to_search_text, contains every word of `search`. */
export function matchSearch(searchTextColumn, search) {
  return sql`${searchTextColumn} LIKE ALL ((SELECT to_search_patterns(${search}))::text[])`;
}

/**
 * Ends a WHERE clause with the keyset condition, order and limit of one page, sorted by `columns`, the
 * last of which is unique. Pass the rows to `createPage`.
 */
export function paginateByColumns(columns, { cursor, limit, order = 'asc' }) {
  const [operator, direction] = order === 'asc' ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];
  return sql`
    ${cursor ? sql`AND (${join(columns)}) ${operator} (${join(cursor)})` : empty}
    ORDER BY ${join(columns.map((column) => sql`${column} ${direction}`))}
    LIMIT ${limit + 1}
  `;
}

export function paginateBy(sortColumn, idColumn, page) {
  return paginateByColumns([sortColumn, idColumn], page);
}

import sql, { empty, join } from 'sql-template-tag';

// SQL fragments that several repos share.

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

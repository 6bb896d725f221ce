import sql, { empty } from 'sql-template-tag';

// SQL fragments that several repos share.

/** Matches when `searchTextColumn`, a result of to_search_text, contains every word of `search`. */
export function matchSearch(searchTextColumn, search) {
  return sql`${searchTextColumn} LIKE ALL ((SELECT to_search_patterns(${search}))::text[])`;
}

/**
 * Ends a WHERE clause with the keyset condition, order and limit of one page, sorted by `sortColumn`
 * and then `idColumn`. Pass the rows to `createPage`.
 */
export function paginateBy(sortColumn, idColumn, { cursor, limit, order = 'asc' }) {
  const [operator, direction] = order === 'asc' ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];
  return sql`
    ${cursor ? sql`AND (${sortColumn}, ${idColumn}) ${operator} (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY ${sortColumn} ${direction}, ${idColumn} ${direction}
    LIMIT ${limit + 1}
  `;
}

export function decodeCursor(cursor) {
  return JSON.parse(Buffer.from(cursor, 'base64url').toString());
}

export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/**
 * Builds a list response from `rows`, which were selected with `LIMIT limit + 1`: the extra row shows
 * that a next page exists. `getSortKey` returns the values of a row's ORDER BY columns.
 */
export function createPage(rows, limit, getSortKey) {
  const data = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encodeCursor(getSortKey(data.at(-1))) : null;
  return { data, meta: { next_cursor: nextCursor } };
}

/** As `createPage`, for rows that are sorted by `search_name`. The response leaves that column out. */
export function createPageByName(rows, limit, getSortKey = (row) => [row.search_name, row.id]) {
  const { data, meta } = createPage(rows, limit, getSortKey);
  return { data: data.map(({ search_name, ...row }) => row), meta };
}

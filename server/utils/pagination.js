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

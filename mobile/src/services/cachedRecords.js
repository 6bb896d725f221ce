// A query's cached data has one of three shapes: a record, an array, or the pages of a cursor list.

export function listRecords(queryData) {
  return queryData.pages ? queryData.pages.flatMap((page) => page.data) : [queryData].flat();
}

/** Returns `queryData` in the same shape, with `mapRecord` applied to each record. */
export function mapRecords(queryData, mapRecord) {
  if (queryData.pages) {
    const pages = queryData.pages.map((page) => ({ ...page, data: page.data.map(mapRecord) }));
    return { ...queryData, pages };
  }
  return Array.isArray(queryData) ? queryData.map(mapRecord) : mapRecord(queryData);
}

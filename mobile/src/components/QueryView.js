import { QueryFallback } from './QueryFallback';

function isEmptyArray(data) {
  return Array.isArray(data) && data.length === 0;
}

/** Renders `children(query.data)`, or `empty` when `isEmpty(query.data)`. Cached data wins over an error. */
export function QueryView({ query, skeleton, empty, isEmpty = isEmptyArray, children }) {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  if (empty && isEmpty(query.data)) return empty;
  return children(query.data);
}

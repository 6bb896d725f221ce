import { isRefetchingAfterWrite } from '../services/queryClient';
import { CompactQueryFallback } from './CompactQueryFallback';
import { QueryFallback } from './QueryFallback';
import { Skeleton } from './Skeleton';

function isEmptyArray(data) {
  return Array.isArray(data) && data.length === 0;
}

/**
 * Renders `children(query.data)`, or `empty` when `isEmpty(query.data)`. Cached data overrides an error.
 * `isCompact` suits one section among several.
 */
export function QueryView({
  query,
  empty,
  isEmpty = isEmptyArray,
  isCompact = false,
  children,
  ...fallbackProps
}) {
  const Fallback = isCompact ? CompactQueryFallback : QueryFallback;
  if (query.data === undefined) return <Fallback query={query} {...fallbackProps} />;
  if (empty && isEmpty(query.data)) return isRefetchingAfterWrite(query) ? <Skeleton rowCount={1} /> : empty;
  return children(query.data);
}

import { useState } from 'react';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';

/**
 * Renders the edit screen `children(record)` once `query` is up to date, so that a form never starts from
 * outdated values. `record` then stays the same: no later refetch can reset or remove what the user typed.
 */
export function RecordFormLoader({ query, title, children }) {
  const [record, setRecord] = useState(null);
  if (!record && query.data && !query.isFetching) setRecord(query.data);

  if (record) return children(record);
  return (
    <Screen isScrollable title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}

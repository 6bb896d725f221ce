import { useState } from 'react';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';

/**
 * Shows the state of `query` until it has data, then `children(record)`, a form screen. The record is the
 * first one loaded, so that a refetch neither changes the form's baseline nor unmounts the form.
 */
export function RecordFormLoader({ query, title, children }) {
  const [record, setRecord] = useState(query.data);

  if (record) return children(record);
  if (query.data) setRecord(query.data);
  return (
    <Screen isScrollable title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}

import { useState } from 'react';
import { QueryList } from '../../components/QueryList';
import { formatMonth } from '../../utils/dates';
import { useResults } from './hooks';
import { NoResultsState } from './NoResultsState';
import { ResultRow } from './ResultRow';
import { ResultSheet } from './ResultSheet';

/** A player's results by month, under `header`. It fills a Screen. */
export function ResultList({ playerId, season, header }) {
  const resultsQuery = useResults(playerId, season);
  const [openResultId, setOpenResultId] = useState(null);
  const openResult = resultsQuery.data?.find(({ id }) => id === openResultId);

  return (
    <>
      <QueryList
        query={resultsQuery}
        header={header}
        getSectionTitle={(result) => formatMonth(result.date)}
        empty={<NoResultsState playerId={playerId} />}
        renderItem={({ item: result }) => (
          <ResultRow result={result} onPress={() => setOpenResultId(result.id)} />
        )}
      />
      {openResult && <ResultSheet result={openResult} onClose={() => setOpenResultId(null)} />}
    </>
  );
}

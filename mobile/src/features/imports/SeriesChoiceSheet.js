import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { IconTile } from '../../components/IconTile';
import { SelectSheet } from '../../components/SelectSheet';
import { formatSeriesSlot } from '../series/formatters';
import { useSeriesList } from '../series/hooks';
import { chooseClassSeries } from './draft';

/** Chooses the weekly series that the players of `fileClass` join. Those with its title come first. */
export function SeriesChoiceSheet({ fileClass: { title, status, series_ids }, onClose }) {
  const [search, setSearch] = useState('');
  const [selection, setSelection] = useState(status === 'matched' ? series_ids.map((id) => ({ id })) : []);
  const seriesQuery = useSeriesList(search);
  const getRank = (series) => (series_ids.includes(series.id) ? 0 : 1);
  const sortedSeries =
    seriesQuery.data && [...seriesQuery.data].sort((first, second) => getRank(first) - getRank(second));

  function applySelection() {
    onClose();
    if (selection.length === 0) return;
    chooseClassSeries(
      title,
      selection.map(({ id }) => id),
    );
  }

  return (
    <SelectSheet
      isOpen
      isMultiple
      title={title}
      query={{ ...seriesQuery, data: sortedSeries }}
      value={selection}
      getLabel={(series) => series.title}
      getDescription={formatSeriesSlot}
      renderLeading={() => <IconTile icon={Repeat} />}
      onSearch={setSearch}
      onChange={setSelection}
      onClose={applySelection}
    />
  );
}

import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SelectField } from '../../components/form/SelectField';
import { IconTile } from '../../components/IconTile';
import { formatSeriesSlot } from './formatters';
import { useSeriesList } from './hooks';

/** A SelectField over the current series of the organisation, or of `coachId`, except that of `excludedId`. */
export function SeriesSelectField({ coachId, excludedId, ...fieldProps }) {
  const { t } = useTranslation('series');
  const [search, setSearch] = useState('');
  const seriesQuery = useSeriesList(search);
  const otherSeries = seriesQuery.data?.filter(
    ({ id, coach_id }) => id !== excludedId && (!coachId || coach_id === coachId),
  );

  return (
    <SelectField
      query={{ ...seriesQuery, data: otherSeries }}
      getLabel={(series) => series.title}
      getDescription={formatSeriesSlot}
      renderLeading={() => <IconTile icon={Repeat} />}
      empty={<EmptyState icon={Repeat} title={t('picker.emptyTitle')} message={t('picker.emptyMessage')} />}
      onSearch={setSearch}
      {...fieldProps}
    />
  );
}

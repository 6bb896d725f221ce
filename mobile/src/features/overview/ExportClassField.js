import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { IconTile } from '../../components/IconTile';
import { matchesSearch } from '../../utils/search';
import { formatClassSlot, formatClassTitle } from './formatters';
import { useOverviewByDates } from './hooks';
import { NoAttendanceState } from './NoAttendanceState';

/** An optional SelectField over the classes that have attendance within `dates`; disabled if that is null. */
export function ExportClassField({ name, dates }) {
  const { t } = useTranslation('overview');
  const [search, setSearch] = useState('');
  const overviewQuery = useOverviewByDates(dates);
  const classes = overviewQuery.data?.classes
    .filter((item) => matchesSearch(`${formatClassTitle(item)} ${formatClassSlot(item)}`, search))
    .sort((first, second) => formatClassTitle(first).localeCompare(formatClassTitle(second)));

  return (
    <SelectField
      isOptional
      isDisabled={!dates}
      name={name}
      label={t('export.class')}
      placeholder={t('export.allClasses')}
      query={{ ...overviewQuery, data: classes }}
      getLabel={formatClassTitle}
      getDescription={formatClassSlot}
      renderLeading={() => <IconTile icon={Repeat} />}
      empty={<NoAttendanceState />}
      onSearch={setSearch}
    />
  );
}

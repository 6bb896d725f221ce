import { isDateInRange, listSeriesDates } from '@tamis/domain';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SelectionMark } from '../../components/SelectionMark';
import { formatDateRange } from '../../utils/dates';
import { HolidaySheet } from './HolidaySheet';
import { useSeriesList } from './hooks';

function getRangeKey({ start_date, end_date }) {
  return `${start_date}/${end_date}`;
}

function listDistinctRanges(ranges) {
  const rangesByKey = new Map(ranges.map((range) => [getRangeKey(range), range]));
  return [...rangesByKey.keys()].sort().map((key) => rangesByKey.get(key));
}

/**
 * The form's `skipped_ranges`. It lists those between `startDate` and the form's `end_date`, together with
 * the ones that the organisation's other series skip or, if there are none, with `suggestedRanges`.
 */
export function HolidaysField({ startDate, suggestedRanges = [] }) {
  const { t } = useTranslation('series');
  const { field, fieldState } = useController({ name: 'skipped_ranges' });
  const [weekdayIndex = null, endDate] = useWatch({ name: ['weekday_index', 'end_date'] });
  const { data: otherSeries = [] } = useSeriesList();
  // An unchecked range keeps its row, so that it can be checked again.
  const [ownRanges, setOwnRanges] = useState(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectedKeys = new Set(field.value.map(getRangeKey));
  const isWithinDates = (range) => range.end_date >= startDate && range.start_date <= endDate;
  const knownRanges = otherSeries.flatMap((series) => series.skipped_ranges).filter(isWithinDates);
  const hasSuggestions = knownRanges.length === 0 && suggestedRanges.some(isWithinDates);
  const offeredRanges = hasSuggestions ? suggestedRanges : knownRanges;
  const ranges = listDistinctRanges([...offeredRanges, ...ownRanges, ...field.value]).filter(isWithinDates);

  function selectRanges(addedRanges) {
    field.onChange(listDistinctRanges([...field.value, ...addedRanges]));
  }

  function deselectRanges(removedRanges) {
    const removedKeys = removedRanges.map(getRangeKey);
    field.onChange(field.value.filter((range) => !removedKeys.includes(getRangeKey(range))));
  }

  function addRange(range) {
    setIsSheetOpen(false);
    setOwnRanges([...ownRanges, range]);
    selectRanges([range]);
  }

  function describeRange(range) {
    const isSuggested = hasSuggestions && suggestedRanges.map(getRangeKey).includes(getRangeKey(range));
    if (isSuggested) return t('seasons:suggestedHolidays');
    if (weekdayIndex === null) return undefined;
    const dates = listSeriesDates({
      weekday_index: weekdayIndex,
      start_date: startDate,
      end_date: endDate,
      skipped_ranges: [],
    });
    return t('holidays.sessionCount', { count: dates.filter((date) => isDateInRange(date, range)).length });
  }

  function getCheckboxProps(rowRanges) {
    const isSelected = rowRanges.every((range) => selectedKeys.has(getRangeKey(range)));
    return {
      role: 'checkbox',
      'aria-checked': isSelected,
      trailing: <SelectionMark isCheckbox isSelected={isSelected} />,
      onPress: () => (isSelected ? deselectRanges(rowRanges) : selectRanges(rowRanges)),
    };
  }

  return (
    <Field
      field={field}
      isOptional
      label={t('holidays.label')}
      hint={hasSuggestions ? t('seasons:holidaysHint') : t('holidays.hint')}
      errorMessage={fieldState.error?.message}
    >
      <ListGroup>
        {ranges.length > 1 && <ListRow title={t('holidays.selectAll')} {...getCheckboxProps(ranges)} />}
        {ranges.map((range) => (
          <ListRow
            key={getRangeKey(range)}
            title={formatDateRange(range.start_date, range.end_date)}
            subtitle={describeRange(range)}
            leading={<IconTile icon={TreePalm} tone="warning" />}
            {...getCheckboxProps([range])}
          />
        ))}
        <ListRow
          title={t('holidays.add')}
          titleTone="link"
          leading={<IconTile icon={Plus} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <HolidaySheet
          minDate={startDate}
          maxDate={endDate}
          onAdd={addRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

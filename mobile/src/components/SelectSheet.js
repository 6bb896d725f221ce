import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { NoMatchState } from './NoMatchState';
import { QueryList } from './QueryList';
import { SearchField } from './SearchField';
import { SelectionRow } from './SelectionRow';
import { renderSheetScrollView, Sheet } from './Sheet';
import { StickyFooter } from './StickyFooter';

/**
 * Chooses among the records of `query`, which the caller filters with the text from `onSearch`.
 * `value` is a record or null, or an array of records if `isMultiple`. `empty` shows when none exists.
 * `hasSelectAll` suits a multiple choice whose query holds every record. `filterControl` follows the search field.
 */
export function SelectSheet({
  isOpen,
  title,
  query,
  value,
  isMultiple = false,
  hasSelectAll = false,
  getLabel,
  getDescription,
  renderLeading = (item) => <Avatar name={getLabel(item)} size={36} />,
  empty,
  filterControl,
  onSearch,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [hasSearch, setHasSearch] = useState(false);
  const selectedIds = new Set(isMultiple ? value.map(({ id }) => id) : [value?.id]);

  function handleSearch(search) {
    setHasSearch(search !== '');
    onSearch(search);
  }

  function selectItem(item) {
    onChange(item);
    onClose();
  }

  function toggleItem(item) {
    onChange(selectedIds.has(item.id) ? value.filter(({ id }) => id !== item.id) : [...value, item]);
  }

  function renderOption({ item }) {
    const isSelected = selectedIds.has(item.id);
    return (
      <SelectionRow
        isCheckbox={isMultiple}
        isSelected={isSelected}
        title={getLabel(item)}
        subtitle={getDescription?.(item)}
        leading={renderLeading(item)}
        onPress={() => (isMultiple ? toggleItem(item) : selectItem(item))}
      />
    );
  }

  const unselectedItems = query.data?.filter(({ id }) => !selectedIds.has(id)) ?? [];
  const selectAllButton = (
    <Button
      variant="link"
      label={unselectedItems.length > 0 ? t('selection.selectAll') : t('selection.clear')}
      onPress={() => onChange(unselectedItems.length > 0 ? [...value, ...unselectedItems] : [])}
    />
  );

  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      title={title}
      subtitle={isMultiple && t('selection.count', { count: value.length })}
      accessory={hasSelectAll && query.data?.length > 0 && selectAllButton}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField onSearch={handleSearch} />
        {filterControl}
      </View>
      <QueryList
        query={query}
        empty={empty && !hasSearch ? empty : <NoMatchState />}
        renderItem={renderOption}
        renderScrollComponent={renderSheetScrollView}
        // Pulling down closes the sheet.
        onRefresh={null}
      />
      {isMultiple ? (
        <StickyFooter bottomInset={insets.bottom}>
          <Button label={t('done')} onPress={() => onClose()} />
        </StickyFooter>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet } from '../../components/Sheet';
import { toggleItem } from '../../utils/arrays';
import { setImportOptions } from './draft';

/** Chooses which `sheets` of the workbook to import. */
export function WorksheetPicker({ sheets, onClose }) {
  const { t } = useTranslation('imports');
  const [indexes, setIndexes] = useState(
    sheets.filter((sheet) => sheet.is_selected).map(({ index }) => index),
  );

  function applySelection() {
    onClose();
    // Other sheets have other columns.
    setImportOptions({
      sheet_indexes: indexes,
      column_fields: undefined,
      date_order: undefined,
      name_order: undefined,
    });
  }

  return (
    <Sheet isOpen title={t('sheets.title')} subtitle={t('sheets.hint')} onClose={onClose}>
      <ListGroup>
        {sheets.map(({ index, name, row_count }) => (
          <SelectionRow
            key={index}
            isCheckbox
            isSelected={indexes.includes(index)}
            title={name}
            subtitle={t('sheets.rowCount', { count: row_count })}
            isDisabled={row_count === 0}
            onPress={() => setIndexes(toggleItem(indexes, index))}
          />
        ))}
      </ListGroup>
      <Button label={t('showPreview')} isDisabled={indexes.length === 0} onPress={applySelection} />
    </Sheet>
  );
}

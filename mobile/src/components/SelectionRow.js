import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

/** A ListRow that is a radio button, or a checkbox if `isCheckbox`. */
export function SelectionRow({ isSelected, isCheckbox = false, ...rowProps }) {
  return (
    <ListRow
      role={isCheckbox ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} isCheckbox={isCheckbox} />}
      {...rowProps}
    />
  );
}

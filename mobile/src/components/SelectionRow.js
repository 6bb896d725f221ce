import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

/** A ListRow that is a radio button, or a checkbox if `isCheckbox`. `trailing` replaces its mark. */
export function SelectionRow({ isSelected, isCheckbox = false, trailing, ...rowProps }) {
  return (
    <ListRow
      role={isCheckbox ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      trailing={trailing ?? <SelectionMark isSelected={isSelected} isCheckbox={isCheckbox} />}
      {...rowProps}
    />
  );
}

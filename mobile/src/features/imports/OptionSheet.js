import { ListGroup } from '../../components/ListGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet } from '../../components/Sheet';

/** An open Sheet that chooses one of `options`: `{ value, label, description? }`. */
export function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet isOpen onClose={onClose} {...sheetProps}>
      <ListGroup role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <SelectionRow
            key={String(option.value)}
            isSelected={option.value === value}
            title={option.label}
            subtitle={option.description}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A Sheet of `actions`, each `{ label, description?, icon, isDestructive?, onPress }`. Falsy entries are
 * left out. The sheet closes before it calls `onPress`.
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <ListGroup>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleTone={action.isDestructive ? 'danger' : 'default'}
            subtitle={action.description}
            leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'info'} />}
            onPress={() => runAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

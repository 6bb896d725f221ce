import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

/** EmptyState as a single row, for a list that shares the screen with other content. */
export function CompactEmptyState({ icon, title, message }) {
  return (
    <ListGroup>
      <ListRow leading={<IconTile icon={icon} tone="neutral" />} title={title} subtitle={message} />
    </ListGroup>
  );
}

import { Children } from 'react';
import { View } from 'react-native';
import { ListGroupItem } from './ListGroupItem';

/** A card with a divider between its direct children. */
export function ListGroup({ children, ...viewProps }) {
  const rows = Children.toArray(children);

  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList. A row's layout event can arrive after the list has shrunk and
 * removed the row; FlashList would then throw "index out of bounds", so the cell drops that event.
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

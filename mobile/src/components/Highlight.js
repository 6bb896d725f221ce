import { View } from 'react-native';

/** A View with rounded corners whose background comes and goes, such as that of a selected option. */
export function Highlight(viewProps) {
  // Without a background a View is flattened. Android then creates it from the changed props alone, without
  // its borderRadius.
  return <View collapsable={false} {...viewProps} />;
}

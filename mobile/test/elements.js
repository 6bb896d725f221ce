import { waitFor } from '@testing-library/react-native';

// A matcher that fails on elements (`toHaveLength`, `toBeNull`) formats the whole React tree, which takes
// seconds at each poll. Wait for a removal with `not.toBeOnTheScreen()`.
export function waitForElementCount(queryElements, expectedCount) {
  return waitFor(() => expect(queryElements().length).toBe(expectedCount));
}

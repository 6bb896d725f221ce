import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The ids of the sheets on screen, the topmost last. */
const useSheetStore = create(() => ({ sheetIds: [] }));

function registerSheet(sheetId) {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return function unregisterSheet() {
    useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  };
}

// Android has no accessibilityViewIsModal: TalkBack reaches a covered view unless that view is hidden.
function getImportance(isCovered) {
  return isCovered ? 'no-hide-descendants' : 'auto';
}

/** Draws the Sheets of `children` over them. */
export function SheetProvider({ children }) {
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.length > 0);

  return (
    <BottomSheetModalProvider>
      <View collapsable={false} importantForAccessibility={getImportance(isCovered)} style={styles.content}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** The outermost view of a sheet, and the modal one, since VoiceOver ignores only its siblings. */
export function SheetContainer({ children }) {
  const sheetId = useId();
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));

  useEffect(() => registerSheet(sheetId), [sheetId]);

  return (
    <View
      accessibilityViewIsModal
      importantForAccessibility={getImportance(isCovered)}
      style={styles.container}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

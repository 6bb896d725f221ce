import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorSchemeContext, createThemedStyles, radii, spacing } from '../theme';
import { SheetHeader } from './SheetHeader';
import { SheetContainer } from './SheetProvider';
import { hideToast } from './toast';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 220 };

/**
 * A modal bottom sheet as tall as its content, which scrolls when needed. With `isFullHeight`, `children`
 * fill the sheet and bring their own list. Children render in a portal, outside the screen's React contexts.
 */
export function Sheet({ isOpen, ...sheetProps }) {
  // One modal per opening: a BottomSheetModal ignores present() while it is closing. The portal keeps the
  // last children on screen until the closing animation ends.
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

/** The `renderScrollComponent` of a list in a full-height sheet. */
export function renderSheetScrollView(scrollViewProps) {
  return <BottomSheetScrollView {...scrollViewProps} />;
}

function PresentedSheet({
  title,
  subtitle,
  accessory,
  isFullHeight = false,
  onClose,
  children,
  ...modalProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAlwaysDark = useContext(ColorSchemeContext) === 'dark';
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  useCloseOnNavigation(onClose);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    // An earlier toast or the keyboard would cover the sheet's controls.
    hideToast();
    Keyboard.dismiss();
    modal.present();
    isPresentedRef.current = true;
    return () => {
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      modal.dismiss();
    };
  }, []);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  // A closing sheet still shows its controls, on which a double tap would act twice.
  function isClosing() {
    return !isPresentedRef.current;
  }

  const dialog = (
    <View testID="sheet" style={isFullHeight && styles.fill} onStartShouldSetResponderCapture={isClosing}>
      <View
        role="dialog"
        aria-label={title}
        // A flattened view receives no escape gesture. On Android, its label would replace its texts.
        collapsable={Platform.OS !== 'ios'}
        style={isFullHeight && styles.fill}
        onAccessibilityEscape={onClose}
      >
        <SheetHeader title={title} subtitle={subtitle} accessory={accessory} onClose={onClose} />
        <View
          style={isFullHeight ? styles.fill : [styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </View>
      </View>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the whole sheet is one accessibility element, which hides its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={isAlwaysDark ? DarkSheetContainer : SheetContainer}
      handleComponent={SheetHandle}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      onDismiss={handleDismiss}
      {...modalProps}
    >
      {isFullHeight ? (
        dialog
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{dialog}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** Calls `onClose` on Android's back button, and when the screen that owns the sheet loses focus. */
function useCloseOnNavigation(onClose) {
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(() => onClose());

  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

// The portal is outside the colour scheme of a DarkScreen.
function DarkSheetContainer({ children }) {
  return (
    <ColorSchemeContext value="dark">
      <SheetContainer>{children}</SheetContainer>
    </ColorSchemeContext>
  );
}

function SheetBackdrop({ style, ...backdropProps }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));

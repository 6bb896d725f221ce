import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_BAR_FONT_SCALE, spacing } from '../theme';
import { ScreenBannersContext } from './ScreenBannersContext';
import { ScreenHeader } from './ScreenHeader';
import { StickyFooter } from './StickyFooter';
import { MaxFontScaleContext } from './Text';
import { setToastOffsets } from './toast';
import { useRefreshControl } from './useRefreshControl';
import { SetRetryCountContext } from './useScreenRetry';

/**
 * The frame of a screen: a large title in a tab, a back button elsewhere. With `isScrollable`, children get
 * the screen margin, gaps and `onRefresh`; without it they fill the screen, as QueryList needs.
 * `isNetworkRequired` makes the offline banner say that the screen's changes are not queued.
 */
export function Screen({
  title,
  subtitle,
  isSubtitleBelow,
  actions,
  footer,
  isNetworkRequired = false,
  isScrollable = false,
  scrollViewProps,
  onRefresh,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const renderBanners = useContext(ScreenBannersContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const [retryCount, setRetryCount] = useState(0);

  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const footerHeight = footer ? measuredFooterHeight : 0;
  useFocusEffect(
    useCallback(() => setToastOffsets({ tabBarHeight, footerHeight }), [footerHeight, tabBarHeight]),
  );

  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <View style={styles.header}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            isSubtitleBelow={isSubtitleBelow}
            actions={actions}
            isLarge={isTab}
          />
          {renderBanners?.({ isNetworkRequired, hasOwnRetry: retryCount > 0 })}
        </MaxFontScaleContext>
      </View>
      <View style={styles.body}>
        <SetRetryCountContext value={setRetryCount}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + spacing.xxl}
              contentContainerStyle={styles.scrollContent}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              {...scrollViewProps}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
        </SetRetryCountContext>
      </View>
      {footer && (
        <StickyFooter
          bottomInset={bottomInset}
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </StickyFooter>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
}));

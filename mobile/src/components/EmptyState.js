import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { CourtIllustration } from './CourtIllustration';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

// The system bars, screen header, tab bar, illustration and margins.
const FIXED_HEIGHT = 380;
const TEXT_HEIGHT = 80;
const ACTION_HEIGHT = 60;

/**
 * `message` says what comes next. `children` holds any secondary action. The illustration is omitted where,
 * with the content above, it would push the message or the action off the screen.
 */
export function EmptyState({ icon, tone, title, message, actionLabel, onAction, style, children }) {
  const isNarrowScreen = useIsNarrowScreen();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [offsetY, setOffsetY] = useState(0);
  const contentHeight = (TEXT_HEIGHT + (onAction || children ? ACTION_HEIGHT : 0)) * fontScale;
  const hasIllustration = offsetY + FIXED_HEIGHT + contentHeight <= windowHeight;

  return (
    <View
      style={[
        styles.container,
        isNarrowScreen && styles.narrowContainer,
        !hasIllustration && styles.shortContainer,
        style,
      ]}
      onLayout={(event) => setOffsetY(event.nativeEvent.layout.y)}
    >
      {hasIllustration && <CourtIllustration icon={icon} tone={tone} />}
      <Text role="heading" variant="heading" isCentered style={hasIllustration && styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="secondary" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {onAction && <Button label={actionLabel} style={styles.action} onPress={onAction} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl + spacing.lg,
  },
  narrowContainer: { paddingVertical: spacing.xl },
  shortContainer: { paddingVertical: spacing.sm },
  title: { marginTop: spacing.md },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});

import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { CourtIllustration } from './CourtIllustration';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** `message` says what comes next. `children` holds any secondary action. */
export function EmptyState({ icon, tone, title, message, actionLabel, onAction, style, children }) {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View style={[styles.container, isNarrowScreen && styles.narrowContainer, style]}>
      <CourtIllustration icon={icon} tone={tone} />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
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
  title: { marginTop: spacing.md },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});

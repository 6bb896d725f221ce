import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowScreen } from './useIsNarrowScreen';

const MAX_SHORT_TITLE_LENGTH = 40;

/**
 * A row of a ListGroup or a ListGroupItem. A pressable row without `trailing` shows a chevron.
 * `trailing` is part of the row; `action` is a separate control, which screen readers reach on its own.
 * A `badge` trails too, but goes under the texts on a narrow screen; a short `figure` does only with large
 * text or a long title.
 */
export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  titleTone,
  maxTitleLineCount,
  subtitle,
  leading,
  badge,
  figure,
  trailing,
  action,
  children,
  ...containerProps
}) {
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const status = badge || figure;
  const isStatusBelow = badge ? isNarrowScreen : isLargeText || title?.length > MAX_SHORT_TITLE_LENGTH;
  const trailingContent = trailing || (!isStatusBelow && status);
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <View style={styles.row}>
      <Container style={styles.content} {...containerProps}>
        {leading}
        <View style={styles.texts}>
          <Text variant={titleVariant} tone={titleTone} numberOfLines={maxTitleLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          )}
          {children}
          {isStatusBelow && status && <View style={styles.statusBelow}>{status}</View>}
        </View>
        {trailingContent && <View style={styles.trailing}>{trailingContent}</View>}
        {isPressable && !trailingContent && !action && (
          <ChevronRight size={18} color={colors.textSecondary} />
        )}
      </Container>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  statusBelow: { alignItems: 'flex-start', marginTop: spacing.xs },
  trailing: { maxWidth: '42%' },
});

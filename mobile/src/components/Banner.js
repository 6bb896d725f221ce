import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import { useVoiceOverMessage } from './useVoiceOverMessage';

const DEFAULT_ICONS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

/** `isActionBelow` puts a long `actionLabel` under the message, as large text does with any label. */
export function Banner({
  message,
  tone = 'info',
  icon: Icon = DEFAULT_ICONS[tone],
  actionLabel,
  isActionBelow = false,
  onAction,
  onDismiss,
  style,
}) {
  const { t } = useTranslation();
  const { foreground, background } = useTheme().colors.tones[tone];
  const isStacked = useIsLargeText() || isActionBelow;
  useVoiceOverMessage(message);

  const action = onAction && (
    <Touchable style={[styles.control, isStacked && styles.actionBelow]} onPress={onAction}>
      <Text
        variant="captionStrong"
        isCentered={!isStacked}
        style={[styles.actionLabel, { color: foreground }]}
      >
        {actionLabel}
      </Text>
    </Touchable>
  );
  return (
    <LiveRegion style={[styles.banner, { backgroundColor: background }, style]}>
      <Icon size={18} color={foreground} />
      <View style={styles.content}>
        <Text role="alert" variant="captionStrong" style={[styles.message, { color: foreground }]}>
          {message}
        </Text>
        {isStacked && action}
      </View>
      {!isStacked && action}
      {onDismiss && (
        <Touchable aria-label={t('dismiss')} style={[styles.control, styles.dismiss]} onPress={onDismiss}>
          <X size={18} color={foreground} />
        </Touchable>
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  content: { flex: 1 },
  message: { paddingVertical: 10 },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
  },
  actionBelow: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    maxWidth: '100%',
    marginTop: -spacing.lg,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});

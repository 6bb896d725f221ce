import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii } from '../../theme';

const LONG_PRESS_DELAY_MS = 300;
// A finger that starts a scroll should not dim the bubble under it.
const PRESS_DELAY_MS = 100;
const TAIL_RADIUS = 6;

/** The outline of a message, pointed at its sender's side. With `onLongPress`, it takes a Touchable's props. */
export function Bubble({ isOwn, style, children, onLongPress, ...touchableProps }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const bubbleStyle = [styles.bubble, isOwn ? styles.ownTail : styles.otherTail, style];

  if (!onLongPress) {
    return <View style={bubbleStyle}>{children}</View>;
  }
  return (
    <Touchable
      style={bubbleStyle}
      delayLongPress={LONG_PRESS_DELAY_MS}
      unstable_pressDelay={PRESS_DELAY_MS}
      accessibilityActions={[{ name: 'longpress', label: t('actions.label') }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      {...touchableProps}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '84%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  otherTail: { borderBottomLeftRadius: TAIL_RADIUS },
}));

import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../theme';
import { getInitials } from '../utils/names';
import { Text } from './Text';

const FONT_SIZE_RATIO = 0.36;

function hashName(name) {
  return [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
}

/** Decorative: the surrounding row or button carries the accessible name. */
export function Avatar({ name, size = 40 }) {
  const { avatars } = useTheme().colors;
  const { foreground, background } = avatars[hashName(name) % avatars.length];
  const textStyle = { color: foreground, fontSize: Math.round(size * FONT_SIZE_RATIO), lineHeight: size / 2 };

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}>
      <Text variant="heading" allowFontScaling={false} style={textStyle}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

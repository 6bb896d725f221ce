import { Text as NativeText, StyleSheet } from 'react-native';
import { typography, useTheme } from '../theme';

/** A semi-bold span inside a Text, whose font size it inherits. `tone` names a theme colour. */
export function StrongText({ tone = 'text', children }) {
  const { colors } = useTheme();

  return <NativeText style={[styles.text, { color: colors[tone] }]}>{children}</NativeText>;
}

const styles = StyleSheet.create({
  text: { fontFamily: typography.bodyStrong.fontFamily },
});

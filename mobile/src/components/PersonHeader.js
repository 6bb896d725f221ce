import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { RecordTitle } from './RecordTitle';
import { Text } from './Text';

export const PERSON_HEADER_AVATAR_SIZE = 72;

/** Leads the screen of one person. `children` are badges. */
export function PersonHeader({ avatar, name, subtitle, children }) {
  return (
    <View style={styles.header}>
      {avatar}
      <View style={styles.texts}>
        <RecordTitle role="heading">{name}</RecordTitle>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
        {children && <View style={styles.badges}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});

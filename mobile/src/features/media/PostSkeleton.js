import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SkeletonFrame } from '../../components/Skeleton';
import { createThemedStyles, radii, spacing } from '../../theme';

export function PostSkeleton({ cardCount = 2 }) {
  const styles = useStyles();

  return (
    <SkeletonFrame>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.header}>
            <View style={styles.avatar} />
            <View style={[styles.line, styles.name]} />
          </View>
          <View style={styles.picture} />
          <View style={styles.line} />
        </Card>
      ))}
    </SkeletonFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { width: 36, height: 36, borderRadius: radii.pill, backgroundColor: colors.border },
  line: { width: '80%', height: 12, borderRadius: radii.pill, backgroundColor: colors.muted },
  name: { width: '40%', backgroundColor: colors.border },
  picture: { height: 200, marginHorizontal: -spacing.lg, backgroundColor: colors.border },
}));

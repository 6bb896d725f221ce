import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing, useTheme } from '../../theme';
import { usePlayerPermissions } from '../players/usePlayerPermissions';

const GRID_LINE_YS = [8, 28, 48, 68];

export function NoRankingCard({ player }) {
  const { t } = useTranslation('rankings');
  const { colors } = useTheme();
  const { canCreate } = usePlayerPermissions(player.id);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('empty.title')}
      </Text>
      <Text variant="caption" tone="secondary">
        {t(canCreate ? 'empty.writerMessage' : 'empty.readerMessage')}
      </Text>
      <View aria-hidden style={styles.illustration}>
        <Svg width="100%" height="100%" viewBox="0 0 320 72">
          {GRID_LINE_YS.map((y) => (
            <Line key={y} x1={0} x2={320} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Polyline
            points="8,68 84,48 140,48 216,28 310,8"
            fill="none"
            stroke={colors.borderStrong}
            strokeWidth={3}
            strokeDasharray="0.1 8"
            strokeLinecap="round"
          />
          <Circle cx={310} cy={8} r={6} fill={colors.accent} stroke={colors.borderStrong} strokeWidth={2} />
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  illustration: { aspectRatio: 320 / 72, marginTop: spacing.md },
});

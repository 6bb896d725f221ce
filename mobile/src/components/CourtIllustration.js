import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { createThemedStyles, radii, useTheme } from '../theme';
import { CourtLines } from './CourtLines';

const WIDTH = 168;
const HEIGHT = 116;

export function CourtIllustration({ icon: Icon, tone = 'info' }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { foreground, background } = colors.tones[tone];

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect y={6} width={WIDTH} height={104} rx={radii.card} fill={background} />
        <CourtLines
          transform="translate(16 22) scale(1.744 2)"
          stroke={colors.onHero}
          strokeOpacity={isDark ? 0.2 : 1}
          strokeWidth={1.2}
        />
        <Circle cx={150} cy={12} r={11} fill={colors.accent} />
      </Svg>
      <View style={styles.disc}>
        <Icon size={22} color={foreground} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', justifyContent: 'center', width: WIDTH, height: HEIGHT },
  disc: {
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));

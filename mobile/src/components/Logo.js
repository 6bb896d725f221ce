import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '../theme';

const STRINGS_PATH = 'M-10 -24V24 M0 -27V27 M10 -24V24 M-17 -15H17 M-20 -5H20 M-20 5H20 M-17 15H17';
// The view box minus a disc around the ball.
const BALL_CUTOUT_PATH = 'M0 0H64V64H0Z M36 49a13 13 0 1 0 26 0a13 13 0 1 0 -26 0Z';

export function Logo({ size = 64 }) {
  const { colors } = useTheme();
  const clipPathId = useId();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={BALL_CUTOUT_PATH} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipPathId})`} clipRule="evenodd">
        <G transform="translate(29 31) rotate(32)" fill="none" stroke={colors.onHero}>
          <Path d={STRINGS_PATH} strokeWidth={1.5} strokeOpacity={0.85} />
          <Ellipse rx={21} ry={27} strokeWidth={4} />
        </G>
      </G>
      <Circle cx={49} cy={49} r={10.5} fill={colors.accent} />
    </Svg>
  );
}

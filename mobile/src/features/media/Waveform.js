import { MAX_WAVEFORM_LEVEL } from '@tamis/domain';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const INACTIVE_OPACITY = 0.45;

export function getBarCount(width) {
  return Math.floor(width / BAR_PITCH);
}

/** One bar per level. The first `activeBarCount` bars take `color`. */
export function Waveform({ levels, activeBarCount = levels.length, color, height }) {
  const { colors } = useTheme();
  const barPaths = levels.map((level, index) => {
    // Round caps add BAR_WIDTH to the length, so silence is drawn as a dot.
    const length = Math.max((level / MAX_WAVEFORM_LEVEL) * (height - BAR_WIDTH), 1);
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  });

  function renderBars(paths, stroke, opacity = 1) {
    return (
      paths.length > 0 && (
        <Path
          d={paths.join('')}
          stroke={stroke}
          opacity={opacity}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      )
    );
  }

  return (
    <Svg width="100%" height={height}>
      {renderBars(barPaths.slice(0, activeBarCount), color)}
      {renderBars(barPaths.slice(activeBarCount), colors.textSecondary, INACTIVE_OPACITY)}
    </Svg>
  );
}

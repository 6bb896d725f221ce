import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { radii, useTheme } from '../../theme';
import { clampNumber } from '../../utils/numbers';
import { getAngleDegrees, getAngleSweep, getDirection, getDistance, getPolarPoint } from './geometry';

const STROKE_WIDTH = 3;
const HANDLE_RADIUS = 6;
const HANDLE_HALO_RADIUS = 16;
const ARC_RADIUS = 28;
const LABEL_SIZE = { width: 54, height: 28 };
const LABEL_DISTANCE = 46;

function getOutlinePath({ type, points }) {
  if (type !== 'circle') {
    return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  }
  const [center, edge] = points;
  const radius = getDistance(center, edge);
  const halfTurn = `a${radius} ${radius} 0 0 0`;
  return `M${center.x - radius} ${center.y}${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0`;
}

function getSectorPath(points) {
  const [start, vertex, end] = points;
  const radius = Math.min(ARC_RADIUS, getDistance(vertex, start) / 2, getDistance(vertex, end) / 2);
  const [from, to] = [start, end].map((point) => getPolarPoint(vertex, getDirection(vertex, point), radius));
  const sweepFlag = getAngleSweep(points) > 0 ? 1 : 0;
  return `M${vertex.x} ${vertex.y}L${from.x} ${from.y}A${radius} ${radius} 0 0 ${sweepFlag} ${to.x} ${to.y}Z`;
}

// Outside the angle, on its bisector, and inside the stage.
function getLabelPosition(points, stageSize) {
  const [start, vertex] = points;
  const bisector = getDirection(vertex, start) + getAngleSweep(points) / 2;
  const { x, y } = getPolarPoint(vertex, bisector, -LABEL_DISTANCE);
  return {
    left: clampNumber(x - LABEL_SIZE.width / 2, 0, stageSize.width - LABEL_SIZE.width),
    top: clampNumber(y - LABEL_SIZE.height / 2, 0, stageSize.height - LABEL_SIZE.height),
  };
}

/** Draws `shapes`, whose points are stage points, so that strokes and handles keep their size at any zoom. */
export function ShapeLayer({ shapes, selectedIndex, stageSize }) {
  const { colors } = useTheme();
  const angles = shapes.filter(({ type }) => type === 'angle');

  return (
    <View style={styles.layer}>
      <Svg width={stageSize.width} height={stageSize.height}>
        {shapes.map((shape, index) => (
          <Shape key={index} shape={shape} isSelected={index === selectedIndex} />
        ))}
      </Svg>
      {angles.map(({ color, points }, index) => (
        <View
          key={index}
          style={[
            styles.label,
            getLabelPosition(points, stageSize),
            { backgroundColor: colors.shapes[color] },
          ]}
        >
          <Text variant="bodyStrong" tone="backdrop" isTabular allowFontScaling={false} selectable={false}>
            {getAngleDegrees(points)}°
          </Text>
        </View>
      ))}
    </View>
  );
}

function Shape({ shape, isSelected }) {
  const { colors } = useTheme();
  const color = colors.shapes[shape.color];
  const outlinePath = getOutlinePath(shape);

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {shape.type === 'angle' && (
        <Path
          d={getSectorPath(shape.points)}
          fill={color}
          fillOpacity={0.3}
          stroke={color}
          strokeWidth={1.5}
        />
      )}
      <Path d={outlinePath} stroke={colors.backdrop} strokeOpacity={0.45} strokeWidth={STROKE_WIDTH + 2} />
      <Path testID={`shape-${shape.type}`} d={outlinePath} stroke={color} strokeWidth={STROKE_WIDTH} />
      {isSelected &&
        shape.points.map(({ x, y }, index) => (
          <G key={index} testID="shape-handle">
            <Circle cx={x} cy={y} r={HANDLE_HALO_RADIUS} fill={color} fillOpacity={0.25} />
            <Circle cx={x} cy={y} r={HANDLE_RADIUS} fill={colors.backdrop} stroke={color} strokeWidth={2.5} />
          </G>
        ))}
    </G>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    ...LABEL_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

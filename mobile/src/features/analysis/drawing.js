import { clampNumber } from '../../utils/numbers';
import { getDirection, getDistance, getOutlineDistance, getPolarPoint } from './geometry';
import { toFramePoint, toStageShape } from './viewport';

// Shapes hold frame points. Taps are stage points, and so are the `start` and `end` of a drag.

const TOUCH_RADIUS = 26;
const MIN_SHAPE_SIZE = 12;
const NEW_ANGLE_RADIANS = (2 * Math.PI) / 3;

function clampToFrame({ x, y }) {
  return { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) };
}

function isInFrame({ x, y }) {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** Returns the index of the smallest of `distances`, or -1 if it exceeds TOUCH_RADIUS. */
function findTouchedIndex(distances) {
  const minDistance = Math.min(...distances);
  return minDistance <= TOUCH_RADIUS ? distances.lastIndexOf(minDistance) : -1;
}

/** Returns the index of the shape under `point`, or -1. */
export function findShapeIndex(shapes, point, frameRect) {
  return findTouchedIndex(shapes.map((shape) => getOutlineDistance(point, toStageShape(shape, frameRect))));
}

// The drag gives an angle its vertex and one arm. The other arm opens to a side where it fits.
function getSecondArmEnd({ start, end }, frameRect) {
  const candidates = [NEW_ANGLE_RADIANS, -NEW_ANGLE_RADIANS]
    .map((rotation) => getPolarPoint(start, getDirection(start, end) + rotation, getDistance(start, end)))
    .map((point) => toFramePoint(point, frameRect));
  return candidates.find(isInFrame) ?? clampToFrame(candidates[0]);
}

/** Returns the shape that `drag` draws, or null if it would be too small to select. */
export function createShape({ type, color }, drag, frameRect) {
  const [start, end] = [drag.start, drag.end].map((point) => clampToFrame(toFramePoint(point, frameRect)));
  const points = type === 'angle' ? [end, start, getSecondArmEnd(drag, frameRect)] : [start, end];
  const shape = { type, color, points };
  const [firstPoint, secondPoint] = toStageShape(shape, frameRect).points;
  return getDistance(firstPoint, secondPoint) < MIN_SHAPE_SIZE ? null : shape;
}

/** Moves `points` together by `offset`, as far as the edges of the frame allow. */
function translatePoints(points, offset) {
  const [offsetX, offsetY] = ['x', 'y'].map((axis) => {
    const coordinates = points.map((point) => point[axis]);
    return clampNumber(offset[axis], -Math.min(...coordinates), 1 - Math.max(...coordinates));
  });
  return points.map(({ x, y }) => clampToFrame({ x: x + offsetX, y: y + offsetY }));
}

/**
 * Returns `shape` after `drag`, or null if the drag does not start on it. A handle moves its own point, by
 * the finger's offset so that it can stay visible beside the finger. The outline moves the whole shape, as
 * does a circle's centre.
 */
export function dragShape(shape, { start, end }, frameRect) {
  const stageShape = toStageShape(shape, frameRect);
  const handleIndex = findTouchedIndex(stageShape.points.map((point) => getDistance(start, point)));
  if (handleIndex === -1 && getOutlineDistance(start, stageShape) > TOUCH_RADIUS) {
    return null;
  }
  const offset = { x: (end.x - start.x) / frameRect.width, y: (end.y - start.y) / frameRect.height };
  const isCircleCenter = shape.type === 'circle' && handleIndex === 0;
  if (handleIndex === -1 || isCircleCenter) {
    return { ...shape, points: translatePoints(shape.points, offset) };
  }
  const [movedPoint] = translatePoints([shape.points[handleIndex]], offset);
  return {
    ...shape,
    points: shape.points.map((point, index) => (index === handleIndex ? movedPoint : point)),
  };
}

/**
 * Returns the `shapes` and `selectedShape` after `drag`, which edits the selected shape if it starts on it,
 * and otherwise draws a new one. Returns null if it changes nothing.
 */
export function applyDrag({ shapes, selectedShape, tool }, drag, frameRect) {
  const draggedShape = selectedShape && dragShape(selectedShape, drag, frameRect);
  if (draggedShape) {
    return {
      shapes: shapes.map((shape) => (shape === selectedShape ? draggedShape : shape)),
      selectedShape: draggedShape,
    };
  }
  const newShape = createShape(tool, drag, frameRect);
  return newShape && { shapes: [...shapes, newShape], selectedShape: newShape };
}

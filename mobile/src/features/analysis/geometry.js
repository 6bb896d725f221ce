import { clampNumber } from '../../utils/numbers';

// These functions need the same unit on both axes, so they take stage points, never frame points.

export function getDistance(first, second) {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the direction from `origin` to `point`, in radians clockwise from the x axis. */
export function getDirection(origin, point) {
  return Math.atan2(point.y - origin.y, point.x - origin.x);
}

export function getPolarPoint(origin, direction, distance) {
  return { x: origin.x + distance * Math.cos(direction), y: origin.y + distance * Math.sin(direction) };
}

/** Returns the shorter rotation from an angle's first arm to its second, in radians; positive is clockwise. */
export function getAngleSweep([start, vertex, end]) {
  const rotation = getDirection(vertex, end) - getDirection(vertex, start);
  return Math.atan2(Math.sin(rotation), Math.cos(rotation));
}

/** Returns whole degrees, from 0 to 180. */
export function getAngleDegrees(points) {
  return Math.round((Math.abs(getAngleSweep(points)) * 180) / Math.PI);
}

function getSegmentDistance(point, start, end) {
  const direction = getDirection(start, end);
  const projection = getDistance(start, point) * Math.cos(getDirection(start, point) - direction);
  return getDistance(
    point,
    getPolarPoint(start, direction, clampNumber(projection, 0, getDistance(start, end))),
  );
}

export function getOutlineDistance(point, { type, points }) {
  if (type === 'circle') {
    const [center, edge] = points;
    return Math.abs(getDistance(center, point) - getDistance(center, edge));
  }
  return Math.min(...points.slice(1).map((end, index) => getSegmentDistance(point, points[index], end)));
}

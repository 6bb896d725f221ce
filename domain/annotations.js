// A shape is `{ type, color, points }`. A point is `{ x, y }`, in fractions of the upright video's width and
// height from its top left corner.

/** A line's points are its ends, an angle's vertex is its second point, and a circle's centre its first. */
export const POINT_COUNTS_BY_SHAPE_TYPE = { line: 2, angle: 3, circle: 2 };

export const SHAPE_TYPES = Object.keys(POINT_COUNTS_BY_SHAPE_TYPE);

export const SHAPE_COLORS = ['yellow', 'white', 'red', 'blue'];

export const MAX_ANNOTATIONS_PER_VIDEO = 50;
export const MAX_SHAPES_PER_ANNOTATION = 20;
export const MAX_ANNOTATION_NOTE_LENGTH = 500;

export function isAnnotationEmpty({ shapes, note }) {
  return shapes.length === 0 && !note?.trim();
}

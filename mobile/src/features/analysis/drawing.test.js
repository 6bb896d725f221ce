import { POINT_COUNTS_BY_SHAPE_TYPE, SHAPE_TYPES } from '@tamis/domain';
import fc from 'fast-check';
import { applyDrag, createShape, dragShape, findShapeIndex } from './drawing';
import { toStageShape } from './viewport';

const FRAME_RECT = { left: 0, top: 100, width: 400, height: 200 };

function createDrag([startX, startY], [endX, endY]) {
  return { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
}

function drawShape(type, start, end) {
  return createShape({ type, color: 'red' }, createDrag(start, end), FRAME_RECT);
}

function listStageCoordinates(shape) {
  return toStageShape(shape, FRAME_RECT).points.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`);
}

const LINE = drawShape('line', [100, 200], [300, 200]);
const CIRCLE = drawShape('circle', [100, 200], [160, 200]);

describe('createShape', () => {
  it('stores points as fractions of the frame', () => {
    expect(LINE.points).toEqual([
      { x: 0.25, y: 0.5 },
      { x: 0.75, y: 0.5 },
    ]);
  });

  it('opens an angle from the start of the drag, to the side where it fits', () => {
    expect(listStageCoordinates(drawShape('angle', [200, 290], [300, 290]))).toEqual([
      '300,290',
      '200,290',
      '150,203',
    ]);
  });

  it.each([
    ['a very short drag', [100, 200], [108, 200]],
    ['a drag above the frame', [100, 10], [100, 90]],
  ])('ignores %s', (_description, start, end) => {
    expect(drawShape('line', start, end)).toBeNull();
  });
});

describe('dragShape', () => {
  it.each([
    ['a handle that is touched 22 points off', LINE, [300, 222], [320, 182], ['100,200', '320,160']],
    ['a whole line by its outline', LINE, [200, 200], [210, 250], ['110,250', '310,250']],
    ['a whole line no further than the edge', LINE, [200, 200], [0, 200], ['0,200', '200,200']],
    ['a whole circle by its centre', CIRCLE, [100, 200], [200, 200], ['200,200', '260,200']],
    ["a circle's edge alone", CIRCLE, [160, 200], [180, 200], ['100,200', '180,200']],
  ])('moves %s', (_description, shape, start, end, expectedCoordinates) => {
    expect(listStageCoordinates(dragShape(shape, createDrag(start, end), FRAME_RECT))).toEqual(
      expectedCoordinates,
    );
  });

  it('ignores a drag that starts elsewhere', () => {
    expect(dragShape(LINE, createDrag([200, 240], [200, 200]), FRAME_RECT)).toBeNull();
  });
});

it.each([
  [{ x: 175, y: 205 }, 0],
  [{ x: 160, y: 215 }, 1],
  [{ x: 300, y: 280 }, -1],
])('finds at %o the shape of index %i', (point, expectedIndex) => {
  expect(findShapeIndex([LINE, CIRCLE], point, FRAME_RECT)).toBe(expectedIndex);
});

it('keeps every shape valid for the API after any drags', () => {
  const pointArbitrary = fc.record({
    x: fc.integer({ min: -50, max: 450 }),
    y: fc.integer({ min: 50, max: 350 }),
  });
  const stepArbitrary = fc.record({
    type: fc.constantFrom(...SHAPE_TYPES),
    handleIndex: fc.nat(3),
    start: pointArbitrary,
    end: pointArbitrary,
  });

  function applyStep(state, { type, handleIndex, start, end }) {
    const handle = state.selectedShape && toStageShape(state.selectedShape, FRAME_RECT).points[handleIndex];
    return applyDrag({ ...state, tool: { type } }, { start: handle ?? start, end }, FRAME_RECT) ?? state;
  }

  function isValidShape({ type, points }) {
    const isInRange = points.flatMap(({ x, y }) => [x, y]).every((value) => value >= 0 && value <= 1);
    return isInRange && points.length === POINT_COUNTS_BY_SHAPE_TYPE[type];
  }

  fc.assert(
    fc.property(fc.array(stepArbitrary), (steps) => {
      const { shapes } = steps.reduce(applyStep, { shapes: [] });

      expect(shapes.filter((shape) => !isValidShape(shape))).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

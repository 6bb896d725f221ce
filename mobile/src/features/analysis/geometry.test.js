import fc from 'fast-check';
import { getAngleDegrees, getOutlineDistance, getPolarPoint } from './geometry';
import {
  createViewport,
  getFrameRect,
  panViewport,
  toFramePoint,
  toStagePoint,
  zoomViewport,
} from './viewport';

const RUN_OPTIONS = { seed: 1, numRuns: 200 };
const STAGE_SIZE = { width: 400, height: 400 };

const ratioArbitrary = fc.nat(1000).map((value) => value / 1000);
const viewportArbitrary = fc.record({
  stageSize: fc.record({
    width: fc.integer({ min: 150, max: 1000 }),
    height: fc.integer({ min: 150, max: 1000 }),
  }),
  aspectRatio: fc.constantFrom(9 / 16, 3 / 4, 1, 16 / 9, 21 / 9),
  scale: ratioArbitrary.map((ratio) => 1 + 5 * ratio),
  center: fc.record({ x: ratioArbitrary, y: ratioArbitrary }),
});

function createPoint(x, y) {
  return { x, y };
}

describe('getAngleDegrees', () => {
  it.each([
    [createPoint(5, 0), 0],
    [createPoint(3, 3), 45],
    [createPoint(0, -7), 90],
    [createPoint(-1, 0), 180],
  ])('measures %o from the x axis as %i', (end, expectedDegrees) => {
    expect(getAngleDegrees([createPoint(10, 0), createPoint(0, 0), end])).toBe(expectedDegrees);
  });

  it("reads the angle of the video's pixels in any viewport", () => {
    fc.assert(
      fc.property(viewportArbitrary, fc.nat(180), fc.nat(359), (viewport, degrees, startDegrees) => {
        const pixelRect = { left: 0, top: 0, width: 1080 * viewport.aspectRatio, height: 1080 };
        const vertex = createPoint(300, 500);
        const getArmEnd = (armDegrees) => getPolarPoint(vertex, (armDegrees * Math.PI) / 180, 200);
        const stagePoints = [getArmEnd(startDegrees), vertex, getArmEnd(startDegrees + degrees)]
          .map((pixel) => toFramePoint(pixel, pixelRect))
          .map((point) => toStagePoint(point, getFrameRect(viewport)));

        expect(getAngleDegrees(stagePoints)).toBe(degrees);
      }),
      RUN_OPTIONS,
    );
  });
});

it.each([
  ['beside a line', 'line', createPoint(5, 3), 3],
  ['beyond the end of a line', 'line', createPoint(13, 4), 5],
  ['inside a circle', 'circle', createPoint(0, 4), 6],
])('measures the outline distance of a point %s', (_description, type, point, expectedDistance) => {
  const shape = { type, points: [createPoint(0, 0), createPoint(10, 0)] };

  expect(getOutlineDistance(point, shape)).toBeCloseTo(expectedDistance);
});

describe('a viewport', () => {
  it.each([
    [16 / 9, { left: 0, top: 87.5, width: 400, height: 225 }],
    [9 / 16, { left: 87.5, top: 0, width: 225, height: 400 }],
  ])('fits and centres a frame of ratio %f', (aspectRatio, expectedRect) => {
    expect(getFrameRect(createViewport(STAGE_SIZE, aspectRatio))).toEqual(expectedRect);
  });

  it('zooms around the focal point', () => {
    const viewport = zoomViewport(createViewport(STAGE_SIZE, 1), 2, createPoint(100, 300));

    expect(toStagePoint(createPoint(0.25, 0.75), getFrameRect(viewport))).toEqual({ x: 100, y: 300 });
  });

  it.each([
    [0.5, 1],
    [50, 6],
  ])('limits a factor of %f to a scale of %i', (factor, expectedScale) => {
    expect(zoomViewport(createViewport(STAGE_SIZE, 1), factor, createPoint(0, 0)).scale).toBe(expectedScale);
  });

  it("pans no further than the frame's edge", () => {
    const viewport = panViewport({ ...createViewport(STAGE_SIZE, 1), scale: 2 }, createPoint(900, -50));

    expect(getFrameRect(viewport)).toMatchObject({ left: 0, top: -250 });
  });
});

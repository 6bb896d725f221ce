import fc from 'fast-check';
import { createFrameTimes } from '../../../test/frames';
import {
  findFrameIndex,
  findNearestFrameIndex,
  findTimelineFrameIndex,
  getSeekTimeS,
  getTimelineRatio,
} from './frames';

const RUN_OPTIONS = { seed: 1, numRuns: 200 };
const FRAME_TIMES = createFrameTimes(30, 60);

// Unrounded presentation times in microseconds, at a variable rate of up to 500 fps, within 10 minutes.
const exactTimesArbitrary = fc
  .tuple(
    fc.oneof(fc.constant(0), fc.nat(590_000_000)),
    fc.array(fc.oneof(fc.integer({ min: 2_000, max: 4_200 }), fc.integer({ min: 2_000, max: 900_000 }))),
  )
  .map(([firstTimeUs, intervalsUs]) =>
    intervalsUs.reduce((times, intervalUs) => [...times, times.at(-1) + intervalUs], [firstTimeUs]),
  );

function roundTimes(timesUs) {
  return timesUs.map((timeUs) => Math.round(timeUs / 1000));
}

const DISPLAYED_INDEX_FINDERS = {
  android: (timesUs, seekTimeS) =>
    timesUs.findIndex((timeUs) => timeUs >= Math.trunc(seekTimeS * 1000) * 1000),
  ios: (timesUs, seekTimeS) => timesUs.findLastIndex((timeUs) => timeUs <= seekTimeS * 1_000_000),
};

describe('getSeekTimeS', () => {
  it.each([
    ['ios', [0.001, 1.168, 1.201, 1.234]],
    ['android', [0, 1.1665, 1.1995, 1.2325]],
  ])('gives the times of 0, 1167, 1200 and 1233 ms on %s', (platform, expectedTimes) => {
    expect([0, 1167, 1200, 1233].map((timeMs) => getSeekTimeS(timeMs, platform))).toEqual(expectedTimes);
  });

  it.each(['ios', 'android'])('visits each frame of a variable-frame-rate video once on %s', (platform) => {
    fc.assert(
      fc.property(exactTimesArbitrary, (timesUs) => {
        const displayedIndexes = roundTimes(timesUs).map((timeMs) =>
          DISPLAYED_INDEX_FINDERS[platform](timesUs, getSeekTimeS(timeMs, platform)),
        );

        expect(displayedIndexes).toEqual([...timesUs.keys()]);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('findFrameIndex', () => {
  it.each([
    [-5, 0],
    [1199.9, 35],
    [1200, 36],
    [Infinity, 59],
  ])('finds %f ms in frame %i', (timeMs, expectedIndex) => {
    expect(findFrameIndex(FRAME_TIMES, timeMs)).toBe(expectedIndex);
  });

  it('reads fewer than 20 of 36,000 frame times', () => {
    const get = jest.fn(Reflect.get);

    const index = findFrameIndex(new Proxy(createFrameTimes(60, 36_000), { get }), 599_970);

    expect(index).toBe(35_998);
    expect(get.mock.calls.length).toBeLessThan(20);
  });
});

it('gives each 30 fps frame two consecutive 60 fps times', () => {
  const indexes = createFrameTimes(60, 8).map((timeMs) => findNearestFrameIndex(FRAME_TIMES, timeMs));

  expect(indexes).toEqual([0, 0, 1, 1, 2, 2, 3, 3]);
});

describe('the timeline', () => {
  it('finds each frame at its own position', () => {
    fc.assert(
      fc.property(exactTimesArbitrary.map(roundTimes), (frameTimes) => {
        const indexes = frameTimes.map((timeMs) =>
          findTimelineFrameIndex(frameTimes, getTimelineRatio(frameTimes, timeMs)),
        );

        expect(indexes).toEqual([...frameTimes.keys()]);
      }),
      RUN_OPTIONS,
    );
  });

  it.each([
    ['the first frame before its start', -0.1, 0],
    ['the last frame after its end', 1.1, 59],
    ['the nearer of two markers', 0.64, 39],
    ['no marker beyond snapRatio', 0.39, 23],
  ])('finds %s', (_description, ratio, expectedIndex) => {
    expect(findTimelineFrameIndex(FRAME_TIMES, ratio, { markerTimes: [1200, 1300], snapRatio: 0.1 })).toBe(
      expectedIndex,
    );
  });
});

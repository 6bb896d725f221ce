import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar.js';
import { getRankingChartScale } from '../rankingChart.js';
import { getRankingTrend, parseRanking, RANKINGS } from '../rankings.js';

function buildEntries(rankingsByDate) {
  return Object.entries(rankingsByDate).map(([date, ranking]) => ({ date, ranking }));
}

describe('parseRanking', () => {
  it('reads every ranking of the scale', () => {
    expect(RANKINGS.filter((ranking) => parseRanking(ranking) !== ranking)).toEqual([]);
  });

  it.each([
    [' 30 / 1 ', '30/1'],
    ['30-1', '30/1'],
    ['15,4', '15/4'],
    ['30/01', '30/1'],
    ['−2/6', '-2/6'],
    ['n.c.', 'NC'],
    ['Non classé(e)', 'NC'],
    ['N° 12', 'N12'],
    ['N/C', 'NC'],
    ['VERT', 'vert'],
    ['Balle verte', 'vert'],
    ['Orange ball', 'orange'],
    ['Red', 'rouge'],
  ])('reads %j as %s', (text, expectedRanking) => {
    expect(parseRanking(text)).toBe(expectedRanking);
  });

  it.each(['', '30/6', '301', '3.0', 'N0', 'N101', '-30', 'bleu', 'constructor'])(
    'cannot read %j',
    (text) => {
      expect(parseRanking(text)).toBeNull();
    },
  );
});

describe('getRankingTrend', () => {
  it('is null for a single entry', () => {
    expect(getRankingTrend(buildEntries({ '2027-01-05': '30/1' }))).toBeNull();
  });

  it('counts the steps climbed in the year before the last entry', () => {
    const entries = buildEntries({ '2025-06-03': 'NC', '2026-03-03': '30/5', '2027-01-05': '30/1' });

    expect(getRankingTrend(entries)).toEqual({ stepCount: 4, sinceDate: '2026-03-03' });
  });

  it('uses the previous entry after a gap of more than a year', () => {
    const entries = buildEntries({ '2023-01-03': 'NC', '2024-06-04': '30', '2027-01-05': '30/1' });

    expect(getRankingTrend(entries)).toEqual({ stepCount: -1, sinceDate: '2024-06-04' });
  });
});

describe('getRankingChartScale', () => {
  it.each([
    ['30/1', '30/2'],
    ['15', '15/1'],
    ['-2/6', '0'],
    ['NC', 'vert'],
    ['N100', '-15'],
    ['N9', 'N10'],
  ])('plots %s above %s', (betterRanking, weakerRanking) => {
    const { points } = getRankingChartScale(
      buildEntries({ '2026-01-01': betterRanking, '2026-02-01': weakerRanking }),
    );

    expect(points[0].y).toBeGreaterThan(points[1].y);
  });

  it('spaces points by elapsed time', () => {
    const entries = buildEntries({ '2026-01-01': '40', '2026-01-11': '40', '2026-04-11': '40' });

    expect(getRankingChartScale(entries).points.map((point) => point.x)).toEqual([0, 0.1, 1]);
  });

  it('centres a single entry between its neighbours on the scale', () => {
    const { points, rankingTicks } = getRankingChartScale(buildEntries({ '2026-01-06': '30/1' }));

    expect(points).toMatchObject([{ x: 0.5, y: 0.5 }]);
    expect(rankingTicks.map((tick) => tick.ranking)).toEqual(['30/3', '30/2', '30/1', '30', '15/5']);
  });

  it.each([
    ['2026-12-01', ['day 2026-12-01', 'day 2027-01-05']],
    ['2026-10-20', ['month 2026-11-01', 'month 2026-12-01', 'month 2027-01-01']],
    ['2026-10-06', ['month 2026-10-01', 'month 2026-11-01', 'month 2026-12-01', 'month 2027-01-01']],
    ['2025-03-04', ['month 2025-07-01', 'year 2026-01-01', 'month 2026-07-01', 'year 2027-01-01']],
    ['2018-10-02', ['year 2020-01-01', 'year 2022-01-01', 'year 2024-01-01', 'year 2026-01-01']],
  ])('marks the time from %s to January 2027 with %j', (startDate, expectedTicks) => {
    const { dateTicks } = getRankingChartScale(buildEntries({ [startDate]: '40', '2027-01-05': '30' }));

    expect(dateTicks.map(({ unit, date }) => `${unit} ${date}`)).toEqual(expectedTicks);
  });

  describe('for any entries', () => {
    const scaleArbitrary = fc
      .dictionary(
        fc.oneof(fc.nat(500), fc.nat(20_000)).map((dayCount) => addDays('1990-01-01', dayCount)),
        fc.constantFrom(...RANKINGS),
        { minKeys: 2 },
      )
      .map(buildEntries)
      .map((entries) =>
        getRankingChartScale(entries.sort((first, second) => first.date.localeCompare(second.date))),
      );

    it('keeps every coordinate in the unit square', () => {
      fc.assert(
        fc.property(scaleArbitrary, (scale) => {
          const coordinates = Object.values(scale)
            .flat()
            .flatMap(({ x = 0, y = 0 }) => [x, y]);

          expect(coordinates.filter((value) => !(value >= 0 && value <= 1))).toEqual([]);
        }),
        { seed: 1, numRuns: 500 },
      );
    });

    it.each(['rankingTicks', 'dateTicks'])('has 2 to 6 %s', (axisName) => {
      fc.assert(
        fc.property(scaleArbitrary, (scale) => {
          expect([2, 3, 4, 5, 6]).toContain(scale[axisName].length);
        }),
        { seed: 1, numRuns: 500 },
      );
    });
  });
});

import { buildPlayer, buildSeries } from '../../../test/records';
import { getDefaultPeriod, getSeriesChanges, toSeriesValues } from './seriesValues';

describe('getDefaultPeriod', () => {
  it.each([
    ['2027-06-30', { start_date: '2027-06-30', end_date: '2027-06-30' }],
    ['2027-07-01', { start_date: '2027-09-01', end_date: '2028-06-30' }],
    ['2027-09-15', { start_date: '2027-09-15', end_date: '2028-06-30' }],
  ])('on %s is %j', (todayDate, expectedPeriod) => {
    expect(getDefaultPeriod(todayDate, [])).toEqual(expectedPeriod);
  });

  it('follows most of the other series, not a short one', () => {
    const schoolYear = { start_date: '2027-09-13', end_date: '2028-06-25' };
    const shortPeriod = { start_date: '2027-09-01', end_date: '2027-10-15' };

    expect(getDefaultPeriod('2027-08-20', [schoolYear, shortPeriod, schoolYear])).toEqual(schoolYear);
  });
});

describe('getSeriesChanges', () => {
  const lea = buildPlayer();
  const series = buildSeries({ players: [lea] });
  const values = { ...toSeriesValues(series), from_date: '2027-01-11' };

  it('finds no change in an untouched form', () => {
    expect(getSeriesChanges(series, values)).toEqual({});
  });

  it('sends the times with a new weekday', () => {
    expect(getSeriesChanges(series, { ...values, weekday_index: 0 })).toEqual({
      weekday_index: 0,
      start_time: '17:00',
      end_time: '18:30',
    });
  });

  it('sends a roster as added and removed players', () => {
    const adam = buildPlayer();

    expect(getSeriesChanges(series, { ...values, players: [adam] })).toEqual({
      added_player_ids: [adam.id],
      removed_player_ids: [lea.id],
    });
  });
});

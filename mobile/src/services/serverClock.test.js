import '../../test/resetState';
import { act, renderHook } from '@testing-library/react-native';
import { getServerNow, restoreClockOffset, updateClockOffset, useServerNow } from './serverClock';

beforeEach(() => jest.setSystemTime(new Date('2027-01-13T10:10:00Z')));

it('restores the stored offset of a device that is ten minutes fast', async () => {
  updateClockOffset('Wed, 13 Jan 2027 10:00:00 GMT');

  await restoreClockOffset();

  expect(getServerNow().toISOString()).toBe('2027-01-13T10:00:00.000Z');
});

it.each([
  ['a difference of one second', 'Wed, 13 Jan 2027 10:09:59 GMT'],
  ['a missing header', undefined],
])('ignores %s', (_description, dateHeader) => {
  updateClockOffset(dateHeader);

  expect(getServerNow().toISOString()).toBe('2027-01-13T10:10:00.000Z');
});

it('renders again at each interval', () => {
  const { result } = renderHook(() => useServerNow(1000));

  act(() => jest.advanceTimersByTime(3000));

  expect(result.current.toISOString()).toBe('2027-01-13T10:10:03.000Z');
});

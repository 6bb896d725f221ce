import dayjs from 'dayjs';

afterEach(() => jest.advanceTimersByTime(3_600_000));

it.each(['first', 'second'])('starts the %s test at the same time in Paris', () => {
  expect(dayjs().format()).toBe('2027-01-13T10:00:00+01:00');
});

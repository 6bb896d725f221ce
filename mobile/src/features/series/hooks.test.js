import { waitFor } from '@testing-library/react-native';
import { mockList } from '../../../test/apiMock';
import { buildSession } from '../../../test/records';
import { renderQueryHook } from '../../../test/renderQueryHook';
import { usePastSeriesSessions, useUpcomingSeriesSessions } from './hooks';

it.each([
  ['upcoming', useUpcomingSeriesSessions],
  ['past', usePastSeriesSessions],
])('finds the cached %s sessions on the next day', async (_period, useSeriesSessions) => {
  mockList('GET /sessions', [buildSession()]);
  const { result, rerender } = await renderQueryHook(() => useSeriesSessions('series-id').data);
  await waitFor(() => expect(result.current).toBeDefined());

  jest.setSystemTime(new Date('2027-01-14T10:00'));
  rerender();

  expect(result.current).toHaveLength(1);
});

import { waitFor } from '@testing-library/react-native';
import { listRequests, mockList } from '../../../test/apiMock';
import { renderQueryHook } from '../../../test/renderQueryHook';
import { usePlayers } from './hooks';

it.each([
  [' léa ', { search: 'léa' }],
  ['  ', {}],
])('sends the search %j as %j', async (search, expectedParams) => {
  mockList('GET /players', []);

  const { result } = await renderQueryHook(() => usePlayers({ search }));

  await waitFor(() => expect(result.current.data).toEqual([]));
  expect(listRequests('GET /players')[0].params).toEqual(expectedParams);
});

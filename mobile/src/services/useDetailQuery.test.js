import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { renderQueryHook } from '../../test/renderQueryHook';
import { queryClient } from './queryClient';
import { useDetailQuery } from './useDetailQuery';

it.each([
  ['a list that is newer than the last visit', 3_000, 'From the list'],
  ['the last visit when the list is older', 1_000, 'From the visit'],
])('opens a record offline from %s', async (_description, listUpdatedAt, expectedName) => {
  const detail = { id: 'team', name: 'From the visit', has_content: true };
  queryClient.setQueryData(['groups', 'detail', 'team'], detail, { updatedAt: 2_000 });
  queryClient.setQueryData(['groups', 'list'], [{ id: 'team', name: 'From the list' }], {
    updatedAt: listUpdatedAt,
  });
  onlineManager.setOnline(false);

  const { result } = await renderQueryHook(
    () => useDetailQuery('groups', 'team', { queryFn: jest.fn() }).data,
  );

  await waitFor(() => expect(result.current).toEqual({ id: 'team', name: expectedName, has_content: true }));
});

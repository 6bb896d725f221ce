import { waitFor } from '@testing-library/react-native';
import { renderQueryHook } from '../../test/renderQueryHook';
import { fetchAllPages, useCursorList } from './pagination';

async function fetchPage({ cursor }) {
  return cursor === 'second'
    ? { data: ['c'], meta: { next_cursor: null } }
    : { data: ['a', 'b'], meta: { next_cursor: 'second' } };
}

it('appends the next page to a flat array', async () => {
  const { result } = await renderQueryHook(() => useCursorList({ queryKey: ['players'], fetchPage }));
  await waitFor(() => expect(result.current.data).toEqual(['a', 'b']));

  await result.current.fetchNextPage();

  await waitFor(() => expect(result.current.data).toEqual(['a', 'b', 'c']));
  expect(result.current.hasNextPage).toBe(false);
});

it('fetches every page', async () => {
  expect(await fetchAllPages(fetchPage)).toEqual(['a', 'b', 'c']);
});

import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { mockError } from '../../../test/apiMock';
import { buildSession } from '../../../test/records';
import { renderQueryHook } from '../../../test/renderQueryHook';
import { queryClient } from '../../services/queryClient';
import { useSession } from './hooks';

it('opens a session offline from a cached list', async () => {
  const session = buildSession({ title: 'Match play' });
  queryClient.setQueryData(['sessions', 'list', {}], { pages: [{ data: [buildSession(), session] }] });
  onlineManager.setOnline(false);

  const { result } = await renderQueryHook(() => useSession(session.id));

  expect(result.current.data.title).toBe('Match play');
});

it('has no data for a deleted session that a cached list still holds', async () => {
  const session = buildSession();
  queryClient.setQueryData(['sessions', 'list', {}], { pages: [{ data: [session] }] });
  mockError(`GET /sessions/${session.id}`, 404, 'NOT_FOUND');

  const { result } = await renderQueryHook(() => useSession(session.id));

  await waitFor(() => expect(result.current.error?.code).toBe('NOT_FOUND'));
  expect(result.current.data).toBeUndefined();
});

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

it('opens a session offline from a list that is newer than its last visit', async () => {
  const session = buildSession({ court: '3' });
  queryClient.setQueryData(['sessions', 'detail', session.id], session, { updatedAt: 1_000 });
  queryClient.setQueryData(['sessions', 'week'], [{ ...session, court: '5' }], { updatedAt: 2_000 });
  onlineManager.setOnline(false);

  const { result } = await renderQueryHook(() => useSession(session.id).data);

  await waitFor(() => expect(result.current.court).toBe('5'));
});

it('has no data for a deleted session that a cached list still holds', async () => {
  const session = buildSession();
  queryClient.setQueryData(['sessions', 'list', {}], { pages: [{ data: [session] }] });
  mockError(`GET /sessions/${session.id}`, 404, 'NOT_FOUND');

  const { result } = await renderQueryHook(() => useSession(session.id));

  await waitFor(() => expect(result.current.error?.code).toBe('NOT_FOUND'));
  expect(result.current.data).toBeUndefined();
});

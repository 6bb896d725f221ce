import './resetState';
import { renderHook } from '@testing-library/react-native';
import { loadQueue } from '../src/services/offlineQueue';
import { QueryProvider } from './QueryProvider';

/** Renders a data hook without the app: it has the query client, and a queue that nothing replays. */
export async function renderQueryHook(useHook) {
  await loadQueue('test-account');
  return renderHook(useHook, { wrapper: QueryProvider });
}

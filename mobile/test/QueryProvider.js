import { QueryClientProvider } from '@tanstack/react-query';
import { queryClient } from '../src/services/queryClient';

export function QueryProvider({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

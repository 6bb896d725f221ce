import { useQuery } from '@tanstack/react-query';
import { fetchSetupProgress } from './api';

export function useSetupProgress() {
  return useQuery({ queryKey: ['setup'], queryFn: fetchSetupProgress });
}

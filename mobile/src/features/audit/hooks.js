import { keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import { fetchAuditEntryPage } from './api';

export function useAuditEntries({ category, search }) {
  const filters = { category, search: search || undefined };
  return useCursorList({
    queryKey: ['audit-entries', filters],
    fetchPage: (page) => fetchAuditEntryPage({ ...filters, ...page }),
    placeholderData: keepPreviousDataWhileOnline,
    // No event reports a new entry.
    staleTime: 0,
  });
}

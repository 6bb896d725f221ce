import { act, renderHook } from '@testing-library/react-native';
import { loadDrafts } from '../../services/drafts';
import { useRosterDraft } from './useRosterDraft';

const expectedPlayer = { id: 'hugo', status: 'expected', source: null };
const reportedPlayer = { id: 'lea', status: 'excused', source: 'family' };
const absentPlayer = { id: 'zoe', status: 'absent', source: 'staff' };

beforeEach(() => loadDrafts('coach'));

it.each([
  ['clears an unsaved mark', expectedPlayer, ['late', 'late']],
  ['keeps a family’s report when its toggle is pressed', reportedPlayer, ['excused']],
  ['returns to a family’s report when a mark is cleared', reportedPlayer, ['present', 'present']],
  ['has no change after a return to the saved mark', absentPlayer, ['late', 'absent']],
])('%s', (_title, player, statuses) => {
  const { result } = renderHook(() => useRosterDraft('monday', [player]));

  statuses.forEach((status) => act(() => result.current.toggleStatus(player, status)));

  expect(result.current.changes).toEqual([]);
});

it('keeps a correction that is made during the save', () => {
  const { result } = renderHook(() => useRosterDraft('monday', [expectedPlayer]));
  act(() => result.current.toggleStatus(expectedPlayer, 'absent'));
  const savedDraft = result.current;

  act(() => result.current.toggleStatus(expectedPlayer, 'late'));
  act(() => savedDraft.removeSavedMarks());

  expect(result.current.changes).toEqual([{ player: expectedPlayer, status: 'late' }]);
});

import { saveDraft, useDraftStore } from '../../services/drafts';

export function listStoredDrafts(postId) {
  return useDraftStore.getState().annotations[postId] ?? [];
}

/** Replaces the stored drafts of a video. Their undo history is left out, because it has no size limit. */
export function storeDrafts(postId, drafts) {
  const storedDrafts = drafts.map((draft) => ({ ...draft, undoStack: [] }));
  saveDraft('annotations', postId, storedDrafts.length > 0 ? storedDrafts : null);
}

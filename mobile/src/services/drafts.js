import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { ignoreError } from './async';
import { writeJsonEvictingCache } from './cachePersistence';
import { readJson } from './storage';

/**
 * The signed-in account's unsaved input, by kind. `messages` maps a thread's id to its composer's text,
 * `rosters` a session's id to its marks by player id, and `annotations` a post's id to the drafts of its frames.
 */
export const useDraftStore = create(() => ({ accountId: null, messages: {}, rosters: {}, annotations: {} }));

function getStorageKey(accountId) {
  return `drafts:${accountId}`;
}

export async function loadDrafts(accountId) {
  const storedDrafts = await readJson(getStorageKey(accountId));
  useDraftStore.setState({ ...useDraftStore.getInitialState(), ...storedDrafts, accountId });
}

export function deleteDrafts(accountId) {
  useDraftStore.setState(useDraftStore.getInitialState());
  return AsyncStorage.removeItem(getStorageKey(accountId));
}

/** A null `draft` removes it. If storage fails, the draft is still kept in memory. */
export function saveDraft(kind, id, draft) {
  const { accountId, [kind]: drafts } = useDraftStore.getState();
  const { [id]: savedDraft = null, ...otherDrafts } = drafts;
  if (!accountId || draft === savedDraft) {
    return;
  }
  useDraftStore.setState({ [kind]: draft === null ? otherDrafts : { ...otherDrafts, [id]: draft } });
  writeJsonEvictingCache(accountId, getStorageKey(accountId), useDraftStore.getState()).catch(ignoreError);
}

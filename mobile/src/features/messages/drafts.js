import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { create } from 'zustand';
import { ignoreError } from '../../services/async';
import { writeJsonEvictingCache } from '../../services/cachePersistence';
import { readJson } from '../../services/storage';

const SAVE_DELAY_MS = 500;

/** `drafts` maps a thread's id to the text that the signed-in account left in its composer. */
export const useDraftStore = create(() => ({ accountId: null, drafts: {} }));

function getStorageKey(accountId) {
  return `drafts:${accountId}`;
}

export async function loadDrafts(accountId) {
  useDraftStore.setState({ accountId, drafts: (await readJson(getStorageKey(accountId))) ?? {} });
}

export function deleteDrafts(accountId) {
  useDraftStore.setState(useDraftStore.getInitialState());
  return AsyncStorage.removeItem(getStorageKey(accountId));
}

function saveDraft(ownerId, threadId, text) {
  const { accountId, drafts } = useDraftStore.getState();
  const { [threadId]: savedText = '', ...otherDrafts } = drafts;
  // A composer can unmount after its account has signed out.
  if (ownerId !== accountId || text === savedText) {
    return;
  }
  const nextDrafts = text.trim() ? { ...otherDrafts, [threadId]: text } : otherDrafts;
  useDraftStore.setState({ drafts: nextDrafts });
  writeJsonEvictingCache(accountId, getStorageKey(accountId), nextDrafts).catch(ignoreError);
}

/**
 * Holds a composer's `text` as local state, so that a keystroke renders nothing else. It is stored after a
 * pause, and on leaving the screen or the foreground.
 */
export function useDraft(threadId) {
  const [{ accountId, drafts: initialDrafts }] = useState(useDraftStore.getState);
  const [text, setText] = useState(initialDrafts[threadId] ?? '');
  const saveText = useEffectEvent(() => saveDraft(accountId, threadId, text));

  useEffect(() => {
    const timer = setTimeout(() => saveText(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => focusManager.subscribe(() => saveText()), []);
  useEffect(() => () => saveText(), []);

  function clearText() {
    setText('');
    saveDraft(accountId, threadId, '');
  }

  return { text, setText, clearText };
}

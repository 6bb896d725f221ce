import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { saveDraft, useDraftStore } from '../../services/drafts';

const SAVE_DELAY_MS = 500;

function saveMessageDraft(ownerId, threadId, text) {
  // A composer can unmount after its account has signed out.
  if (ownerId === useDraftStore.getState().accountId) {
    saveDraft('messages', threadId, text.trim() ? text : null);
  }
}

/**
 * Holds a composer's `text` as local state, so that a keystroke renders nothing else. It is stored after a
 * pause, and on leaving the screen or the foreground.
 */
export function useMessageDraft(threadId) {
  const [{ accountId, messages: initialDrafts }] = useState(useDraftStore.getState);
  const [text, setText] = useState(initialDrafts[threadId] ?? '');
  const saveText = useEffectEvent(() => saveMessageDraft(accountId, threadId, text));

  useEffect(() => {
    const timer = setTimeout(() => saveText(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => focusManager.subscribe(() => saveText()), []);
  useEffect(() => () => saveText(), []);

  function clearText() {
    setText('');
    saveMessageDraft(accountId, threadId, '');
  }

  return { text, setText, clearText };
}

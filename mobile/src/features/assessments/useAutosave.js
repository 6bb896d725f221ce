import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { pickChangedFields } from '../../utils/forms';
import { combineEdits, enqueueEdit } from './queueHandler';

const AUTOSAVE_DELAY_MS = 1000;

/**
 * Edits an assessment whose last saved or queued content is `savedContent`. Changes enter the offline queue
 * after a pause in typing, when the app leaves the foreground, on unmount, and when `saveChanges` is called.
 */
export function useAutosave({ playerId, quarter, savedContent }) {
  const [unsavedContent, setUnsavedContent] = useState({});
  const [storageError, setStorageError] = useState(null);
  const editRef = useRef(null);
  const content = { ...savedContent, ...unsavedContent };

  function changeField(name, value) {
    editRef.current = combineEdits(editRef.current, {
      player_id: playerId,
      quarter,
      content: { [name]: value },
      base_content: { [name]: content[name] },
    });
    setUnsavedContent((previousContent) => ({ ...previousContent, [name]: value }));
  }

  /** Resolves to whether the changes are stored. */
  async function saveChanges() {
    const edit = editRef.current;
    if (!edit) return true;
    editRef.current = null;
    try {
      await enqueueEdit(edit);
    } catch (error) {
      editRef.current = combineEdits(edit, editRef.current ?? edit);
      setStorageError(error);
      return false;
    }
    setUnsavedContent((latestContent) => pickChangedFields(edit.content, latestContent));
    setStorageError(null);
    return true;
  }

  const saveInBackground = useEffectEvent(() => void saveChanges());

  useEffect(() => {
    const timer = setTimeout(() => saveInBackground(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [unsavedContent]);

  useEffect(() => {
    const unsubscribeFromFocus = focusManager.subscribe(() => saveInBackground());
    return () => {
      unsubscribeFromFocus();
      saveInBackground();
    };
  }, []);

  return {
    content,
    hasUnsavedChanges: Object.keys(unsavedContent).length > 0,
    storageError,
    changeField,
    saveChanges,
  };
}

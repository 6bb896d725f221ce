import { isAnnotationEmpty } from '@tamis/domain';
import { hashKey, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../services/accountStore';
import { ignoreNotFoundError } from '../../services/ApiError';
import { deleteAnnotation, saveAnnotation } from './api';
import { cacheAnnotation, evictAnnotation, useAnnotations } from './hooks';
import { listStoredDrafts, storeDrafts } from './storedDrafts';

function createDraft(frameMs, annotation) {
  return { frame_ms: frameMs, shapes: annotation?.shapes ?? [], note: annotation?.note ?? '', undoStack: [] };
}

function hashContent({ shapes, note }) {
  return hashKey([shapes, note.trim()]);
}

/**
 * Holds the account's unsaved work on a video: one draft per frame, which outlasts stepping, a failed save and
 * a restart. A draft's `undoStack` holds its former `shapes`. Saving an emptied draft deletes its annotation.
 */
export function useAnnotationDrafts(postId) {
  const account = useAccount();
  const { data: annotations = [] } = useAnnotations(postId);
  const [drafts, setDrafts] = useState(() => listStoredDrafts(postId));

  function findOwnAnnotation(frameMs) {
    return annotations.find(({ frame_ms, author_id }) => frame_ms === frameMs && author_id === account.id);
  }

  function getSavedDraft(frameMs) {
    return createDraft(frameMs, findOwnAnnotation(frameMs));
  }

  function getDraft(frameMs) {
    return drafts.find(({ frame_ms }) => frame_ms === frameMs) ?? getSavedDraft(frameMs);
  }

  function discardDraft(frameMs) {
    setDrafts((current) => current.filter(({ frame_ms }) => frame_ms !== frameMs));
  }

  function setDraft(draft) {
    setDrafts((current) => [...current.filter(({ frame_ms }) => frame_ms !== draft.frame_ms), draft]);
  }

  async function saveDraft({ frame_ms, shapes, note }) {
    if (isAnnotationEmpty({ shapes, note })) {
      const annotation = findOwnAnnotation(frame_ms);
      await deleteAnnotation(annotation.id).catch(ignoreNotFoundError);
      evictAnnotation(annotation);
    } else {
      cacheAnnotation(await saveAnnotation(postId, { frame_ms, shapes, note }));
    }
  }

  const unsavedDrafts = drafts.filter(
    (draft) => hashContent(draft) !== hashContent(getSavedDraft(draft.frame_ms)),
  );

  const storeUnsavedDrafts = useEffectEvent(() => storeDrafts(postId, unsavedDrafts));
  useEffect(() => storeUnsavedDrafts(), [drafts]);

  const saveMutation = useMutation({
    async mutationFn() {
      for (const draft of unsavedDrafts) {
        await saveDraft(draft);
        // Compares by reference, so that an edit made during the request stays a draft.
        setDrafts((current) => current.filter((currentDraft) => currentDraft !== draft));
      }
    },
  });

  return { annotations, unsavedDrafts, findOwnAnnotation, getDraft, setDraft, discardDraft, saveMutation };
}

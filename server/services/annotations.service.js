import { MAX_ANNOTATIONS_PER_VIDEO } from '@tamis/domain';
import * as annotationsRepo from '../repos/annotations.repo.js';
import * as filesRepo from '../repos/files.repo.js';
import * as postsRepo from '../repos/posts.repo.js';
import { createValidationError, HttpError } from '../utils/errors.js';
import { broadcastNewAnnotation, publishPostChange } from './postChanges.service.js';
import { assertCanAddressGroup } from './posts.service.js';
import { assertCanDeleteRecord, getWritablePlayers } from './recordPermissions.service.js';

async function assertCanAnnotate(context, post) {
  if (post.org_id !== context.account.org_id) {
    throw new HttpError(403, 'FORBIDDEN', `Post ${post.id} belongs to another organisation, ${post.org_id}`);
  }
  const [player] = await getWritablePlayers(context, [post.player_id]);
  if (post.group_id) {
    await assertCanAddressGroup(context, player, post.group_id);
  }
}

async function assertFrameExists(context, post, frameMs) {
  if (!(await filesRepo.hasFrameTime(context, post.file_key, frameMs))) {
    throw createValidationError('frame_ms', `frame_ms ${frameMs} is not a frame time of post ${post.id}`);
  }
}

/** Answers 404 for a post that the caller does not see, so that the app drops its cached annotations. */
export async function listAnnotations(context, postId, page) {
  const annotationPage = await annotationsRepo.listAnnotations(context, postId, page);
  if (annotationPage.data.length === 0) {
    await postsRepo.getPost(context, postId);
  }
  return annotationPage;
}

/** An author has one annotation per frame: a second save replaces it, so a retry changes nothing. */
export async function saveAnnotation(context, postId, { frame_ms, shapes, note }) {
  const post = await postsRepo.getPost(context, postId);
  await assertCanAnnotate(context, post);
  await assertFrameExists(context, post, frame_ms);

  const annotations = await annotationsRepo.lockAnnotations(context, postId);
  const ownAnnotations = annotations.filter(({ author_id }) => author_id === context.account.id);
  const isNew = !ownAnnotations.some((annotation) => annotation.frame_ms === frame_ms);
  if (isNew && annotations.length >= MAX_ANNOTATIONS_PER_VIDEO) {
    throw new HttpError(
      409,
      'ANNOTATION_LIMIT_REACHED',
      `Post ${postId} already has ${annotations.length} annotations`,
    );
  }

  const annotation = await annotationsRepo.upsertAnnotation(context, post, {
    frame_ms,
    shapes,
    note: note || null,
  });
  if (isNew) {
    await broadcastNewAnnotation(context, post, annotation, ownAnnotations);
  } else {
    await publishPostChange(context, post);
  }
  return { annotation, isNew };
}

export async function deleteAnnotation(context, annotationId) {
  const annotation = await annotationsRepo.getAnnotation(context, annotationId);
  await assertCanDeleteRecord(context, annotation);
  await annotationsRepo.deleteAnnotation(context, annotationId);
  const post = await postsRepo.getPost(context, annotation.media_id);
  await publishPostChange(context, post);
}

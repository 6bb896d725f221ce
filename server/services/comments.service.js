import { COMMENT_WRITE_RULE } from '@tamis/domain';
import * as commentsRepo from '../repos/comments.repo.js';
import * as postsRepo from '../repos/posts.repo.js';
import { broadcastNewComment, publishPostChange } from './postChanges.service.js';
import { assertCanDeleteRecord, assertCanEditRecord } from './recordPermissions.service.js';
import { createArchivedGroupError } from './sharingRules.service.js';

async function publishCommentChange(context, comment) {
  const post = await postsRepo.getPost(context, comment.media_id);
  await publishPostChange(context, post);
}

/** Answers 404 for a post that the caller does not see, so that the app drops its cached comments. */
export async function listComments(context, postId, page) {
  const commentPage = await commentsRepo.listComments(context, postId, page);
  if (commentPage.data.length === 0) {
    await postsRepo.getPost(context, postId);
  }
  return commentPage;
}

/** Whoever sees a post can comment on it. */
export async function createComment(context, postId, { body }) {
  const post = await postsRepo.getPost(context, postId);
  if (post.group?.is_archived) {
    throw createArchivedGroupError(post.group_id);
  }
  const commentId = await commentsRepo.insertComment(context, {
    media_id: postId,
    player_id: post.player_id,
    body,
  });
  const comment = await commentsRepo.getComment(context, commentId);
  await broadcastNewComment(context, post, comment);
  return comment;
}

export async function updateComment(context, commentId, { body }) {
  const comment = await commentsRepo.getComment(context, commentId);
  await assertCanEditRecord(context, comment, COMMENT_WRITE_RULE);
  if (body === comment.body) {
    return comment;
  }
  await commentsRepo.updateComment(context, commentId, body);
  await publishCommentChange(context, comment);
  return commentsRepo.getComment(context, commentId);
}

export async function deleteComment(context, commentId) {
  const comment = await commentsRepo.getComment(context, commentId);
  await assertCanDeleteRecord(context, comment, COMMENT_WRITE_RULE);
  await commentsRepo.deleteComment(context, commentId);
  await publishCommentChange(context, comment);
}

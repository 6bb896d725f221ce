import { FILE_KINDS_BY_POST_KIND, isPicturePost, POST_WRITE_RULE } from '@tamis/domain';
import * as groupsRepo from '../repos/groups.repo.js';
import * as postsRepo from '../repos/posts.repo.js';
import { HttpError } from '../utils/errors.js';
import { claimFile } from './files.service.js';
import { broadcastNewPost, publishPostChange } from './postChanges.service.js';
import { assertCanEditRecord, getWritablePlayers } from './recordPermissions.service.js';
import { assertCanShareWithGroup, assertPicturesAllowed } from './sharingRules.service.js';

export async function assertCanAddressGroup(context, player, groupId) {
  const group = await groupsRepo.lockGroup(context, groupId);
  if (group.player_id !== player.id) {
    throw new HttpError(404, 'NOT_FOUND', `Player ${player.id} has no group ${groupId}`);
  }
  assertCanShareWithGroup(context, group);
}

export async function createPost(context, fields) {
  // First, so that a retry gets FILE_ALREADY_ATTACHED even if the consent or the group has changed since.
  await claimFile(context, fields.file_key, [FILE_KINDS_BY_POST_KIND[fields.kind]]);
  const [player] = await getWritablePlayers(context, [fields.player_id], POST_WRITE_RULE);
  if (fields.group_id) {
    await assertCanAddressGroup(context, player, fields.group_id);
  } else if (!player.relations.includes('coach')) {
    throw new HttpError(403, 'FORBIDDEN', 'A specialist cannot post without a group_id');
  }
  if (isPicturePost(fields)) {
    assertPicturesAllowed(player);
  }
  const postId = await postsRepo.insertPost(context, { ...fields, caption: fields.caption || null });
  const post = await postsRepo.getPost(context, postId);
  await broadcastNewPost(context, post);
  return post;
}

export async function updatePost(context, postId, { caption }) {
  const post = await postsRepo.getPost(context, postId);
  await assertCanEditRecord(context, post, POST_WRITE_RULE);
  await postsRepo.updatePost(context, postId, { caption: caption || null });
  await publishPostChange(context, post);
  return postsRepo.getPost(context, postId);
}

export async function deletePost(context, postId) {
  const post = await postsRepo.getPost(context, postId);
  if (!(await postsRepo.deletePost(context, postId))) {
    throw new HttpError(403, 'FORBIDDEN', `Account ${context.account.id} may not delete post ${postId}`);
  }
  await publishPostChange(context, post);
}

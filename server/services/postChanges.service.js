import { COACHING_ROLES } from '@tamis/domain';
import dayjs from 'dayjs';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as commentsRepo from '../repos/comments.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as groupsRepo from '../repos/groups.repo.js';
import * as postsRepo from '../repos/posts.repo.js';
import { publishEvent } from './events.service.js';
import { notifyGuardians, notifyStaff } from './notifications.service.js';

// Files that are picked together arrive one by one, as do the annotations of a video. Within this interval,
// they share one push.
const NOTIFICATION_INTERVAL_MINUTES = 10;

function getIntervalStart({ now }) {
  return dayjs(now).subtract(NOTIFICATION_INTERVAL_MINUTES, 'minute').toDate();
}

async function listStaffReaders(context, post) {
  const staff = await accountsRepo.listStaffReaders(context, post);
  if (!post.group) {
    return staff.filter(({ role }) => COACHING_ROLES.includes(role));
  }
  if (post.group.is_archived) {
    return [];
  }
  const { members } = await groupsRepo.getGroup(context, post.group_id);
  return staff.filter(({ id }) => members.some((member) => member.account_id === id));
}

/** Tells the readers of `post`, and returns the ids of those who read it as staff and not as guardians. */
export async function publishPostChange(context, post) {
  const { id: post_id, player_id } = post;
  const guardianIds = await familyLinksRepo.listGuardianIds(context, [player_id]);
  const staff = await listStaffReaders(context, post);
  const staffIds = staff.map(({ id }) => id).filter((id) => !guardianIds.includes(id));
  publishEvent(context, [...guardianIds, ...staffIds], 'post.changed', { post_id, player_id });
  return staffIds;
}

/** Notifies the player's guardians and the accounts of `staffIds` about `post`. */
async function notifyAboutPost(context, post, { type, data, staffIds }) {
  const draft = {
    type,
    player_id: post.player_id,
    group_id: post.group_id,
    subject_id: post.id,
    data: { ...data, player_name: post.player.first_name, status: post.kind },
  };
  await notifyGuardians(context, [draft]);
  await notifyStaff(
    context,
    staffIds.map((account_id) => ({ ...draft, account_id })),
  );
}

export async function broadcastNewPost(context, post) {
  const staffIds = await publishPostChange(context, post);

  const notifiedIds = await postsRepo.mergeNotifications(context, post.id, getIntervalStart(context));
  if (notifiedIds.length > 0) {
    publishEvent(context, notifiedIds, 'notification.new');
    return;
  }
  await notifyAboutPost(context, post, {
    type: 'post_added',
    data: { author_name: post.author_name },
    staffIds: post.group ? staffIds : [],
  });
}

/** `earlierAnnotations` are those of the same author on `post`. */
export async function notifyAboutAnnotation(context, post, annotation, earlierAnnotations) {
  if (earlierAnnotations.some(({ created_at }) => created_at > getIntervalStart(context))) {
    return;
  }
  await notifyAboutPost(context, post, {
    type: 'annotation_added',
    data: { author_name: annotation.author_name },
    staffIds: [],
  });
}

export async function broadcastNewComment(context, post, comment) {
  const staffIds = await publishPostChange(context, post);
  const participantIds = [post.author_id, ...(await commentsRepo.listAuthorIds(context, post.id))];
  await notifyAboutPost(context, post, {
    type: 'comment_added',
    data: { author_name: comment.author_name },
    staffIds: staffIds.filter((id) => participantIds.includes(id)),
  });
}

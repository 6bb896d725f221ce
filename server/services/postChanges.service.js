import { COACHING_ROLES } from '@tamis/domain';
import dayjs from 'dayjs';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as commentsRepo from '../repos/comments.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as groupsRepo from '../repos/groups.repo.js';
import * as postsRepo from '../repos/posts.repo.js';
import { publishEvent } from './events.service.js';
import { notifyAccounts } from './notifications.service.js';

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

/** Tells the readers of `post`, and returns `{ account_id, audience }` for each. A guardian's is `family`. */
export async function publishPostChange(context, post) {
  const { id: post_id, player_id } = post;
  const guardianIds = await familyLinksRepo.listGuardianIds(context, [player_id]);
  const staff = await listStaffReaders(context, post);
  const staffIds = staff.map(({ id }) => id).filter((id) => !guardianIds.includes(id));
  publishEvent(context, [...guardianIds, ...staffIds], 'post.changed', { post_id, player_id });
  return [
    ...guardianIds.map((account_id) => ({ account_id, audience: 'family' })),
    ...staffIds.map((account_id) => ({ account_id, audience: 'staff' })),
  ];
}

function isGuardian(reader) {
  return reader.audience === 'family';
}

/** `recipients` are among the readers that `publishPostChange` returns. */
function notifyAboutPost(context, post, { type, author_name, recipients }) {
  const draft = {
    type,
    player_id: post.player_id,
    group_id: post.group_id,
    subject_id: post.id,
    data: { author_name, player_name: post.player.first_name, status: post.kind },
  };
  return notifyAccounts(
    context,
    recipients.map((recipient) => ({ ...draft, ...recipient })),
  );
}

export async function broadcastNewPost(context, post) {
  const readers = await publishPostChange(context, post);
  const recipients = post.group ? readers : readers.filter(isGuardian);
  const notifiedIds = await postsRepo.mergeNotifications(context, post.id, getIntervalStart(context));
  publishEvent(context, notifiedIds, 'notification.new');
  await notifyAboutPost(context, post, {
    type: 'post_added',
    author_name: post.author_name,
    recipients: recipients.filter(({ account_id }) => !notifiedIds.includes(account_id)),
  });
}

/** `earlierAnnotations` are those of the same author on `post`. */
export async function broadcastNewAnnotation(context, post, annotation, earlierAnnotations) {
  const readers = await publishPostChange(context, post);
  if (earlierAnnotations.some(({ created_at }) => created_at > getIntervalStart(context))) {
    return;
  }
  await notifyAboutPost(context, post, {
    type: 'annotation_added',
    author_name: annotation.author_name,
    recipients: readers.filter(isGuardian),
  });
}

export async function broadcastNewComment(context, post, comment) {
  const readers = await publishPostChange(context, post);
  const participantIds = [post.author_id, ...(await commentsRepo.listAuthorIds(context, post.id))];
  await notifyAboutPost(context, post, {
    type: 'comment_added',
    author_name: comment.author_name,
    recipients: readers.filter((reader) => isGuardian(reader) || participantIds.includes(reader.account_id)),
  });
}

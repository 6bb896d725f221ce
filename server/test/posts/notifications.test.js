import { getData } from '@tamis/dev/testing/apiClient.js';
import { createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createComment, createPost } from '@tamis/dev/testing/postFixtures.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { createGroupFixture, deleteMember, postMember } from '../support/groups.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { listNotifications } from '../support/records.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const MEDIA_TYPES = ['post_added', 'posts_added', 'comment_added'];

const server = setUpServer();

let club;

beforeEach(async () => {
  club = await createGroupFixture(server);
});

async function listPushes(account) {
  await waitForJobs(server);
  return server.pushSender.listPushesTo(account).filter((push) => MEDIA_TYPES.includes(push.data.type));
}

async function listInboxEntries(account) {
  const notifications = await listNotifications(account);
  return notifications.filter(({ type }) => MEDIA_TYPES.includes(type));
}

async function listNotifiedCallers() {
  const callers = ['admin', 'coach', 'osteopath', 'specialist', 'family', 'otherFamily'];
  const pushLists = await Promise.all(callers.map((caller) => listPushes(club[caller])));
  return callers.filter((_caller, index) => pushLists[index].length > 0);
}

describe('a new post', () => {
  it('sends the family a push without its caption', async () => {
    const post = await createPost(club.coach, club.player, { caption: 'Sore shoulder' });

    expect(await listPushes(club.family)).toMatchObject([
      { title: 'New photo of Léa', body: 'Posted by Julien Roche.', data: { subject_id: post.id } },
    ]);
  });

  it('notifies no staff if its audience is general', async () => {
    await createPost(club.admin, club.player);

    expect(await listNotifiedCallers()).toEqual(['family']);
  });

  it('notifies the other members of its group', async () => {
    await createPost(club.osteopath, club.player, { group_id: club.group.id });

    expect(await listNotifiedCallers()).toEqual(['coach', 'family']);
  });

  it('leaves the inbox of a member once its group is archived', async () => {
    await createPost(club.osteopath, club.player, { group_id: club.group.id });

    await getData(club.coach.client.delete(`/groups/${club.group.id}`));

    expect(await listInboxEntries(club.coach)).toEqual([]);
  });

  it('takes its notification with it when it is deleted', async () => {
    const post = await createPost(club.coach, club.player);

    await getData(club.coach.client.delete(`/media/posts/${post.id}`));

    expect(await listInboxEntries(club.family)).toEqual([]);
  });
});

describe('posts that follow each other', () => {
  it('send one push for ten concurrent photos', async () => {
    await Promise.all(Array.from({ length: 10 }, () => createPost(club.coach, club.player)));

    expect(await listPushes(club.family)).toHaveLength(1);
  });

  it('are counted in one inbox entry, which becomes unread again', async () => {
    await createPost(club.coach, club.player);
    await getData(club.family.client.post('/notifications/read-all'));

    await createPost(club.coach, club.player);
    await createPost(club.coach, club.player);

    expect(await listInboxEntries(club.family)).toMatchObject([
      { type: 'posts_added', read_at: null, data: { record_count: 3 } },
    ]);
  });

  it('notify a member who joined the group between them', async () => {
    await createPost(club.coach, club.player, { group_id: club.group.id });
    await getData(postMember(club.coach, club.group, club.specialist));

    const secondPost = await createPost(club.coach, club.player, { group_id: club.group.id });

    expect(await listPushes(club.specialist)).toMatchObject([{ data: { subject_id: secondPost.id } }]);
  });

  it('are recounted when one is deleted', async () => {
    await createPost(club.coach, club.player);
    const secondPost = await createPost(club.coach, club.player);
    await createPost(club.coach, club.player);

    await getData(club.coach.client.delete(`/media/posts/${secondPost.id}`));

    expect(await listInboxEntries(club.family)).toMatchObject([
      { type: 'posts_added', data: { record_count: 2 } },
    ]);
  });

  it('leave an inbox entry for the second post when the first is deleted', async () => {
    const firstPost = await createPost(club.coach, club.player);
    const secondPost = await createPost(club.coach, club.player);

    await getData(club.coach.client.delete(`/media/posts/${firstPost.id}`));

    expect(await listInboxEntries(club.family)).toMatchObject([
      { type: 'post_added', subject_id: secondPost.id, read_at: null },
    ]);
  });

  it('leave no inbox entry once all are deleted', async () => {
    const firstPost = await createPost(club.coach, club.player);
    const secondPost = await createPost(club.coach, club.player);

    await getData(club.coach.client.delete(`/media/posts/${firstPost.id}`));
    await getData(club.coach.client.delete(`/media/posts/${secondPost.id}`));

    expect(await listInboxEntries(club.family)).toEqual([]);
  });

  it('send another push 10 minutes after the first post, however recent the last one is', async () => {
    const firstPost = await createPost(club.coach, club.player);
    await createPost(club.coach, club.player);
    await queryAsOwner(
      server,
      "UPDATE media_posts SET created_at = created_at - interval '10 minutes' WHERE id = $1",
      [firstPost.id],
    );

    await createPost(club.coach, club.player);

    expect(await listPushes(club.family)).toHaveLength(2);
  });

  it('send a push for each child', async () => {
    const sibling = await createPlayer(club.admin, { first_name: 'Hugo', guardians: [club.family] });

    await createPost(club.admin, club.player);
    await createPost(club.admin, sibling);

    expect(await listPushes(club.family)).toHaveLength(2);
  });

  it('notify a group just after a general post', async () => {
    await createPost(club.coach, club.player);

    await createPost(club.coach, club.player, { group_id: club.group.id });

    expect(await listPushes(club.osteopath)).toHaveLength(1);
  });
});

describe('a comment', () => {
  it("sends the post's author a push without its text", async () => {
    await createComment(club.family, await createPost(club.coach, club.player), 'She is in pain');

    expect(await listPushes(club.coach)).toMatchObject([
      { title: 'Claire Martin left a comment', body: 'On a photo of Léa.' },
    ]);
  });

  it('notifies the staff who have commented before', async () => {
    const post = await createPost(club.coach, club.player);
    await createComment(club.admin, post);

    await createComment(club.family, post);

    expect(await listPushes(club.admin)).toMatchObject([{ title: 'Claire Martin left a comment' }]);
  });

  it('notifies the guardians other than its author', async () => {
    const post = await createPost(club.coach, club.player);
    const commenter = await createGuardian(server, club);

    await createComment(commenter, post);

    expect(await listInboxEntries(club.family)).toMatchObject([
      { type: 'comment_added' },
      { type: 'post_added' },
    ]);
    expect(await listInboxEntries(commenter)).toEqual([]);
  });

  it('notifies once an author who is also a guardian', async () => {
    const author = await createGuardian(server, club, { role: 'section_head' });

    await createComment(club.family, await createPost(author, club.player));

    expect(await listPushes(author)).toHaveLength(1);
  });

  it('does not notify an author who has left the group', async () => {
    const post = await createPost(club.osteopath, club.player, { group_id: club.group.id });
    await getData(deleteMember(club.coach, club.group, club.osteopath));

    await createComment(club.family, post);

    expect(await listPushes(club.osteopath)).toEqual([]);
  });
});

describe('the post.changed event', () => {
  it.each([
    ['general', ['admin', 'coach', 'family']],
    ['group', ['coach', 'osteopath', 'family']],
  ])('reaches only the readers of a %s post', async (audience, expectedNames) => {
    const { admin, coach, substitute, osteopath, family, otherFamily } = club;
    const accounts = { admin, coach, substitute, osteopath, family, otherFamily };

    const payloads = await collectEvents(server, 'post.changed', accounts, () =>
      createPost(coach, club.player, { group_id: audience === 'group' ? club.group.id : null }),
    );

    expect(Object.keys(payloads).filter((name) => payloads[name].length > 0)).toEqual(expectedNames);
  });

  it('follows each change to a post or its comments', async () => {
    const { coach, family, player } = club;
    const post = await createPost(coach, player);

    const payloads = await collectEvents(server, 'post.changed', { family }, async () => {
      const comment = await createComment(coach, post);
      await coach.client.patch(`/media/comments/${comment.id}`, { body: 'Edited' });
      await coach.client.delete(`/media/comments/${comment.id}`);
      await coach.client.patch(`/media/posts/${post.id}`, { caption: 'Serve' });
      await coach.client.delete(`/media/posts/${post.id}`);
    });

    expect(payloads.family.slice(-5)).toEqual(Array(5).fill({ post_id: post.id, player_id: player.id }));
  });
});

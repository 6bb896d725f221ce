import { getData } from '@tamis/dev/testing/apiClient.js';
import { uploadImage } from '@tamis/dev/testing/fileFixtures.js';
import {
  createComment,
  createPost,
  listPosts,
  postComment,
  postMediaPost,
} from '@tamis/dev/testing/postFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createGroupFixture, deleteMember, postMember } from '../support/groups.js';
import { canWriteAs, MISSING_GRANT, queryAs } from '../support/policies.js';
import { createGuardian, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// `coach` and `osteopath` are the members of the group. `specialist` is in another group of the same player.
const CALLERS = [
  'admin',
  'sectionHead',
  'coach',
  'substitute',
  'osteopath',
  'specialist',
  'family',
  'otherFamily',
  'otherClubAdmin',
];

async function canInsertPhoto(account, player, group) {
  return canWriteAs(
    server,
    account,
    `INSERT INTO media_posts (player_id, org_id, author_id, kind, file_key, group_id)
      VALUES ('${player.id}', '${account.org_id}', '${account.id}', 'photo', '${await uploadImage(account)}',
        ${group ? `'${group.id}'` : 'NULL'})`,
  );
}

describe('in one club', () => {
  let club;

  beforeAll(async () => {
    club = await createGroupFixture(server);
  });

  describe.each([
    {
      audience: 'general',
      expectedReaders: ['admin', 'sectionHead', 'coach', 'family'],
      expectedWriters: ['admin', 'sectionHead', 'coach'],
    },
    {
      audience: 'group',
      expectedReaders: ['coach', 'osteopath', 'family'],
      expectedWriters: ['coach', 'osteopath'],
    },
  ])('the $audience audience', ({ audience, expectedReaders, expectedWriters }) => {
    let group;
    let post;

    beforeAll(async () => {
      group = audience === 'group' ? club.group : null;
      post = await createPost(club.coach, club.player, { kind: 'video', group_id: group?.id });
      await createComment(club.family, post);
    });

    it('decides who lists the post', async () => {
      const readers = await filterAccountNames(club, CALLERS, async (account) =>
        (await listPosts(account, club.player)).some(({ id }) => id === post.id),
      );

      expect(readers).toEqual(expectedReaders);
    });

    it.each(['', '/frames', '/comments'])('decides who gets /media/posts/:id%s', async (suffix) => {
      const readers = await filterAccountNames(
        club,
        CALLERS,
        async ({ client }) => (await client.get(`/media/posts/${post.id}${suffix}`)).status !== 404,
      );

      expect(readers).toEqual(expectedReaders);
    });

    it('decides who gets the file', async () => {
      const readers = await filterAccountNames(
        club,
        CALLERS,
        async ({ client }) => (await client.get(`/files/${post.file_key}`)).status !== 404,
      );

      expect(readers).toEqual(expectedReaders);
    });

    it.each(['SELECT FROM media_posts WHERE id = $1', 'SELECT FROM media_comments WHERE media_id = $1'])(
      'decides who gets rows from %s',
      async (statement) => {
        const readers = await filterAccountNames(
          club,
          CALLERS,
          async (account) => (await queryAs(server, account, statement, [post.id])).rowCount,
        );

        expect(readers).toEqual(expectedReaders);
      },
    );

    it('decides who posts', async () => {
      const writers = await filterAccountNames(
        club,
        CALLERS,
        async (account) =>
          (await postMediaPost(account, club.player, { group_id: group?.id })).status === 201,
      );

      expect(writers).toEqual(expectedWriters);
    });

    it('decides who inserts a post in SQL', async () => {
      const writers = await filterAccountNames(club, CALLERS, (account) =>
        canInsertPhoto(account, club.player, group),
      );

      expect(writers).toEqual(expectedWriters);
    });

    it('decides who comments', async () => {
      const writers = await filterAccountNames(
        club,
        CALLERS,
        async (account) => (await postComment(account, post)).status === 201,
      );

      expect(writers).toEqual(expectedReaders);
    });

    it('decides who inserts a comment in SQL', async () => {
      const writers = await filterAccountNames(club, CALLERS, (account) =>
        canWriteAs(
          server,
          account,
          `INSERT INTO media_comments (media_id, player_id, org_id, author_id, body)
            VALUES ('${post.id}', '${post.player_id}', '${account.org_id}', '${account.id}', 'Bravo')`,
        ),
      );

      expect(writers).toEqual(expectedReaders);
    });
  });

  describe.each([
    ['general', 'photo', ['admin', 'sectionHead', 'coach', 'family']],
    ['general', 'voice', ['admin', 'sectionHead', 'coach']],
    ['group', 'video', ['coach', 'family']],
  ])("deleting the coach's %s %s post", (audience, kind, expectedCallers) => {
    function createCoachPost() {
      return createPost(club.coach, club.player, {
        kind,
        group_id: audience === 'group' ? club.group.id : null,
      });
    }

    it(`is allowed to ${expectedCallers.join(', ')}`, async () => {
      const callers = await filterAccountNames(club, CALLERS, async ({ client }) => {
        const post = await createCoachPost();
        return (await client.delete(`/media/posts/${post.id}`)).status === 200;
      });

      expect(callers).toEqual(expectedCallers);
    });

    it('is allowed to the same accounts in SQL', async () => {
      const post = await createCoachPost();

      const callers = await filterAccountNames(club, CALLERS, (account) =>
        canWriteAs(server, account, `DELETE FROM media_posts WHERE id = '${post.id}'`),
      );

      expect(callers).toEqual(expectedCallers);
    });
  });

  it('lets only the author edit a caption', async () => {
    const post = await createPost(club.coach, club.player);

    const editors = await filterAccountNames(
      club,
      CALLERS,
      async ({ client }) =>
        (await client.patch(`/media/posts/${post.id}`, { caption: 'Serve' })).status === 200,
    );

    expect(editors).toEqual(['coach']);
  });

  it('lets only the author update a caption in SQL', async () => {
    const post = await createPost(club.coach, club.player);

    const editors = await filterAccountNames(club, CALLERS, (account) =>
      canWriteAs(server, account, `UPDATE media_posts SET caption = 'Serve' WHERE id = '${post.id}'`),
    );

    expect(editors).toEqual(['coach']);
  });

  it.each([
    'UPDATE media_posts SET group_id = NULL',
    'UPDATE media_posts SET kind = kind',
    'UPDATE media_posts SET player_id = player_id',
    'UPDATE media_comments SET media_id = media_id',
    'UPDATE media_comments SET author_id = author_id',
  ])('denies an author: %s', async (statement) => {
    await expect(queryAs(server, club.coach, statement)).rejects.toThrow(MISSING_GRANT);
  });
});

describe('after a change of access', () => {
  async function createGroupPostFixture() {
    const club = await createGroupFixture(server);
    return { ...club, post: await createPost(club.osteopath, club.player, { group_id: club.group.id }) };
  }

  it('hides their own posts from a removed member', async () => {
    const { coach, osteopath, group } = await createGroupPostFixture();

    await getData(deleteMember(coach, group, osteopath));

    expect(await getData(osteopath.client.get('/media/posts', { is_own: true }))).toEqual([]);
  });

  describe('an archived group', () => {
    let club;

    beforeAll(async () => {
      club = await createGroupPostFixture();
      await getData(club.coach.client.delete(`/groups/${club.group.id}`));
    });

    it('keeps its posts for the family', async () => {
      const posts = await getData(club.family.client.get('/media/posts', { group_id: club.group.id }));

      expect(posts).toMatchObject([{ group: { name: 'Team Léa', is_archived: true } }]);
    });

    it('hides its posts from its members', async () => {
      expect(await listPosts(club.coach, club.player)).toEqual([]);
    });

    it('refuses a post', async () => {
      const response = await postMediaPost(club.coach, club.player, { group_id: club.group.id });

      expect(response.body.code).toBe('GROUP_ARCHIVED');
    });

    it('refuses a comment', async () => {
      const response = await postComment(club.family, club.post);

      expect(response.body.code).toBe('GROUP_ARCHIVED');
    });
  });

  it("keeps a group's posts from a manager's unfiltered DELETE", async () => {
    const { admin } = await createGroupPostFixture();

    expect(await canWriteAs(server, admin, 'DELETE FROM media_posts')).toBe(false);
  });

  it('refuses in SQL a general post from a specialist who is also a guardian', async () => {
    const club = await createGroupFixture(server);
    const specialist = await createGuardian(server, club, { role: 'specialist' });
    await getData(postMember(club.coach, club.group, specialist));

    expect(await canInsertPhoto(specialist, club.player)).toBe(false);
  });

  it('refuses in SQL a photo once consent is refused', async () => {
    const { coach, family, player } = await createGroupFixture(server);

    await getData(family.client.post(`/players/${player.id}/consent`, { media_consent: 'refused' }));

    expect(await canInsertPhoto(coach, player)).toBe(false);
  });
});

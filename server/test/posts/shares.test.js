import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  createComment,
  createPost,
  listComments,
  listPosts,
  postMediaPost,
} from '@tamis/dev/testing/postFixtures.js';
import {
  createGroup,
  createLeagueFixture,
  revokeShare,
  sharePlayer,
} from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { countVisibleRows } from '../support/policies.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

/** Each organisation's admin posts about a shared player, and comments on the club's post, with its name. */
async function createSharedFeed() {
  const { club, committee, league } = await createLeagueFixture(server);
  const { player, family } = club;
  await sharePlayer(club, committee.organisation);
  await sharePlayer(club, league.organisation);
  const admins = { club: club.admin, committee: committee.admin, league: league.admin };
  const posts = {};
  for (const [name, admin] of Object.entries(admins)) {
    posts[name] = await createPost(admin, player, { caption: name });
    await createComment(admin, posts.club, name);
  }
  const group = await createGroup(club.admin, player);
  await createPost(club.admin, player, { caption: 'group', group_id: group.id });
  return { ...admins, committeeCoach: committee.coach, family, player, posts };
}

async function listCaptions(account, player) {
  const posts = await listPosts(account, player);
  return posts.map((post) => post.caption).sort();
}

describe('a player shared with a committee and a league', () => {
  let feed;

  beforeAll(async () => {
    feed = await createSharedFeed();
  });

  describe.each([
    ['family', ['club', 'committee', 'group', 'league'], ['club', 'committee', 'league']],
    ['club', ['club', 'committee', 'group', 'league'], ['club', 'committee', 'league']],
    ['committee', ['club', 'committee'], ['club', 'committee']],
    ['league', ['club', 'league'], ['club', 'league']],
  ])('as the %s', (caller, expectedCaptions, expectedComments) => {
    it(`lists the posts of: ${expectedCaptions.join(', ')}`, async () => {
      expect(await listCaptions(feed[caller], feed.player)).toEqual(expectedCaptions);
    });

    it(`lists the comments of: ${expectedComments.join(', ')}`, async () => {
      const comments = await listComments(feed[caller], feed.posts.club);

      expect(comments.map((comment) => comment.body).sort()).toEqual(expectedComments);
    });

    it('reads the same rows in SQL', async () => {
      expect(await countVisibleRows(server, feed[caller], ['media_posts', 'media_comments'])).toEqual({
        media_posts: expectedCaptions.length,
        media_comments: expectedComments.length,
      });
    });
  });

  it('hides the feed from a committee coach who does not teach the player', async () => {
    expect(await listCaptions(feed.committeeCoach, feed.player)).toEqual([]);
  });

  it("names the committee on its post in the family's feed", async () => {
    const post = await getData(feed.family.client.get(`/media/posts/${feed.posts.committee.id}`));

    expect(post).toMatchObject({ organisation_name: 'Comité du Finistère', author_name: 'Camille Durand' });
  });

  it("does not let the club delete the committee's post", async () => {
    const response = await feed.club.client.delete(`/media/posts/${feed.posts.committee.id}`);

    expect(response.status).toBe(403);
  });
});

describe('a revoked share', () => {
  let feed;

  beforeAll(async () => {
    feed = await createSharedFeed();
    await revokeShare({ admin: feed.club, player: feed.player }, feed.committee.organisation);
  });

  it('hides every post and comment from the committee, its own too', async () => {
    expect(await countVisibleRows(server, feed.committee, ['media_posts', 'media_comments'])).toEqual({
      media_posts: 0,
      media_comments: 0,
    });
  });

  it("keeps the committee's post for the family", async () => {
    expect(await listCaptions(feed.family, feed.player)).toContain('committee');
  });

  it('refuses a post from the committee', async () => {
    expect((await postMediaPost(feed.committee, feed.player)).status).toBe(404);
  });
});

import { createAnnotation, listAnnotations, postAnnotation } from '@tamis/dev/testing/annotationFixtures.js';
import { createPost } from '@tamis/dev/testing/postFixtures.js';
import { createSharedPlayerFixture, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createGroupFixture } from '../support/groups.js';
import { canWriteAs, MISSING_GRANT, queryAs } from '../support/policies.js';
import { createGuardian, filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// `coach` and `osteopath` are the members of the group. `parentHead` is a section head and a guardian.
const CALLERS = [
  'sectionHead',
  'parentHead',
  'coach',
  'substitute',
  'osteopath',
  'family',
  'otherFamily',
  'otherClubAdmin',
];

function canInsertAnnotation(account, post) {
  return canWriteAs(
    server,
    account,
    `INSERT INTO annotations (media_id, player_id, org_id, author_id, frame_ms, shapes, note)
      VALUES ('${post.id}', '${post.player_id}', '${account.org_id}', '${account.id}', 0, '[]', 'Toss')`,
  );
}

describe('in one club', () => {
  let club;

  beforeAll(async () => {
    club = await createGroupFixture(server);
    club.parentHead = await createGuardian(server, club, { role: 'section_head' });
  });

  describe.each([
    {
      audience: 'general',
      expectedReaders: ['sectionHead', 'parentHead', 'coach', 'family'],
      expectedWriters: ['sectionHead', 'parentHead', 'coach'],
      expectedDeleters: ['sectionHead', 'parentHead', 'coach'],
    },
    {
      audience: 'group',
      expectedReaders: ['parentHead', 'coach', 'osteopath', 'family'],
      expectedWriters: ['coach'],
      expectedDeleters: ['parentHead', 'coach'],
    },
  ])('the $audience audience', ({ audience, expectedReaders, expectedWriters, expectedDeleters }) => {
    let post;
    let annotation;

    function createVideoPost() {
      const group_id = audience === 'group' ? club.group.id : null;
      return createPost(club.coach, club.player, { kind: 'video', group_id });
    }

    beforeAll(async () => {
      post = await createVideoPost();
      annotation = await createAnnotation(club.coach, post);
    });

    it('decides who lists annotations', async () => {
      const readers = await filterAccountNames(
        club,
        CALLERS,
        async ({ client }) => (await client.get(`/media/posts/${post.id}/annotations`)).status !== 404,
      );

      expect(readers).toEqual(expectedReaders);
    });

    it('decides who reads them in SQL', async () => {
      const readers = await filterAccountNames(
        club,
        CALLERS,
        async (account) =>
          (await queryAs(server, account, 'SELECT FROM annotations WHERE id = $1', [annotation.id])).rowCount,
      );

      expect(readers).toEqual(expectedReaders);
    });

    it('decides who annotates', async () => {
      const writers = await filterAccountNames(
        club,
        CALLERS,
        async (account) => (await postAnnotation(account, post, { frame_ms: 33 })).status === 201,
      );

      expect(writers).toEqual(expectedWriters);
    });

    it('decides who annotates in SQL', async () => {
      expect(
        await filterAccountNames(club, CALLERS, (account) => canInsertAnnotation(account, post)),
      ).toEqual(expectedWriters);
    });

    it('lets only the author update in SQL', async () => {
      const editors = await filterAccountNames(club, CALLERS, (account) =>
        canWriteAs(server, account, `UPDATE annotations SET note = 'Edited' WHERE id = '${annotation.id}'`),
      );

      expect(editors).toEqual(['coach']);
    });

    it("decides who deletes the coach's annotation", async () => {
      const otherPost = await createVideoPost();

      const deleters = await filterAccountNames(club, CALLERS, async ({ client }, index) => {
        const { id } = await createAnnotation(club.coach, otherPost, { frame_ms: index * 100 });
        return (await client.delete(`/media/annotations/${id}`)).status === 200;
      });

      expect(deleters).toEqual(expectedDeleters);
    });

    it('decides who deletes it in SQL', async () => {
      const deleters = await filterAccountNames(club, CALLERS, (account) =>
        canWriteAs(server, account, `DELETE FROM annotations WHERE id = '${annotation.id}'`),
      );

      expect(deleters).toEqual(expectedDeleters);
    });
  });

  it.each(['media_id', 'frame_ms', 'author_id', 'org_id'])('denies an update of %s', async (column) => {
    const statement = `UPDATE annotations SET ${column} = ${column}`;

    await expect(queryAs(server, club.coach, statement)).rejects.toThrow(MISSING_GRANT);
  });

  it('refuses in SQL an annotation of a photo', async () => {
    expect(await canInsertAnnotation(club.coach, await createPost(club.coach, club.player))).toBe(false);
  });
});

describe('for a player shared with a committee and a league', () => {
  let club;
  let committee;
  let league;
  let clubPost;
  let committeePost;

  beforeAll(async () => {
    ({ club, committee, league } = await createSharedPlayerFixture(server));
    await sharePlayer(club, league.organisation);
    clubPost = await createPost(club.admin, club.player, { kind: 'video' });
    committeePost = await createPost(committee.admin, club.player, { kind: 'video' });
    await createAnnotation(club.admin, clubPost, { note: 'From the club' });
    await createAnnotation(committee.admin, committeePost, { note: 'From the committee' });
  });

  it("shows the league the club's annotations only", async () => {
    const { rows } = await queryAs(server, league.admin, 'SELECT note FROM annotations');

    expect(rows).toEqual([{ note: 'From the club' }]);
  });

  it.each(['admin', 'family'])("shows the committee's annotations to the club's %s", async (caller) => {
    expect(await listAnnotations(club[caller], committeePost)).toMatchObject([
      { note: 'From the committee', organisation_name: 'Comité du Finistère' },
    ]);
  });

  it("refuses the committee's annotation of the club's video", async () => {
    expect((await postAnnotation(committee.admin, clubPost)).status).toBe(403);
  });

  it('refuses it in SQL', async () => {
    expect(await canInsertAnnotation(committee.admin, clubPost)).toBe(false);
  });
});

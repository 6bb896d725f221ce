import { getData } from '@tamis/dev/testing/apiClient.js';
import { createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { downloadFile, uploadAudio, uploadImage } from '@tamis/dev/testing/fileFixtures.js';
import { createPost, listPosts, postMediaPost } from '@tamis/dev/testing/postFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createGroupFixture } from '../support/groups.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

let club;

beforeAll(async () => {
  club = await createGroupFixture(server);
});

/** Creates a player with an empty feed, taught by the club's coach and linked to its family. */
function createTaughtPlayer() {
  return createPlayer(club.admin, { club_coach_id: club.coach.id, guardians: [club.family] });
}

async function createPlayerWithoutConsent() {
  const player = await createTaughtPlayer();
  await refuseConsent(player);
  return player;
}

function refuseConsent(player) {
  return getData(club.family.client.post(`/players/${player.id}/consent`, { media_consent: 'refused' }));
}

describe('creating a post', () => {
  it('returns the post with its author, player and file', async () => {
    const response = await postMediaPost(club.coach, club.player, {
      kind: 'video',
      caption: ' Serve\nKnee bend ',
    });

    expect(response.status).toBe(201);
    expect(response.body.data).toMatchObject({
      kind: 'video',
      caption: 'Serve\nKnee bend',
      duration_s: 2,
      author_name: 'Julien Roche',
      author_role: 'coach',
      organisation_name: 'TC des Tilleuls',
      group: null,
      comment_count: 0,
      player: { first_name: 'Léa', last_name: 'Martin' },
      file: { kind: 'video', width: 160, height: 90 },
    });
  });

  it("names a group post's group and its author's role in it", async () => {
    const post = await createPost(club.osteopath, club.player, { group_id: club.group.id });

    expect(post).toMatchObject({
      author_role_label: 'Osteopath',
      group: { name: 'Team Léa', is_archived: false },
    });
  });

  it("keeps a voice note's waveform", async () => {
    const post = await createPost(club.coach, club.player, { kind: 'voice', waveform: [0, 40, 100] });

    expect(post.waveform).toEqual([0, 40, 100]);
  });

  it('refuses a file of another kind', async () => {
    const response = await postMediaPost(club.coach, club.player, {
      kind: 'voice',
      file_key: await uploadImage(club.coach),
    });

    expect(response.body.code).toBe('FILE_KIND_NOT_ALLOWED');
  });

  it.each([
    ['a caption of 1,001 characters', { caption: 'a'.repeat(1001) }],
    ['a NUL in the caption', { caption: 'a\0' }],
    ['a waveform of 65 levels', { waveform: Array(65).fill(1) }],
    ['a level of 101', { waveform: [101] }],
    ['a waveform on a photo', { kind: 'photo', waveform: [1] }],
  ])('refuses %s', async (_description, fields) => {
    const file_key = crypto.randomUUID();

    const response = await postMediaPost(club.coach, club.player, { kind: 'voice', file_key, ...fields });

    expect(response.body.code).toBe('VALIDATION_FAILED');
  });

  it("refuses another player's group", async () => {
    const response = await postMediaPost(club.coach, await createTaughtPlayer(), { group_id: club.group.id });

    expect(response.status).toBe(404);
  });

  it('keeps the file of a refused post for another attempt', async () => {
    const fields = { kind: 'voice', file_key: await uploadAudio(club.osteopath) };
    await postMediaPost(club.osteopath, club.player, fields);

    const response = await postMediaPost(club.osteopath, club.player, { ...fields, group_id: club.group.id });

    expect(response.status).toBe(201);
  });
});

describe('a refused consent', () => {
  it.each(['photo', 'video'])('blocks a %s', async (kind) => {
    const response = await postMediaPost(club.coach, await createPlayerWithoutConsent(), { kind });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('MEDIA_CONSENT_REFUSED');
  });

  it('allows a voice note', async () => {
    const response = await postMediaPost(club.coach, await createPlayerWithoutConsent(), { kind: 'voice' });

    expect(response.status).toBe(201);
  });

  it('does not hide from a retry that its first attempt succeeded', async () => {
    const player = await createTaughtPlayer();
    const { file_key } = await createPost(club.coach, player);
    await refuseConsent(player);

    const response = await postMediaPost(club.coach, player, { file_key });

    expect(response.body.code).toBe('FILE_ALREADY_ATTACHED');
  });
});

describe('the feed', () => {
  let player;

  beforeAll(async () => {
    player = await createTaughtPlayer();
    await createPost(club.coach, player, { caption: 'first' });
    await createPost(club.sectionHead, player, { caption: 'second', kind: 'voice' });
    await createPost(club.coach, player, { caption: 'third' });
  });

  const listCaptions = (posts) => posts.map((post) => post.caption);

  it('lists the newest post first', async () => {
    expect(listCaptions(await listPosts(club.family, player))).toEqual(['third', 'second', 'first']);
  });

  it('continues from a cursor', async () => {
    const firstPage = await club.family.client.get('/media/posts', { player_id: player.id, limit: 2 });

    const posts = await listPosts(club.family, player, { cursor: firstPage.body.meta.next_cursor });

    expect(listCaptions(posts)).toEqual(['first']);
  });

  it('filters by kind', async () => {
    expect(listCaptions(await listPosts(club.family, player, { kind: 'photo' }))).toEqual(['third', 'first']);
  });

  it("lists the caller's own posts", async () => {
    const posts = await getData(club.sectionHead.client.get('/media/posts', { is_own: true }));

    expect(listCaptions(posts)).toEqual(['second']);
  });

  it('refuses a list across every player', async () => {
    const response = await club.admin.client.get('/media/posts');

    expect(response.status).toBe(422);
  });

  it('gives each post a URL that needs no token', async () => {
    const [post] = await listPosts(club.family, player);

    const download = await downloadFile(post.url);

    expect(download.headers.get('content-type')).toBe('image/jpeg');
  });
});

describe('frame times', () => {
  it('lists the presentation time of each frame of a video', async () => {
    const post = await createPost(club.coach, club.player, { kind: 'video' });

    const frameTimes = await getData(club.family.client.get(`/media/posts/${post.id}/frames`));

    expect(frameTimes).toHaveLength(60);
    expect(frameTimes.slice(35, 38)).toEqual([1167, 1200, 1233]);
  });

  it('answers 404 for a photo', async () => {
    const post = await createPost(club.coach, club.player);

    const response = await club.family.client.get(`/media/posts/${post.id}/frames`);

    expect(response.status).toBe(404);
  });
});

describe('changing a post', () => {
  it.each([
    ['Backhand', 'Backhand'],
    ['  ', null],
    [null, null],
  ])('saves the caption %j as %j', async (caption, expectedCaption) => {
    const post = await createPost(club.coach, club.player, { caption: 'Serve' });

    const response = await club.coach.client.patch(`/media/posts/${post.id}`, { caption });

    expect(response.body.data.caption).toBe(expectedCaption);
  });

  it('deletes the file with the post', async () => {
    const post = await createPost(club.coach, club.player);

    await getData(club.coach.client.delete(`/media/posts/${post.id}`));

    expect((await downloadFile(post.url)).status).toBe(404);
  });

  it('keeps the post of an erased author', async () => {
    const { family, osteopath, player, group } = await createGroupFixture(server);
    await createPost(osteopath, player, { group_id: group.id });

    await queryAsOwner(server, 'DELETE FROM accounts WHERE id = $1', [osteopath.id]);

    expect(await listPosts(family, player)).toMatchObject([{ author_id: null, author_name: null }]);
  });
});

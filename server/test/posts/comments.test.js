import { getData } from '@tamis/dev/testing/apiClient.js';
import { createComment, createPost, postComment } from '@tamis/dev/testing/postFixtures.js';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createGroupFixture } from '../support/groups.js';
import { canWriteAs } from '../support/policies.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

let club;
let post;

beforeAll(async () => {
  club = await createGroupFixture(server);
  club.otherGuardian = await createGuardian(server, club);
});

beforeEach(async () => {
  post = await createPost(club.coach, club.player);
});

describe('commenting', () => {
  it('returns the comment with its author', async () => {
    const response = await postComment(club.family, post, ' Bravo <Léa> 🎾\nMerci ');

    expect(response.status).toBe(201);
    expect(response.body.data).toMatchObject({
      media_id: post.id,
      author_name: 'Claire Martin',
      body: 'Bravo <Léa> 🎾\nMerci',
      edited_at: null,
    });
  });

  it.each([
    ['a blank body', ' \n'],
    ['a body of 1,001 characters', 'a'.repeat(1001)],
  ])('refuses %s', async (_description, body) => {
    expect((await postComment(club.family, post, body)).status).toBe(422);
  });

  it("counts the post's comments", async () => {
    await createComment(club.family, post);
    await createComment(club.coach, post);

    expect(await getData(club.family.client.get(`/media/posts/${post.id}`))).toMatchObject({
      comment_count: 2,
    });
  });

  it('pages from the newest comment to the oldest', async () => {
    await createComment(club.family, post, 'first');
    await createComment(club.coach, post, 'second');
    const path = `/media/posts/${post.id}/comments`;
    const firstPage = await club.family.client.get(path, { limit: 1 });

    const comments = await getData(club.family.client.get(path, { cursor: firstPage.body.meta.next_cursor }));

    expect(comments).toMatchObject([{ body: 'first' }]);
  });
});

describe("a guardian's comment", () => {
  let comment;
  let path;

  beforeEach(async () => {
    comment = await createComment(club.family, post, 'Bravo');
    path = `/media/comments/${comment.id}`;
  });

  it('is marked as edited when its text changes', async () => {
    const response = await club.family.client.patch(path, { body: 'Bravo Léa' });

    expect(response.body.data).toMatchObject({ body: 'Bravo Léa', edited_at: expect.any(String) });
  });

  it('is not marked as edited when it is saved unchanged', async () => {
    const response = await club.family.client.patch(path, { body: 'Bravo' });

    expect(response.body.data.edited_at).toBeNull();
  });

  it.each`
    caller             | editStatus | deleteStatus
    ${'family'}        | ${200}     | ${200}
    ${'sectionHead'}   | ${403}     | ${200}
    ${'coach'}         | ${403}     | ${403}
    ${'otherGuardian'} | ${403}     | ${403}
    ${'otherFamily'}   | ${404}     | ${404}
  `('answers $caller with $editStatus to an edit and $deleteStatus to a deletion', async (row) => {
    const { client } = club[row.caller];

    const responses = [await client.patch(path, { body: 'Edited' }), await client.delete(path)];

    expect(responses.map(({ status }) => status)).toEqual([row.editStatus, row.deleteStatus]);
  });

  it.each([
    ["UPDATE media_comments SET body = 'Edited'", [true, false, false, false]],
    ['DELETE FROM media_comments', [true, true, false, false]],
  ])('has the same writers for %s', async (statement, expectedResults) => {
    const accounts = [club.family, club.sectionHead, club.coach, club.otherGuardian];

    const results = await Promise.all(
      accounts.map((account) => canWriteAs(server, account, `${statement} WHERE id = '${comment.id}'`)),
    );

    expect(results).toEqual(expectedResults);
  });
});

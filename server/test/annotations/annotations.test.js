import {
  createAnnotation,
  listAnnotations,
  postAnnotation,
  SAMPLE_LINE,
} from '@tamis/dev/testing/annotationFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createPost } from '@tamis/dev/testing/postFixtures.js';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { createGroupFixture } from '../support/groups.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const POINT = { x: 0.5, y: 0.5 };

let club;
let post;

beforeAll(async () => {
  club = await createGroupFixture(server);
});

async function createVideoPost() {
  post = await createPost(club.coach, club.player, { kind: 'video' });
}

function annotateFrames(frameTimes) {
  return Promise.all(frameTimes.map((frame_ms) => postAnnotation(club.coach, post, { frame_ms })));
}

describe('saving', () => {
  beforeEach(createVideoPost);

  it('shows the family the frame, shapes and note', async () => {
    const angle = { type: 'angle', color: 'red', points: [{ x: 0, y: 0.123456789 }, POINT, { x: 1, y: 1 }] };

    await createAnnotation(club.coach, post, { shapes: [angle], note: 'Bend more.' });

    expect(await listAnnotations(club.family, post)).toMatchObject([
      { media_id: post.id, frame_ms: 1200, shapes: [angle], note: 'Bend more.', author_name: 'Julien Roche' },
    ]);
  });

  it('accepts a note without shapes', async () => {
    const response = await postAnnotation(club.coach, post, { shapes: [], note: 'Good toss.' });

    expect(response.status).toBe(201);
  });

  it("replaces the author's annotation of the same frame", async () => {
    const { id } = await createAnnotation(club.coach, post, { note: 'First' });

    const response = await postAnnotation(club.coach, post, { shapes: [], note: 'Second' });

    expect(response.status).toBe(200);
    expect(await listAnnotations(club.coach, post)).toMatchObject([{ id, shapes: [], note: 'Second' }]);
  });

  it("keeps another author's annotation of the same frame", async () => {
    await createAnnotation(club.coach, post);

    await createAnnotation(club.sectionHead, post);

    expect(await listAnnotations(club.coach, post)).toHaveLength(2);
  });

  it('pages by frame time', async () => {
    await annotateFrames([1233, 1167, 1200]);
    const path = `/media/posts/${post.id}/annotations`;

    const { body } = await club.family.client.get(path, { limit: 2 });
    const nextPage = await getData(club.family.client.get(path, { cursor: body.meta.next_cursor }));

    expect([...body.data, ...nextPage].map(({ frame_ms }) => frame_ms)).toEqual([1167, 1200, 1233]);
  });

  it('counts the annotations in the post', async () => {
    await annotateFrames([0, 1967]);

    const { annotation_count } = await getData(club.family.client.get(`/media/posts/${post.id}`));

    expect(annotation_count).toBe(2);
  });

  it('deletes the annotations with the post', async () => {
    const { id } = await createAnnotation(club.coach, post);

    await getData(club.family.client.delete(`/media/posts/${post.id}`));

    const [rows] = await server.database.owner.query('SELECT id FROM annotations WHERE id = $1', {
      bind: [id],
    });
    expect(rows).toEqual([]);
  });
});

describe('validation', () => {
  beforeAll(createVideoPost);

  it.each([
    ['a time between two frames', { frame_ms: 1201 }],
    ['a time after the last frame', { frame_ms: 2000 }],
    ['a time outside the integer range', { frame_ms: 2 ** 31 }],
    ['no shape and a blank note', { shapes: [], note: ' ' }],
    ['no shapes field', { shapes: undefined, note: 'Good toss.' }],
    ['21 shapes', { shapes: Array(21).fill(SAMPLE_LINE) }],
    ['a note of 501 characters', { note: 'a'.repeat(501) }],
    ['a NUL in the note', { note: 'a\0b' }],
  ])('rejects %s', async (_description, fields) => {
    expect((await postAnnotation(club.coach, post, fields)).status).toBe(422);
  });

  it.each([
    ['an unknown type', { type: 'arrow' }],
    ['an unknown color', { color: '#FF0000' }],
    ['an unknown field', { width: 4 }],
    ['too few points', { type: 'angle' }],
    ['too many points', { points: [POINT, POINT, POINT] }],
    ['a coordinate above 1', { points: [POINT, { x: 1.01, y: 0 }] }],
    ['a negative coordinate', { points: [POINT, { x: 0, y: -0.01 }] }],
    ['a null coordinate', { points: [POINT, { x: 0, y: null }] }],
  ])('rejects a shape with %s', async (_description, fields) => {
    const response = await postAnnotation(club.coach, post, { shapes: [{ ...SAMPLE_LINE, ...fields }] });

    expect(response.status).toBe(422);
  });

  it('rejects a photo', async () => {
    const photo = await createPost(club.coach, club.player);

    expect((await postAnnotation(club.coach, photo, { frame_ms: 0 })).status).toBe(422);
  });
});

describe('after 52 concurrent saves', () => {
  let responses;

  beforeAll(async () => {
    await createVideoPost();
    const frameTimes = await getData(club.coach.client.get(`/media/posts/${post.id}/frames`));
    responses = await annotateFrames(frameTimes.slice(0, 52));
  });

  it('has refused those above the limit of 50', () => {
    const errorCodes = responses.map(({ body }) => body.code).filter(Boolean);

    expect(errorCodes).toEqual(['ANNOTATION_LIMIT_REACHED', 'ANNOTATION_LIMIT_REACHED']);
  });

  it('still accepts an edit', async () => {
    const [{ frame_ms }] = await listAnnotations(club.coach, post);

    expect((await postAnnotation(club.coach, post, { frame_ms, note: 'Edited' })).status).toBe(200);
  });
});

describe('notifications and events', () => {
  beforeEach(createVideoPost);

  async function listNotifications() {
    const notifications = await getData(club.family.client.get('/notifications'));
    return notifications.filter(
      ({ type, subject_id }) => type === 'annotation_added' && subject_id === post.id,
    );
  }

  it('notifies the family without the note', async () => {
    await createAnnotation(club.coach, post, { note: 'Bend more.' });

    const [notification] = await listNotifications();

    expect(notification.data).toEqual({ author_name: 'Julien Roche', player_name: 'Léa', status: 'video' });
  });

  it('notifies once for annotations that are saved together', async () => {
    await annotateFrames([1167, 1200, 1233]);

    expect(await listNotifications()).toHaveLength(1);
  });

  it.each([
    ['a new annotation', 1233, 2],
    ['an edit', 1200, 1],
  ])(
    'after %s of the frame at %i ms a day later, has sent %i notifications in all',
    async (_description, frame_ms, expectedCount) => {
      await createAnnotation(club.coach, post);
      await server.database.owner.query("UPDATE annotations SET created_at = created_at - interval '1 day'");

      await createAnnotation(club.coach, post, { frame_ms });

      expect(await listNotifications()).toHaveLength(expectedCount);
    },
  );

  it("sends post.changed to the post's readers on a save and on a deletion", async () => {
    const { coach, family, substitute } = club;
    const payload = { post_id: post.id, player_id: post.player_id };

    const payloads = await collectEvents(server, 'post.changed', { family, substitute }, async () => {
      const { id } = await createAnnotation(coach, post);
      await getData(coach.client.delete(`/media/annotations/${id}`));
    });

    expect(payloads).toEqual({ family: [payload, payload], substitute: [] });
  });
});

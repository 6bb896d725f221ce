import { createAnnotation, SAMPLE_LINE } from '@tamis/dev/testing/annotationFixtures.js';
import { uploadAudio } from '@tamis/dev/testing/fileFixtures.js';
import { createComment, createPost } from '@tamis/dev/testing/postFixtures.js';
import { STAFF_ROLES } from '@tamis/domain';
import { buildListRequest, buildRecordRequest } from './builders.js';

export const MEDIA_EXAMPLES = {
  'GET /media/posts': ({ family, player }) => buildListRequest(family, player),
  'POST /media/posts': async ({ specialist, player, group }) => ({
    caller: specialist,
    body: {
      player_id: player.id,
      group_id: group.id,
      kind: 'voice',
      file_key: await uploadAudio(specialist),
      waveform: [10, 80],
    },
  }),
  'GET /media/posts/{id}': ({ family, post }) => ({
    ...buildRecordRequest(family, post),
    refusedRoles: ['specialist'],
  }),
  'GET /media/posts/{id}/frames': ({ family, post }) => ({
    ...buildRecordRequest(family, post),
    refusedRoles: ['specialist'],
  }),
  'PATCH /media/posts/{id}': ({ specialist, groupPost }) =>
    buildRecordRequest(specialist, groupPost, { caption: 'Warm-up' }),
  'DELETE /media/posts/{id}': async ({ coach, family, player }) => ({
    ...buildRecordRequest(family, await createPost(coach, player)),
    refusedRoles: ['specialist'],
  }),

  'GET /media/posts/{id}/comments': ({ family, post }) => buildRecordRequest(family, post),
  'POST /media/posts/{id}/comments': ({ family, post }) => ({
    ...buildRecordRequest(family, post, { body: 'Thank you!' }),
    refusedRoles: ['specialist'],
  }),
  'PATCH /media/comments/{id}': ({ family, comment }) => ({
    ...buildRecordRequest(family, comment, { body: 'Thank you!' }),
    refusedRoles: STAFF_ROLES,
  }),
  'DELETE /media/comments/{id}': async ({ family, post }) => ({
    ...buildRecordRequest(family, await createComment(family, post)),
    refusedRoles: ['specialist', 'coach'],
  }),

  'GET /media/posts/{id}/annotations': ({ family, post }) => ({
    ...buildRecordRequest(family, post),
    refusedRoles: ['specialist'],
  }),
  'POST /media/posts/{id}/annotations': ({ coach, post }) =>
    buildRecordRequest(coach, post, { frame_ms: 0, shapes: [SAMPLE_LINE] }),
  'DELETE /media/annotations/{id}': async ({ coach, post }) =>
    buildRecordRequest(coach, await createAnnotation(coach, post, { frame_ms: 1000 })),
};

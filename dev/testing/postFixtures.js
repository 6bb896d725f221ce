import { getData } from './apiClient.js';
import { uploadAudio, uploadImage, uploadVideo } from './fileFixtures.js';

const UPLOADERS_BY_KIND = { photo: uploadImage, video: uploadVideo, voice: uploadAudio };

/** Posts `file_key`, by default a new sample of `kind`, to the player's feed. Resolves to the response. */
export async function postMediaPost(account, player, { kind = 'photo', file_key, ...fields } = {}) {
  return account.client.post('/media/posts', {
    player_id: player.id,
    kind,
    file_key: file_key ?? (await UPLOADERS_BY_KIND[kind](account)),
    ...fields,
  });
}

export function createPost(account, player, fields) {
  return getData(postMediaPost(account, player, fields));
}

export function listPosts(account, player, filters) {
  return getData(account.client.get('/media/posts', { player_id: player.id, ...filters }));
}

export function postComment(account, post, body = 'Well played!') {
  return account.client.post(`/media/posts/${post.id}/comments`, { body });
}

export function createComment(account, post, body) {
  return getData(postComment(account, post, body));
}

export function listComments(account, post) {
  return getData(account.client.get(`/media/posts/${post.id}/comments`));
}

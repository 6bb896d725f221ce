import { getData } from './apiClient.js';

export const SAMPLE_LINE = {
  type: 'line',
  color: 'yellow',
  points: [
    { x: 0.25, y: 0.1 },
    { x: 0.75, y: 0.9 },
  ],
};

/** Saves a line at 1200 ms unless `fields` say otherwise. Resolves to the response. */
export function postAnnotation(account, post, fields) {
  return account.client.post(`/media/posts/${post.id}/annotations`, {
    frame_ms: 1200,
    shapes: [SAMPLE_LINE],
    ...fields,
  });
}

export function createAnnotation(account, post, fields) {
  return getData(postAnnotation(account, post, fields));
}

export function listAnnotations(account, post) {
  return getData(account.client.get(`/media/posts/${post.id}/annotations`));
}

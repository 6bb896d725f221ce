import * as commentsService from '../services/comments.service.js';

export function listComments(context, { params, query }) {
  return commentsService.listComments(context, params.id, query);
}

export async function createComment(context, { params, body }) {
  return { status: 201, data: await commentsService.createComment(context, params.id, body) };
}

export async function updateComment(context, { params, body }) {
  return { data: await commentsService.updateComment(context, params.id, body) };
}

export async function deleteComment(context, { params }) {
  await commentsService.deleteComment(context, params.id);
}

import * as filesRepo from '../repos/files.repo.js';
import * as postsRepo from '../repos/posts.repo.js';
import * as postsService from '../services/posts.service.js';

export function listPosts(context, { query }) {
  return postsRepo.listPosts(context, query);
}

export async function getPost(context, { params }) {
  return { data: await postsRepo.getPost(context, params.id) };
}

export async function listFrameTimes(context, { params }) {
  const post = await postsRepo.getPost(context, params.id);
  return { data: await filesRepo.getFrameTimes(context, post.file_key) };
}

export async function createPost(context, { body }) {
  return { status: 201, data: await postsService.createPost(context, body) };
}

export async function updatePost(context, { params, body }) {
  return { data: await postsService.updatePost(context, params.id, body) };
}

export async function deletePost(context, { params }) {
  await postsService.deletePost(context, params.id);
}

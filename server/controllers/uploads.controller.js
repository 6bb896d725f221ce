import * as uploadsRepo from '../repos/uploads.repo.js';
import * as uploadsService from '../services/uploads.service.js';

export async function createUpload(context, { body }) {
  return { status: 201, data: await uploadsService.createUpload(context, body) };
}

export async function getUpload(context, { params }) {
  return { data: await uploadsService.getUploadStatus(context, params.id) };
}

export async function saveChunk(context, { params, chunk }) {
  return { data: await uploadsService.saveChunk(context, params.id, chunk) };
}

export async function deleteUpload(context, { params }) {
  await uploadsRepo.deleteUpload(context, params.id);
}

import * as filesRepo from '../repos/files.repo.js';
import { requireRecord } from '../utils/errors.js';

export async function getFile(context, { params }) {
  return { data: filesRepo.signFile(context, await filesRepo.getDownloadableFile(context, params.key)) };
}

export async function downloadFile(context, { params, query }) {
  const file = await filesRepo.getDownloadableFile(context, params.key);
  if (query.variant === 'thumbnail') {
    requireRecord(file.has_thumbnail, `The thumbnail of file ${file.key}`);
  }
  return { file, variant: query.variant };
}

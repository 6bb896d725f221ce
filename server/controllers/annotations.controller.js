import * as annotationsService from '../services/annotations.service.js';

export function listAnnotations(context, { params, query }) {
  return annotationsService.listAnnotations(context, params.id, query);
}

export async function saveAnnotation(context, { params, body }) {
  const { annotation, isNew } = await annotationsService.saveAnnotation(context, params.id, body);
  return { status: isNew ? 201 : 200, data: annotation };
}

export async function deleteAnnotation(context, { params }) {
  await annotationsService.deleteAnnotation(context, params.id);
}

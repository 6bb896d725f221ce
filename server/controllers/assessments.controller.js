import * as assessmentsRepo from '../repos/assessments.repo.js';
import * as assessmentsService from '../services/assessments.service.js';

export function listAssessments(context, { query }) {
  return assessmentsRepo.listAssessments(context, query);
}

export async function saveAssessment(context, { body }) {
  return { data: await assessmentsService.saveAssessment(context, body) };
}

export async function previewAssessment(context, { params, body }) {
  return { data: await assessmentsService.previewAssessment(context, params.id, body) };
}

export async function publishAssessment(context, { params, body }) {
  return { data: await assessmentsService.publishAssessment(context, params.id, body) };
}

export async function deleteAssessment(context, { params, query }) {
  await assessmentsService.deleteAssessment(context, params.id, query);
}

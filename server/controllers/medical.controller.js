import * as medicalRepo from '../repos/medical.repo.js';
import * as medicalService from '../services/medical.service.js';
import * as medicalDownloadsService from '../services/medicalDownloads.service.js';

export function listDocuments(context, { query }) {
  return medicalRepo.listDocuments(context, query);
}

export function listEligibleReaders(context, { query }) {
  return medicalService.listEligibleReaders(context, query);
}

export async function getDocument(context, { params }) {
  return { data: await medicalService.getDocument(context, params.id) };
}

export async function createDocument(context, { body }) {
  return { status: 201, data: await medicalService.createDocument(context, body) };
}

export async function updateDocument(context, { params, body }) {
  return { data: await medicalService.updateDocument(context, params.id, body) };
}

export async function deleteDocument(context, { params }) {
  await medicalService.deleteDocument(context, params.id);
}

export function listOpenings(context, { params, query }) {
  return medicalService.listOpenings(context, params.id, query);
}

export async function createDownloadUrl(context, { params }) {
  return { data: await medicalDownloadsService.createDownloadUrl(context, params.id) };
}

export async function downloadDocument(context, { params }) {
  return { file: await medicalDownloadsService.openDocument(context, params) };
}

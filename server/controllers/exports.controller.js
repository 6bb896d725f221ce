import * as exportsService from '../services/exports.service.js';

export async function getExportSummary(context, { params }) {
  return { data: await exportsService.getExportSummary(context, params.id) };
}

export async function createExportUrl(context, { params, query }) {
  return { data: await exportsService.createExportUrl(context, params.id, query.scope) };
}

export function downloadExport(context, { params }) {
  return exportsService.openExport(context, params);
}

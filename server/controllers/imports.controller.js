import * as importsService from '../services/imports.service.js';

export async function importPlayers(context, { query, playerFile }) {
  return { data: await importsService.importPlayers(context, playerFile, query) };
}

export function downloadTemplate(context) {
  return importsService.createTemplate(context);
}

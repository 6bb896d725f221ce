import * as organisationsRepo from '../repos/organisations.repo.js';

export function listClubs(context, { query }) {
  return organisationsRepo.listClubs(context, query);
}

export async function getSetupProgress(context) {
  return { data: await organisationsRepo.getSetupProgress(context) };
}

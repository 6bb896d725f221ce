import * as organisationsRepo from '../repos/organisations.repo.js';

export async function getSetupProgress(context) {
  return { data: await organisationsRepo.getSetupProgress(context) };
}

import * as erasureService from '../services/erasure.service.js';

export async function erasePlayer(context, { params }) {
  await erasureService.erasePlayer(context, params.id);
}

export async function eraseAccount(context, { params }) {
  await erasureService.eraseAccount(context, params.id);
}

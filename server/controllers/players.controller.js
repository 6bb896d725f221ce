import * as playersRepo from '../repos/players.repo.js';
import * as familyLinksService from '../services/familyLinks.service.js';
import * as playerArchiveService from '../services/playerArchive.service.js';
import * as playersService from '../services/players.service.js';
import * as profilesService from '../services/profiles.service.js';

export function listPlayers(context, { query }) {
  return playersService.listPlayers(context, query);
}

export async function getPlayer(context, { params }) {
  return { data: await playersRepo.getPlayer(context, params.id) };
}

export async function createPlayer(context, { body }) {
  return { status: 201, data: await playersService.createPlayer(context, body) };
}

export async function updatePlayer(context, { params, body }) {
  return { data: await playersService.updatePlayer(context, params.id, body) };
}

export async function archivePlayer(context, { params }) {
  return { data: await playerArchiveService.archivePlayer(context, params.id) };
}

export async function restorePlayer(context, { params }) {
  return { data: await playerArchiveService.restorePlayer(context, params.id) };
}

export async function updateProfile(context, { params, body }) {
  return { data: await profilesService.updateProfile(context, params.id, body) };
}

export async function answerConsent(context, { params, body }) {
  return { data: await profilesService.answerConsent(context, params.id, body.media_consent) };
}

export async function createFamilyLink(context, { params, body }) {
  await familyLinksService.linkGuardian(context, body.account_id, [params.id]);
  return { status: 201, data: { account_id: body.account_id, player_id: params.id } };
}

export async function deleteFamilyLink(context, { params }) {
  await familyLinksService.unlinkGuardian(context, params.account_id, params.id);
}

import * as tournamentsRepo from '../repos/tournaments.repo.js';
import * as tournamentsService from '../services/tournaments.service.js';

export function listTournaments(context, { query }) {
  return tournamentsRepo.listTournaments(context, query);
}

export async function getClassifications(context) {
  return { data: await tournamentsRepo.getClassifications(context) };
}

export async function getTournament(context, { params }) {
  return { data: await tournamentsRepo.getTournament(context, params.id) };
}

export async function createTournament(context, { body }) {
  return { status: 201, data: await tournamentsService.createTournament(context, body) };
}

export async function updateTournament(context, { params, body }) {
  return { data: await tournamentsService.updateTournament(context, params.id, body) };
}

export async function removeTournament(context, { params }) {
  return { data: await tournamentsService.removeTournament(context, params.id) };
}

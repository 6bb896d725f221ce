import * as importsRepo from '../repos/imports.repo.js';
import { loadErasures } from './erasureDigests.service.js';

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Loads the organisation's `erasures`, and its `players`, `accounts` and current `seriesList`, which refer to each other. */
export async function loadImportRecords(context, todayDate) {
  const storedPlayers = await importsRepo.listPlayers(context);
  const storedAccounts = await importsRepo.listAccounts(context);
  const seriesList = await importsRepo.listCurrentSeries(context, todayDate);
  const players = storedPlayers.map((player) => ({
    ...player,
    guardians: [],
    unlinked_account_ids: [],
    series_ids: [],
  }));
  const accounts = storedAccounts.map((account) => ({ ...account, players: [] }));
  const playersById = indexById(players);
  const accountsById = indexById(accounts);

  // Each query has its own snapshot, so a later one may name a record that an earlier one lacks.
  for (const { account_id, player_id } of await importsRepo.listFamilyLinks(context)) {
    const player = playersById.get(player_id);
    const account = accountsById.get(account_id);
    if (player && account) {
      player.guardians.push(account);
      account.players.push(player);
    }
  }
  for (const { account_id, player_id } of await importsRepo.listRemovedLinks(context)) {
    playersById.get(player_id)?.unlinked_account_ids.push(account_id);
  }
  for (const series of seriesList) {
    series.player_ids.forEach((playerId) => playersById.get(playerId)?.series_ids.push(series.id));
  }
  return { players, accounts, seriesList, erasures: await loadErasures(context) };
}

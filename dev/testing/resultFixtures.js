import { getData } from './apiClient.js';

export function postRankingEntry(account, player, fields) {
  return account.client.post('/rankings', {
    player_id: player.id,
    date: '2025-09-02',
    ranking: '30/2',
    ...fields,
  });
}

export function createRankingEntry(account, player, fields) {
  return getData(postRankingEntry(account, player, fields));
}

export function postResult(account, player, fields) {
  return account.client.post('/results', {
    player_id: player.id,
    date: '2025-10-12',
    score: '6-4 6-3',
    won: true,
    ...fields,
  });
}

export function createResult(account, player, fields) {
  return getData(postResult(account, player, fields));
}

/** Creates one result for each item of `fieldsList`, in order. */
export async function createResults(account, player, fieldsList) {
  const results = [];
  for (const fields of fieldsList) {
    results.push(await createResult(account, player, fields));
  }
  return results;
}

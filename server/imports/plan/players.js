import { toMatchKey, toNameKey, toPlayerKey } from '@tamis/domain';
import { groupBy } from '../../utils/collections.js';
import { formatPhoneNumber } from '../cells/phoneNumbers.js';
import { addIssues, isValidRow, mapValidRows } from './rows.js';

// Two spellings with an equal result are not a change.
const NORMALIZERS_BY_FIELD = {
  emergency_name: toMatchKey,
  emergency_phone: formatPhoneNumber,
  ranking: String,
};

/** An empty cell is never a change. */
function listChanges(row, player) {
  return Object.entries(NORMALIZERS_BY_FIELD)
    .filter(([field, normalize]) => row[field] && normalize(row[field]) !== normalize(player[field] ?? ''))
    .map(([field]) => ({ field, value: row[field], previous_value: player[field] }));
}

// Importing such a row would create the same child a second time.
function isProbablySamePlayer(row, namesake) {
  const [year, month, day] = row.birth_date.split('-');
  const hasSameGuardian = row.guardians.some(({ email }) =>
    namesake.guardians.some((other) => other.email === email),
  );
  return hasSameGuardian || namesake.birth_date === `${year}-${day}-${month}`;
}

function checkNewPlayer(row, storedNamesakes, fileNamesakes) {
  const samePlayer = storedNamesakes.find((namesake) => isProbablySamePlayer(row, namesake));
  const namesake = storedNamesakes[0] ?? fileNamesakes.find((otherRow) => otherRow !== row);
  const issue = { field: 'birth_date', value: row.birth_date };
  return addIssues(
    { ...row, player: null, changes: [] },
    {
      errors: [samePlayer && { ...issue, code: 'BIRTH_DATE_CONFLICT', other_value: samePlayer.birth_date }],
      warnings: [namesake && { ...issue, code: 'SAME_NAME', other_value: namesake.birth_date }],
    },
  );
}

function checkStoredPlayer(row, players) {
  const [player] = players;
  const { first_name, last_name } = player;
  return addIssues(
    { ...row, first_name, last_name, player, changes: listChanges(row, player) },
    {
      errors: [
        players.length > 1 && { code: 'PLAYER_AMBIGUOUS' },
        player.is_shared && { code: 'PLAYER_SHARED' },
        // Last season's file must not bring back a player who has left.
        player.archived_at && { code: 'PLAYER_ARCHIVED' },
      ],
    },
  );
}

// 0 is among the best rankings, but also what a formula makes of an empty cell.
function checkRanking(row) {
  const isNewZero = row.ranking === '0' && row.player?.ranking !== '0';
  return addIssues(row, { warnings: [isNewZero && { code: 'RANKING_ZERO', field: 'ranking' }] });
}

/** Adds to each row its stored `player` or null, and its `changes`. A stored player keeps its spelling. */
export function matchPlayers(rows, { players, erasures }) {
  const playersByKey = groupBy(players, toPlayerKey);
  const playersByName = groupBy(players, toNameKey);
  const rowsByName = groupBy(rows.filter(isValidRow), toNameKey);

  return mapValidRows(rows, (row) => {
    const matches = playersByKey.get(toPlayerKey(row));
    // An old file must not undo an erasure. A player who returns is added manually, and then matches.
    if (!matches && erasures.hasPlayer(row)) {
      return addIssues(row, { errors: [{ code: 'PLAYER_ERASED' }] });
    }
    const nameKey = toNameKey(row);
    return checkRanking(
      matches
        ? checkStoredPlayer(row, matches)
        : checkNewPlayer(row, playersByName.get(nameKey) ?? [], rowsByName.get(nameKey)),
    );
  });
}

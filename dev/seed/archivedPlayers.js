import { addDays } from '@tamis/domain';
import { insertFamilyLinks } from '@tamis/server/repos/familyLinks.repo.js';
import { archivePlayer } from '@tamis/server/services/playerArchive.service.js';
import { createPlayer } from '@tamis/server/services/players.service.js';
import { switchAccount } from './context.js';

const ARCHIVED_PLAYERS = [
  { first_name: 'Victor', last_name: 'Roux', age: 17, guardianKey: 'roux' },
  { first_name: 'Capucine', last_name: 'Lambert', age: 15, guardianKey: 'lambert' },
];

export async function seedArchivedPlayers(context, { accounts, todayDate }) {
  const adminContext = await switchAccount(context, accounts.admin);
  for (const { age, guardianKey, ...names } of ARCHIVED_PLAYERS) {
    const player = await createPlayer(adminContext, { ...names, birth_date: addDays(todayDate, -age * 370) });
    await insertFamilyLinks(adminContext, [{ account_id: accounts[guardianKey].id, player_id: player.id }]);
    await archivePlayer(adminContext, player.id);
  }
}

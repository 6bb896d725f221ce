import { addDays } from '@tamis/domain';
import { insertFamilyLinks } from '@tamis/server/repos/familyLinks.repo.js';
import { createPlayer } from '@tamis/server/services/players.service.js';
import { switchAccount } from './context.js';

// [first name, last name, age, guardians' account keys], under the account key of the club coach.
const PLAYERS_BY_COACH = {
  coach: {
    lea: ['Léa', 'Martin', 11, ['family', 'martin']],
    hugo: ['Hugo', 'Martin', 9, ['family', 'martin']],
    adam: ['Adam', 'Diallo', 9, ['invitedFamily']],
    chloe: ['Chloé', 'Fabre', 9, ['fabre', 'suspendedFamily']],
    ines: ['Inès', 'Nguyen', 9, ['nguyen']],
    noe: ['Noé', 'Petit', 9, ['twinsFamily']],
    zoe: ['Zoé', 'Petit', 9, ['twinsFamily']],
    mael: ['Maël', 'Le Goff', 11, ['leGoff']],
    eloise: ['Éloïse', "Świątek-N'Diaye", 11, ['swiatek']],
    yasmine: ['Yasmine', 'Haddad', 11, ['parentCoach']],
    emma: ['Emma', 'Bernard', 5, ['bernard']],
    jules: ['Jules', 'Dubois', 6, ['dubois']],
    rose: ['Rose', 'Lefèvre', 5, ['lefevre']],
    malo: ['Malo', 'Le Goff', 6, ['leGoff']],
    mila: ['Mila', 'Garcia', 5, ['garcia']],
    sacha: ['Sacha', 'Roux', 6, ['roux']],
    lou: ['Lou', 'Mercier', 5, ['mercier']],
    tiago: ['Tiago', 'Da Silva', 6, ['daSilva']],
    lina: ['Lina', 'Garcia', 13, ['garcia']],
    tom: ['Tom', 'Lambert', 13, ['lambert']],
    oliver: ['Oliver', 'Carter', 12, ['carter']],
    manon: ['Manon', 'Moreau', 13, ['moreau']],
    raphael: ['Raphaël', 'Fontaine', 12, ['fontaine']],
    theo: ['Théo', 'Nguyen', 13, ['nguyen']],
  },
  parentCoach: {
    alice: ['Alice', 'Lambert', 8, ['lambert']],
    gabriel: ['Gabriel', 'Bernard', 8, ['bernard']],
    jade: ['Jade', 'Chevalier', 7, ['chevalier']],
    ibrahim: ['Ibrahim', 'Traoré', 8, ['traore']],
    louise: ['Louise', 'Dubois', 8, ['dubois']],
    amelia: ['Amelia', 'Carter', 7, ['carter']],
  },
  sectionHead: {
    arthur: ['Arthur', 'Moreau', 16, ['moreau']],
    camille: ['Camille', 'Fontaine', 15, ['fontaine']],
    fatou: ['Fatou', 'Traoré', 15, ['traore']],
    lucas: ['Lucas', 'Chevalier', 16, ['chevalier']],
    margaux: ['Margaux', 'Roux', 14, ['roux']],
    nathan: ['Nathan', 'Lefèvre', 14, ['lefevre']],
  },
  otherClubCoach: {
    clement: ['Clément', 'Blanc', 11, ['blanc']],
    juliette: ['Juliette', 'Blanc', 9, ['blanc']],
    maxime: ['Maxime', 'Renaud', 12, ['renaud']],
    sarah: ['Sarah', 'Renaud', 10, ['renaud']],
  },
};

// Derived from the guardian and the age, so that siblings share a phone number and twins a birth date.
function buildPlayerFields([first_name, last_name, age, [guardianKey]], { accounts, todayDate }) {
  const guardianIndex = Object.keys(accounts).indexOf(guardianKey);
  const daysSinceBirthday = (guardianIndex * 31 + age * 47) % 350;
  return {
    first_name,
    last_name,
    birth_date: addDays(todayDate, -(age * 366 + daysSinceBirthday)),
    emergency_name: accounts[guardianKey].display_name,
    // The 06 39 98 range is reserved for fiction.
    emergency_phone: `06 39 98 ${10 + guardianIndex} ${99 - guardianIndex}`,
  };
}

export async function seedPlayers(context, demo) {
  const players = {};
  for (const [coachKey, definitions] of Object.entries(PLAYERS_BY_COACH)) {
    const coach = demo.accounts[coachKey];
    const coachContext = await switchAccount(context, coach);
    for (const [key, definition] of Object.entries(definitions)) {
      const fields = { ...buildPlayerFields(definition, demo), club_coach_id: coach.id };
      const player = await createPlayer(coachContext, fields);
      const guardians = definition.at(-1).map((guardianKey) => demo.accounts[guardianKey]);
      await insertFamilyLinks(
        coachContext,
        guardians.map((guardian) => ({ account_id: guardian.id, player_id: player.id })),
      );
      players[key] = { ...player, guardians };
    }
  }
  return players;
}

import { upsertEntries } from '@tamis/server/repos/programme.repo.js';

// The status of each player's entry, by tournament key. Accepted call-ups add further entries.
const ENTRIES = {
  clubOpen: { lea: 'entered', mael: 'entered', eloise: 'entered', yasmine: 'withdrawn' },
  orangeDay: { hugo: 'entered', noe: 'entered' },
  multiChance: { lea: 'entered' },
  circuit: { lea: 'entered', mael: 'entered', eloise: 'planned', yasmine: 'withdrawn' },
  greenDay: { hugo: 'entered', noe: 'entered', zoe: 'entered', ines: 'planned' },
  clubMultiChance: { lea: 'planned', eloise: 'planned', yasmine: 'planned' },
  mastersU14: { lina: 'planned', tom: 'planned' },
};

export async function seedProgrammes(context, { accounts, players, tournaments }) {
  const coachContext = { ...context, account: accounts.coach };
  for (const [tournamentKey, statuses] of Object.entries(ENTRIES)) {
    for (const [playerKey, status] of Object.entries(statuses)) {
      await upsertEntries(coachContext, tournaments[tournamentKey], {
        player_ids: [players[playerKey].id],
        status,
      });
    }
  }
}

import { findOverlappingSlot, sortSlots } from '@tamis/domain';
import { runQuery } from '@tamis/server/database/query.js';
import { saveMediaConsent, updatePlayer } from '@tamis/server/repos/players.repo.js';
import { storeFile } from '@tamis/server/services/files.service.js';
import { switchAccount } from './context.js';
import { renderPortrait } from './portraits.js';

// [hairstyle, hair, skin, shirt, background], by player key.
const PORTRAITS = {
  lea: ['ponytail', '#7C4A21', '#F6CFB0', '#DB2777', '#BFDBFE'],
  hugo: ['short', '#5B3A1E', '#F3C6A3', '#2563EB', '#FDE68A'],
  mael: ['short', '#D9A441', '#F8D5BB', '#0F766E', '#FED7AA'],
  eloise: ['buns', '#2B1B12', '#B97A50', '#7C3AED', '#D9F99D'],
  ines: ['long', '#17120F', '#EDC29A', '#EA580C', '#A5F3FC'],
  noe: ['curls', '#B4531F', '#F8D5BB', '#15803D', '#DDD6FE'],
  fatou: ['buns', '#120C09', '#8A5533', '#EAB308', '#FBCFE8'],
};

// Slots outside the classes, by player key.
const EXTRA_SLOTS = {
  lea: [{ day: 6, start: '09:30', end: '12:00' }],
  hugo: [{ day: 0, start: '10:00', end: '11:00' }],
  fatou: [
    { day: 3, start: '13:30', end: '15:30' },
    { day: 6, start: '10:00', end: '12:00' },
  ],
  mael: [{ day: 6, start: '14:00', end: '16:00' }],
  eloise: [],
  yasmine: [],
  ines: [],
  clement: [],
};

// For any player not listed here whose family has an active account, `media_consent` is `given`.
const CONSENT_EXCEPTIONS = {
  chloe: 'refused',
  tom: 'refused',
  hugo: null,
  noe: null,
  zoe: null,
  manon: null,
};

async function seedPortraits(context, { players }) {
  for (const [playerKey, [hairstyle, hair, skin, shirt, background]] of Object.entries(PORTRAITS)) {
    const { id, guardians } = players[playerKey];
    const guardianContext = await switchAccount(context, guardians[0]);
    const content = await renderPortrait({ hairstyle, hair, skin, shirt, background });
    const photo_key = await storeFile(guardianContext, { file_name: `${playerKey}.jpg`, content });
    await updatePlayer(guardianContext, id, { photo_key });
  }
}

async function seedTypicalWeeks(context, { players, classes }) {
  for (const [playerKey, extraSlots] of Object.entries(EXTRA_SLOTS)) {
    const { id } = players[playerKey];
    const classSlots = Object.values(classes)
      .filter((series) => series.players.some((player) => player.id === id))
      .map((series) => ({ day: series.weekday_index, start: series.start_time, end: series.end_time }));
    const freeSlots = extraSlots.filter((slot) => !findOverlappingSlot(slot, classSlots));
    await updatePlayer(context, id, { typical_week: sortSlots([...classSlots, ...freeSlots]) });
  }
}

async function seedConsents(context, { players }) {
  for (const [playerKey, { id, guardians }] of Object.entries(players)) {
    const answer = playerKey in CONSENT_EXCEPTIONS ? CONSENT_EXCEPTIONS[playerKey] : 'given';
    if (answer && guardians[0].status === 'active') {
      await saveMediaConsent(await switchAccount(context, guardians[0]), id, answer);
    }
  }
  await runQuery(context, {
    text: `
      UPDATE player_profiles SET consent_answered_at = activated_at + interval '10 minutes'
      FROM accounts WHERE accounts.id = consent_answered_by
    `,
  });
}

export async function seedProfiles(context, demo) {
  await seedPortraits(context, demo);
  await seedTypicalWeeks(context, demo);
  await seedConsents(context, demo);
}

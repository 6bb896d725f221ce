import { getReminderTime } from '@tamis/domain';
import { runQuery } from '@tamis/server/database/query.js';
import { getCallUps, insertCallUps } from '@tamis/server/repos/callUps.repo.js';
import { notifyAboutCallUps } from '@tamis/server/services/callUpChanges.service.js';
import dayjs from 'dayjs';
import { switchAccount } from './context.js';
import { getDemoInstant } from './dates.js';

// `deadlineOffset` counts days from today. `answers` maps each player's key to an answer, or to null.
const CALL_UPS = [
  {
    tournamentKey: 'teamsU10',
    authorKey: 'sectionHead',
    deadlineOffset: 2,
    note: 'Rendez-vous au club à 8 h 30 pour le covoiturage. Prévoir un pique-nique.',
    answers: {
      hugo: null,
      adam: null,
      chloe: 'accepted',
      ines: 'accepted',
      noe: 'accepted',
      zoe: 'declined',
    },
  },
  {
    tournamentKey: 'regionalU12',
    authorKey: 'committeeHead',
    deadlineOffset: 4,
    answers: { lea: null, mael: 'accepted', maxime: 'accepted', clement: 'declined' },
  },
  {
    tournamentKey: 'nationalU16',
    authorKey: 'leagueHead',
    deadlineOffset: 6,
    note: 'Hébergement et transport pris en charge par la ligue.',
    answers: { fatou: 'accepted' },
  },
  {
    tournamentKey: 'teamsU12',
    authorKey: 'coach',
    deadlineOffset: 12,
    answers: { lea: 'accepted', mael: 'accepted', eloise: null, yasmine: null },
  },
  {
    tournamentKey: 'committeeCup',
    authorKey: 'committeeHead',
    deadlineOffset: -40,
    answers: { lea: 'accepted', clement: 'accepted' },
  },
  {
    tournamentKey: 'doubles',
    authorKey: 'coach',
    deadlineOffset: -58,
    answers: { lea: null, mael: 'accepted' },
  },
  {
    tournamentKey: 'vineyardTrophy',
    authorKey: 'sectionHead',
    deadlineOffset: -88,
    answers: { lea: 'declined' },
  },
];

function saveAnswer(context, callUp, { status, guardian }) {
  const answeredAt = dayjs(Math.min(callUp.deadline, context.now)).subtract(1, 'day');
  return runQuery(context, {
    text: 'UPDATE call_ups SET status = $2, answered_by = $3, answered_at = $4 WHERE id = $1',
    values: [callUp.id, status, guardian.id, answeredAt.toDate()],
  });
}

async function seedCallUp(context, demo, { tournamentKey, authorKey, deadlineOffset, note = null, answers }) {
  const authorContext = await switchAccount(context, demo.accounts[authorKey]);
  const deadline = getDemoInstant(demo.todayDate, deadlineOffset, '18:00');
  const rows = await insertCallUps(authorContext, {
    player_ids: Object.keys(answers).map((playerKey) => demo.players[playerKey].id),
    tournament_id: demo.tournaments[tournamentKey].id,
    deadline,
    note,
    remind_at: getReminderTime(deadline, context.now),
  });
  const callUps = await getCallUps(
    context,
    rows.map((row) => row.id),
  );
  if (deadline > context.now) {
    await notifyAboutCallUps(authorContext, 'call_up_issued', callUps);
  }

  for (const [playerKey, status] of Object.entries(answers).filter(([, answer]) => answer)) {
    const player = demo.players[playerKey];
    const callUp = callUps.find(({ player_id }) => player_id === player.id);
    const guardian = player.guardians.findLast((account) => account.status === 'active');
    await saveAnswer(context, callUp, { status, guardian });
  }
}

export async function seedCallUps(context, demo) {
  for (const definition of CALL_UPS) {
    await seedCallUp(context, demo, definition);
  }
  await runQuery(context, {
    text: "UPDATE programme_entries SET status = 'entered' WHERE is_from_call_up AND end_date < $1",
    values: [demo.todayDate],
  });
}

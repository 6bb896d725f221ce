import { addDays, getWeekdayIndex } from '@tamis/domain';
import { listSeriesSessions } from '@tamis/server/repos/sessions.repo.js';
import { createSeries } from '@tamis/server/services/sessionSeries.service.js';
import { switchAccount } from './context.js';
import { getClassDates } from './season.js';

const MINI = ['emma', 'jules', 'rose', 'malo', 'mila', 'sacha', 'lou', 'tiago'];
const U8 = ['alice', 'gabriel', 'jade', 'ibrahim', 'louise', 'amelia'];
const U10 = ['adam', 'chloe', 'hugo', 'ines', 'noe', 'zoe'];
const U12 = ['lea', 'mael', 'eloise', 'yasmine'];
const U14 = ['lina', 'tom', 'oliver', 'manon', 'raphael', 'theo'];
const U18 = ['arthur', 'camille', 'fatou', 'lucas', 'margaux', 'nathan'];
const OTHER_CLUB = ['clement', 'juliette', 'maxime', 'sarah'];
const COMMITTEE = ['lea', 'mael', 'clement'];
const PROSPECTS = ['mael', 'eloise', 'clement', 'maxime'];

// [title, days from today's weekday, start, end, court, coach's account key, player keys]
// The main coach has a class on every weekday, so Today stays filled on the days after seeding.
const CLASSES = {
  mini: ['Mini-tennis', 0, '16:45', '17:30', '5', 'coach', MINI],
  u10: ['U10 Vert', 0, '17:30', '18:30', '2', 'coach', U10],
  u12: ['U12 Compétition', 0, '18:30', '19:45', '3', 'coach', U12],
  u14: ['U14 Club', 0, '19:45', '20:45', '1', 'coach', U14],
  u18Fitness: ['Physique U18', 1, '18:00', '19:00', 'Gymnase', 'coach', U18],
  u12Fitness: ['Physique U12', 2, '18:00', '19:00', 'Gymnase', 'coach', U12],
  u12Matches: ['Matchs dirigés', 3, '17:30', '19:30', '1', 'coach', U12],
  u10Matches: ['Jeu et matchs U10', 4, '17:00', '18:00', '2', 'coach', U10],
  u14Technique: ['Technique U14', 5, '18:00', '19:30', '1', 'coach', U14],
  u8Games: ['Jeu et matchs U8', 6, '17:00', '18:00', '4', 'coach', U8],
  u8: ['U8 Orange', 0, '17:00', '18:00', '4', 'parentCoach', U8],
  u18: ['U18 Compétition', 0, '18:30', '20:30', '6', 'sectionHead', U18],
  otherClub: ['École de tennis', 0, '17:00', '18:30', 'A', 'otherClubCoach', OTHER_CLUB],
  committee: ['Groupe départemental', 5, '17:30', '19:30', 'Centre du comité', 'committeeHead', COMMITTEE],
  prospects: ['Détection U12', 0, '14:00', '15:30', 'Centre du comité', 'committeeCoach', PROSPECTS],
};

export async function seedClasses(context, { accounts, players, todayDate }) {
  const classes = {};
  for (const [key, definition] of Object.entries(CLASSES)) {
    const [title, dayOffset, start_time, end_time, court, coachKey, playerKeys] = definition;
    classes[key] = await createSeries(await switchAccount(context, accounts[coachKey]), {
      ...getClassDates(todayDate),
      title,
      weekday_index: getWeekdayIndex(addDays(todayDate, dayOffset)),
      start_time,
      end_time,
      court,
      coach_id: accounts[coachKey].id,
      player_ids: playerKeys.map((playerKey) => players[playerKey].id),
    });
  }
  return classes;
}

/** Returns the session of the class `classKey` that is `dayOffset` (-7 to 7) days from today. */
export async function getClassSession(context, { classes, todayDate }, { classKey, dayOffset }) {
  const sessions = await listSeriesSessions(context, classes[classKey].id);
  return sessions.find((session) => session.series_date === addDays(todayDate, dayOffset));
}

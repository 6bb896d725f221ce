import { hasSessionEnded } from '@tamis/domain';
import { listSeriesSessions } from '@tamis/server/repos/sessions.repo.js';
import { saveAttendance } from '@tamis/server/services/attendance.service.js';
import dayjs from 'dayjs';
import { buildAttendanceUpdate } from '../testing/sessionFixtures.js';
import { getClassSession } from './classes.js';
import { switchAccount } from './context.js';

const FAMILY_REPORTS = [
  { playerKey: 'lea', classKey: 'u12', dayOffset: -7, reason: 'tournament' },
  { playerKey: 'zoe', classKey: 'u10', dayOffset: 7, reason: 'injury' },
  { playerKey: 'lea', classKey: 'u12Fitness', dayOffset: 2, reason: 'school' },
  { playerKey: 'chloe', classKey: 'u10', dayOffset: 0, reason: 'illness' },
];

const RECENT_MARKS = [
  { playerKey: 'lea', classKey: 'u12Fitness', dayOffset: -5, status: 'absent' },
  { playerKey: 'hugo', classKey: 'u10Matches', dayOffset: -3, status: 'late' },
];

const UNMARKED_SESSIONS = [
  { classKey: 'u8', dayOffset: -7 },
  { classKey: 'mini', dayOffset: -7 },
];

// These players missed the last two sessions of each of their classes.
const ABSENT_PLAYER_KEYS = ['raphael', 'nathan'];

// Prime moduli spread the other statuses over all the players, whatever the roster size.
function getUsualStatus(markNumber) {
  if (markNumber % 29 === 0) {
    return 'absent';
  }
  return markNumber % 17 === 0 ? 'late' : 'present';
}

async function seedFamilyReports(context, demo) {
  for (const report of FAMILY_REPORTS) {
    const session = await getClassSession(context, demo, report);
    const player = demo.players[report.playerKey];
    const guardianContext = await switchAccount(context, player.guardians[0]);
    // A report is accepted only before its session starts.
    const reportTime = dayjs(Math.min(session.starts_at, context.now)).subtract(2, 'hour').toDate();
    await saveAttendance({ ...guardianContext, now: reportTime }, [
      buildAttendanceUpdate({
        session,
        player,
        status: 'excused',
        reason: report.reason,
        updated_at: reportTime,
      }),
    ]);
  }
}

async function seedRecentMarks(context, demo) {
  const coachContext = await switchAccount(context, demo.accounts.coach);
  for (const mark of RECENT_MARKS) {
    const session = await getClassSession(context, demo, mark);
    const player = demo.players[mark.playerKey];
    await saveAttendance(coachContext, [
      buildAttendanceUpdate({ session, player, status: mark.status, updated_at: session.starts_at }),
    ]);
  }
}

async function markRemainingPlayers(context, series, { unmarkedSessionIds, absentPlayerIds }) {
  const sessions = await listSeriesSessions(context, series.id);
  const updates = sessions
    .filter((session) => hasSessionEnded(session, context.now) && !session.cancelled_at)
    .filter((session) => !unmarkedSessionIds.includes(session.id))
    .reverse()
    .flatMap((session, sessionIndex) => session.players.map((player) => ({ session, sessionIndex, player })))
    .filter(({ player }) => player.status === 'expected')
    .map(({ session, sessionIndex, player }, index) => {
      const isAbsent = sessionIndex < 2 && absentPlayerIds.includes(player.id);
      const status = isAbsent ? 'absent' : getUsualStatus(index + 1);
      return buildAttendanceUpdate({ session, player, status, updated_at: session.starts_at });
    });
  await saveAttendance(context, updates);
}

export async function seedAttendance(context, demo) {
  await seedFamilyReports(context, demo);
  await seedRecentMarks(context, demo);
  const unmarkedSessionIds = [];
  for (const reference of UNMARKED_SESSIONS) {
    unmarkedSessionIds.push((await getClassSession(context, demo, reference)).id);
  }
  const absentPlayerIds = ABSENT_PLAYER_KEYS.map((playerKey) => demo.players[playerKey].id);
  for (const series of Object.values(demo.classes)) {
    const coach = Object.values(demo.accounts).find((account) => account.id === series.coach_id);
    await markRemainingPlayers(await switchAccount(context, coach), series, {
      unmarkedSessionIds,
      absentPlayerIds,
    });
  }
}

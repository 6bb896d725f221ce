import { createOwnerContext, runInTransaction } from '@tamis/server/database/context.js';
import { toCalendarDate } from '@tamis/server/utils/timeZones.js';
import { seedAccounts } from './accounts.js';
import { seedAnnotations } from './annotations.js';
import { seedAnnouncements } from './announcements.js';
import { seedArchivedPlayers } from './archivedPlayers.js';
import { seedAttachments } from './attachments.js';
import { seedAttendance } from './attendance.js';
import { seedCallUps } from './callUps.js';
import { seedClasses } from './classes.js';
import { seedAuditLog, seedDeletionRequests } from './dataRights.js';
import { DEMO_TIME_ZONE } from './dates.js';
import { seedMedicalDocuments } from './medical.js';
import { seedMessages } from './messages.js';
import { backdateNotifications, discardDeliveryJobs } from './notifications.js';
import { seedObjectives } from './objectives.js';
import { seedOrganisations } from './organisations.js';
import { seedPlayers } from './players.js';
import { seedPosts } from './posts.js';
import { seedProfiles } from './profiles.js';
import { seedProgrammes } from './programmes.js';
import { seedRankings } from './rankings.js';
import { seedRemarks } from './remarks.js';
import { seedResults } from './results.js';
import { seedReviews } from './reviews.js';
import { seedSessionChanges } from './sessionChanges.js';
import { seedGroups, seedShares } from './sharing.js';
import { seedTournaments } from './tournaments.js';
import { seedTraining } from './training.js';

export async function isDatabaseEmpty(server) {
  return (await server.database.owner.models.Organisation.count()) === 0;
}

/**
 * Fills the empty database of `server` with a season around `now`, in one transaction. Returns `todayDate`
 * and the `organisations`, `accounts`, `players` and `classes`, each by the keys of its file.
 */
export function seedDemoData(server, now = new Date()) {
  return runInTransaction({ ...createOwnerContext(server), now }, async (context) => {
    const demo = { todayDate: toCalendarDate(now, DEMO_TIME_ZONE) };
    demo.organisations = await seedOrganisations(context);
    demo.accounts = await seedAccounts(context, demo);
    demo.players = await seedPlayers(context, demo);
    await seedShares(context, demo);
    await seedGroups(context, demo);
    demo.classes = await seedClasses(context, demo);
    await seedProfiles(context, demo);
    demo.tournaments = await seedTournaments(context, demo);
    await seedProgrammes(context, demo);
    await seedCallUps(context, demo);
    await seedTraining(context, demo);
    await seedAnnouncements(context, demo);
    await seedSessionChanges(context, demo);
    await seedAttendance(context, demo);
    await seedMedicalDocuments(context, demo);
    await seedAttachments(context, demo);
    demo.posts = await seedPosts(context, demo);
    await seedAnnotations(context, demo);
    await seedRankings(context, demo);
    await seedResults(context, demo);
    await seedRemarks(context, demo);
    await seedObjectives(context, demo);
    await seedReviews(context, demo);
    await seedDeletionRequests(context, demo);
    await seedAuditLog(context, demo);
    await seedArchivedPlayers(context, demo);
    await backdateNotifications(context);
    // After backdateNotifications, because a thread's notification follows its unread messages.
    await seedMessages(context, demo);
    await discardDeliveryJobs(context);
    return demo;
  });
}

import dayjs from 'dayjs';
import { createAnnotation } from './annotationFixtures.js';
import { createAnnouncement } from './announcementFixtures.js';
import { getData } from './apiClient.js';
import { createAttachment } from './attachmentFixtures.js';
import { createActiveAccount, createClubFixture, createPlayer } from './clubFixtures.js';
import { requestDeletion } from './dataRightsFixtures.js';
import { uploadImage, uploadPdf } from './fileFixtures.js';
import { createMedicalDocument, openMedicalDocument } from './medicalFixtures.js';
import { getGroupThread, markRead, openThread, sendAttachment, sendText } from './messageFixtures.js';
import { createComment, createPost } from './postFixtures.js';
import { createRankingEntry, createResult } from './resultFixtures.js';
import { postAssessment, postObjective, postRemark, postReview } from './reviewFixtures.js';
import { createSeries, createSession, sendAttendanceUpdate } from './sessionFixtures.js';
import { createGroup } from './sharingFixtures.js';
import { answerCallUp, createCallUp, createProgrammeEntry, createTournament } from './tournamentFixtures.js';
import { createPhysicalProgramme, createTrainingLog } from './trainingFixtures.js';

// Fills every table that concerns a player, through the API. The isolation test fails if one is left out.

async function createScheduleRecords(fixture) {
  const { sectionHead, coach, player } = fixture;
  // A session that starts now is in this season on any date, which makes its coach the player's teacher.
  const session = await createSession(fixture, { starts_at: dayjs() });
  const series = await createSeries(fixture);
  await sendAttendanceUpdate(coach, { session, player, status: 'excused', reason: 'injury' });
  await createAnnouncement(sectionHead, { scope: 'classes', series_ids: [series.id] });
  const announcement = await createAnnouncement(coach, { scope: 'sessions', session_ids: [session.id] });
  return { session, series, announcement };
}

async function createGroupRecords({ coach, specialist, player }, session) {
  const group = await createGroup(coach, player, { members: [specialist] });
  await sendText(specialist, await getGroupThread(specialist, group));
  return {
    group,
    attachment: await createAttachment(coach, session, { group_id: group.id }),
    groupPost: await createPost(specialist, player, { group_id: group.id }),
  };
}

async function createMediaRecords({ coach, family, player }) {
  const post = await createPost(coach, player, { kind: 'video' });
  return {
    post,
    comment: await createComment(family, post),
    annotation: await createAnnotation(coach, post),
  };
}

async function createProgressRecords({ coach, specialist, player, tournament }) {
  return {
    rankingEntry: await createRankingEntry(coach, player),
    result: await createResult(coach, player, { tournament_id: tournament.id }),
    remark: await getData(postRemark(coach, player)),
    objective: await getData(postObjective(coach, player)),
    assessment: await getData(postAssessment(coach, player)),
    review: await getData(postReview(coach, player)),
    physicalProgramme: await createPhysicalProgramme(specialist, player),
  };
}

async function createMessageRecords({ coach, family, player }) {
  const thread = await openThread(family, player, [coach]);
  const message = await sendAttachment(family, thread, await uploadPdf(family));
  await getData(markRead(coach, message));
  return { thread, message };
}

async function createTournamentRecords({ sectionHead, family, player, tournament }) {
  const programmeEntry = await createProgrammeEntry(sectionHead, { player, tournament });
  const callUp = await createCallUp(sectionHead, { player, tournament });
  return { programmeEntry, callUp: await answerCallUp(family, callUp, 'accepted') };
}

async function createOpenedDocument(uploader, reader, player) {
  const document = await createMedicalDocument(uploader, player, { readers: [reader] });
  await openMedicalDocument(reader, document);
  return document;
}

/** Creates a club fixture that also has a `sectionHead`, a `specialist` and a `tournament` in its catalogue. */
export async function createCompleteOrganisation(server, organisationFields) {
  const fixture = await createClubFixture(server, organisationFields);
  const [sectionHead, specialist, tournament] = await Promise.all([
    createActiveAccount(server, fixture.organisation, { role: 'section_head', display_name: 'Anne Perrin' }),
    createActiveAccount(server, fixture.organisation, { role: 'specialist', display_name: 'Sofia Benali' }),
    createTournament(fixture.admin),
  ]);
  return { ...fixture, sectionHead, specialist, tournament };
}

/**
 * Creates one record of each kind about `player`, as the staff of `completeOrganisation`, which is the
 * player's own or the recipient of a share. Returns the records by name.
 */
export async function createPlayerRecords(completeOrganisation, { player, family }) {
  const fixture = { ...completeOrganisation, player, family };
  const scheduleRecords = await createScheduleRecords(fixture);
  return {
    ...scheduleRecords,
    ...(await createGroupRecords(fixture, scheduleRecords.session)),
    ...(await createMediaRecords(fixture)),
    ...(await createProgressRecords(fixture)),
    ...(await createMessageRecords(fixture)),
    ...(await createTournamentRecords(fixture)),
    medicalDocument: await createOpenedDocument(fixture.specialist, family, player),
  };
}

/**
 * Adds a player, a guardian and all their records to `completeOrganisation`. Returns `player`, `family` and
 * the `records` by name. No other fixture uses the names Éloïse, Maëlle and Kerbrat.
 */
export async function createCompletePlayer(server, completeOrganisation, lastName = 'Kerbrat') {
  const { organisation, admin, coach, specialist } = completeOrganisation;
  const family = await createActiveAccount(server, organisation, {
    role: 'family',
    display_name: `Maëlle ${lastName}`,
  });
  const { id } = await createPlayer(admin, {
    first_name: 'Éloïse',
    last_name: lastName,
    guardians: [family],
  });
  await getData(family.client.post(`/players/${id}/consent`, { media_consent: 'given' }));
  const player = await getData(
    family.client.patch(`/players/${id}/profile`, {
      club_coach_id: coach.id,
      photo_key: await uploadImage(family),
      typical_week: [{ day: 3, start: '17:00', end: '18:30' }],
      emergency_name: family.display_name,
      emergency_phone: '06 39 98 12 34',
    }),
  );
  const records = {
    ...(await createPlayerRecords(completeOrganisation, { player, family })),
    certificate: await createOpenedDocument(family, specialist, player),
    trainingLog: await createTrainingLog(family, player),
    deletionRequest: await requestDeletion(family, player),
  };
  return { player, family, records };
}

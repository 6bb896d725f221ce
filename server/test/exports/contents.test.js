import { postCancellation } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createAttachment } from '@tamis/dev/testing/attachmentFixtures.js';
import { createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createCompleteOrganisation, createCompletePlayer } from '@tamis/dev/testing/completePlayer.js';
import { downloadExport } from '@tamis/dev/testing/dataRightsFixtures.js';
import { downloadFile } from '@tamis/dev/testing/fileFixtures.js';
import { postAssessment, postRemark } from '@tamis/dev/testing/reviewFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroup, revokeShare, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { EXPORT_QUERIES } from '../../repos/exports.repo.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

let club;
let sibling;
let archive;
let managerArchive;

function readSubject(entries, subject) {
  return JSON.parse(entries[`${subject}.json`]);
}

function readAllText(entries) {
  const textEntries = Object.entries(entries).filter(([entryPath]) => !entryPath.includes('/'));
  return textEntries.map(([, content]) => content).join('\n');
}

function listFilePaths(entries) {
  const filePaths = Object.keys(entries).filter((entryPath) => entryPath.includes('/'));
  return filePaths.map((filePath) => filePath.replace(/\d{4}-\d\d-\d\d/, 'DATE'));
}

/** A session of both children, with a file for each audience; the group is the sibling's. */
async function createSiblingSession() {
  const { coach, player } = club;
  const session = await createSession(club, { player_ids: [player.id, sibling.id] });
  const group = await createGroup(coach, sibling, { name: 'Team Gwendal' });
  await createAttachment(coach, session, { audience: 'families' });
  await createAttachment(coach, session, { audience: 'staff' });
  await createAttachment(coach, session, { group_id: group.id });
  await getData(postCancellation(coach, [session]));
}

beforeAll(async () => {
  const committee = await createCompleteOrganisation(server, {
    type: 'committee',
    name: 'Comité du Finistère',
  });
  const organisation = await createCompleteOrganisation(server, { parent_id: committee.organisation.id });
  club = { ...organisation, ...(await createCompletePlayer(server, organisation)) };
  const { admin, coach, family, player } = club;

  sibling = await createPlayer(admin, {
    first_name: 'Gwendal',
    club_coach_id: coach.id,
    guardians: [family],
  });
  await createSiblingSession();
  await getData(
    postAssessment(coach, player, { quarter: '2025-Q3', content: { summary: 'Unpublished draft' } }),
  );
  await sharePlayer(club, committee.organisation);
  await getData(postRemark(committee.sectionHead, player));
  await revokeShare(club, committee.organisation);

  archive = await downloadExport(family, player);
  const managerGuardian = await createGuardian(server, club, { role: 'section_head', locale: 'fr' });
  managerArchive = await downloadExport(managerGuardian, player);
});

describe('a family’s export', () => {
  it.each(Object.keys(EXPORT_QUERIES))('has records in %s.json', (subject) => {
    expect(readSubject(archive, subject)).not.toEqual([]);
  });

  it('names each file by subject, date, position and original name', () => {
    expect(listFilePaths(archive)).toEqual([
      'profile/DATE_001_photo.jpg',
      'attachments/DATE_001_document.pdf',
      'attachments/DATE_002_document.pdf',
      'reviews/DATE_001_document.pdf',
      'media/DATE_001_photo.jpg',
      'media/DATE_002_landscape.mp4',
      'messages/DATE_001_document.pdf',
      'medical/DATE_001_document.pdf',
      'medical/DATE_002_document.pdf',
    ]);
  });

  it('has a file’s bytes at the path that its record gives', async () => {
    const [, video] = readSubject(archive, 'media');

    const { content } = await downloadFile(club.records.post.file.url);

    expect(archive[video.file].equals(content)).toBe(true);
  });

  it('describes the profile with names', () => {
    expect(readSubject(archive, 'profile')).toMatchObject({
      first_name: 'Éloïse',
      birth_date: '2015-04-12',
      club_coach_name: 'Julien Roche',
      guardian_names: ['Maëlle Kerbrat'],
      shares: [{ organisation_name: 'Comité du Finistère' }],
    });
  });

  it('has the direct and group threads', () => {
    expect(readSubject(archive, 'messages')).toMatchObject([
      { thread_title: 'Julien Roche', sender_name: 'Maëlle Kerbrat' },
      { thread_title: 'Team Léa', sender_name: 'Sofia Benali', body: 'Hello' },
    ]);
  });

  it('has the records of a committee whose share has ended', () => {
    const organisationNames = readSubject(archive, 'remarks').map((remark) => remark.organisation_name);

    expect(organisationNames).toEqual(['TC des Tilleuls', 'Comité du Finistère']);
  });

  it('mentions no other child, not even a sibling', () => {
    expect(readAllText(archive)).not.toMatch(new RegExp(`Gwendal|${sibling.id}`));
  });

  it('has no attachment for the staff or for a sibling’s group', () => {
    expect(readSubject(archive, 'attachments').map(({ audience }) => audience)).toEqual([
      'group',
      'families',
    ]);
  });

  it('has an index with each subject’s record count', () => {
    expect(String(archive['README.txt'])).toContain('- remarks.json (2) – Remarks');
  });

  it('can leave out the videos', async () => {
    const entries = await downloadExport(club.family, club.player, { scope: 'without_videos' });

    expect(listFilePaths(entries).filter((filePath) => filePath.startsWith('media/'))).toEqual([
      'media/DATE_001_photo.jpg',
    ]);
  });

  it('is summed up before the download', async () => {
    const summary = await getData(club.family.client.get(`/players/${club.player.id}/export`));

    expect(summary).toMatchObject({
      record_counts: { media: 2, remarks: 2 },
      file_count: 9,
      video_size_bytes: club.records.post.file.size_bytes,
      restricted_document_count: 0,
    });
  });
});

describe('the export of a guardian who is also a section head', () => {
  it('has no attachment for the staff', () => {
    const audiences = readSubject(managerArchive, 'attachments').map(({ audience }) => audience);

    expect(audiences).toEqual(['group', 'families']);
  });

  it('has no draft of a review', () => {
    expect(readAllText(managerArchive)).not.toContain('Unpublished draft');
  });

  it('has no announcement that only the staff role shows', () => {
    expect(readSubject(managerArchive, 'announcements')).toEqual([]);
  });

  it('lists the medical documents that do not name the account as restricted', () => {
    expect(readSubject(managerArchive, 'medical')).toMatchObject([
      { is_restricted: true, readers: [], openings: [] },
      { is_restricted: true, readers: [], openings: [] },
    ]);
  });

  it('has none of their files', () => {
    expect(listFilePaths(managerArchive).filter((filePath) => filePath.startsWith('medical/'))).toEqual([]);
  });

  it('has an index in the account’s language', () => {
    expect(String(managerArchive['LISEZMOI.txt'])).toContain('- results.json (1) – Palmarès');
  });
});

it('translates every line of the index in both languages', () => {
  expect(`${archive['README.txt']}${managerArchive['LISEZMOI.txt']}`).not.toContain('export.');
});

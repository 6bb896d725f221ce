import {
  createCompleteOrganisation,
  createCompletePlayer,
  createPlayerRecords,
} from '@tamis/dev/testing/completePlayer.js';
import { createComment } from '@tamis/dev/testing/postFixtures.js';
import { revokeShare, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/server.js';
import {
  listChangedRows,
  listReadableTableNames,
  listTableNames,
  takeOwnerSnapshot,
  takeSnapshot,
} from '../support/snapshots.js';

// One player goes through four stages. After each, `changes[stage][organisation][role]` holds the rows of all
// tables that the account reads and did not read before the player existed.

const server = setUpServer();

const SCENARIO_TIMEOUT_MS = 60_000;

const ROLES = ['admin', 'sectionHead', 'coach', 'specialist', 'family'];

/** The tables in which a player's existence adds no row. */
const UNRELATED_TABLES = [
  'calendar_subscriptions',
  'device_tokens',
  'erasure_digests',
  'link_tokens',
  'organisations',
  'rate_limits',
  'schema_migrations',
  'socket_io_attachments',
  'tournaments',
  'worker_heartbeats',
];

/** The tables of which a share gives the other party rows, by the kind of record in docs/permissions.md. */
const SHARED_TABLES = {
  profile: ['players', 'player_profiles', 'family_links', 'accounts'],
  medicalDocumentSummaries: ['medical_documents'],
  membership: ['player_organisations'],
  schedule: ['sessions', 'attendance'],
  ranking: ['ranking_entries'],
  results: ['match_results'],
  remarks: ['remarks'],
  objectives: ['objectives'],
  reviews: ['reviews'],
  physicalProgramme: ['physical_programmes'],
  tournamentProgramme: ['programme_entries'],
  tournaments: ['tournaments'],
  generalMedia: ['media_posts', 'media_comments', 'annotations'],
  files: ['files'],
};

const changes = {};
const recipientRecords = {};
let organisations;
let child;
let createdRows;

function listSharedTables(excludedKinds = []) {
  const kinds = Object.keys(SHARED_TABLES).filter((kind) => !excludedKinds.includes(kind));
  return kinds.flatMap((kind) => SHARED_TABLES[kind]).sort();
}

function filterByContent(rows, texts) {
  return rows.filter((row) => texts.some((text) => row.content.includes(text)));
}

function listIds(rows, tableName, idColumn = 'id') {
  return rows.filter((row) => row.table_name === tableName).map((row) => JSON.parse(row.content)[idColumn]);
}

/** Each club shares another player with both, so that the organisations already know each other. */
async function createOrganisations() {
  const league = await createCompleteOrganisation(server, { type: 'league' });
  const committee = await createCompleteOrganisation(server, {
    type: 'committee',
    parent_id: league.organisation.id,
  });
  const club = await createCompleteOrganisation(server, { parent_id: committee.organisation.id });
  const siblingClub = await createCompleteOrganisation(server, { parent_id: committee.organisation.id });
  for (const sharingClub of [club, siblingClub]) {
    await sharePlayer(sharingClub, committee.organisation);
    await sharePlayer(sharingClub, league.organisation);
  }
  return { league, committee, club, siblingClub };
}

/** Returns the rows that each account reads, without those of `baseline`, an earlier result. */
async function readAsEveryAccount(baseline) {
  const rows = {};
  for (const [name, organisation] of Object.entries(organisations)) {
    rows[name] = {};
    for (const role of ROLES) {
      const snapshot = await takeSnapshot(server, organisation[role]);
      rows[name][role] = listChangedRows(snapshot, baseline?.[name][role] ?? []);
    }
  }
  return rows;
}

beforeAll(async () => {
  organisations = await createOrganisations();
  const { league, committee, club } = organisations;
  const ownerBaseline = await takeOwnerSnapshot(server);
  const baseline = await readAsEveryAccount();

  child = await createCompletePlayer(server, club);
  const homeClub = { ...club, ...child };
  createdRows = listChangedRows(await takeOwnerSnapshot(server), ownerBaseline);
  changes.unshared = await readAsEveryAccount(baseline);

  await sharePlayer(homeClub, committee.organisation);
  recipientRecords.committee = await createPlayerRecords(committee, child);
  changes.sharedWithCommittee = await readAsEveryAccount(baseline);

  await sharePlayer(homeClub, league.organisation);
  recipientRecords.league = await createPlayerRecords(league, child);
  // A comment notifies the earlier commenters, so each recipient comments after the other.
  for (const { coach } of [committee, league, committee]) {
    await createComment(coach, child.records.post);
  }
  changes.sharedWithBoth = await readAsEveryAccount(baseline);

  await revokeShare(homeClub, committee.organisation);
  changes.revoked = await readAsEveryAccount(baseline);
}, SCENARIO_TIMEOUT_MS);

describe('the complete player', () => {
  it('has a row in every table that can concern a player', async () => {
    const tableNames = await listReadableTableNames(server.database.owner);
    const coveredTables = [...listTableNames(createdRows), ...UNRELATED_TABLES];

    expect(tableNames.filter((name) => !coveredTables.includes(name))).toEqual([]);
  });

  it('is read by their own club in each of those that the request role may select from', async () => {
    const tableNames = await listReadableTableNames(server.database.request);
    const readTables = [...listTableNames(Object.values(changes.unshared.club).flat()), ...UNRELATED_TABLES];

    expect(tableNames.filter((name) => !readTables.includes(name))).toEqual([]);
  });
});

describe.each(ROLES)('the %s', (role) => {
  it.each(['committee', 'league'])('of the %s reads nothing about an unshared player', (name) => {
    expect(changes.unshared[name][role]).toEqual([]);
  });

  it.each(['unshared', 'sharedWithCommittee', 'sharedWithBoth', 'revoked'])(
    'of a sibling club reads nothing at the stage %s',
    (stage) => {
      expect(changes[stage].siblingClub[role]).toEqual([]);
    },
  );

  it('of the league gains nothing from a share with the committee', () => {
    expect(changes.sharedWithCommittee.league[role]).toEqual([]);
  });

  it.each([
    ['committee', 'league'],
    ['league', 'committee'],
  ])('of the %s reads no record of the %s', (readerName, writerName) => {
    const records = [organisations[writerName].organisation, ...Object.values(recipientRecords[writerName])];
    const ids = records.map((record) => record.id);

    expect(filterByContent(changes.sharedWithBoth[readerName][role], ids)).toEqual([]);
  });

  it('of the committee reads no id or name of the player or the family after the revocation', () => {
    const identifiers = [child.player.id, child.family.id, 'Éloïse', 'Kerbrat'];

    expect(filterByContent(changes.revoked.committee[role], identifiers)).toEqual([]);
  });
});

describe('the recipient of a share', () => {
  /** The rows that existed before the share, and that the committee's `role` reads. */
  function listReceivedRows(role) {
    const rows = changes.sharedWithCommittee.committee[role];
    const { tournament } = organisations.club;
    const clubRows = new Set(createdRows.map((row) => row.content));
    return rows.filter((row) => clubRows.has(row.content) || JSON.parse(row.content).id === tournament.id);
  }

  it.each(['admin', 'sectionHead', 'coach'])('gives its %s only the shared kinds of record', (role) => {
    expect(listTableNames(listReceivedRows(role))).toEqual(listSharedTables());
  });

  it('gives its specialist only those that a club’s specialist reads', () => {
    expect(listTableNames(listReceivedRows('specialist'))).toEqual(
      listSharedTables(['ranking', 'remarks', 'reviews', 'tournamentProgramme', 'generalMedia']),
    );
  });

  it('gives its own families nothing', () => {
    expect(changes.sharedWithCommittee.committee.family).toEqual([]);
  });

  it('reads no post of the club’s groups', () => {
    expect(listIds(listReceivedRows('admin'), 'media_posts')).toEqual([child.records.post.id]);
  });

  it('reads only the files of the photo, the general post and the review', () => {
    const { player, records } = child;

    expect(new Set(listIds(listReceivedRows('admin'), 'files', 'key'))).toEqual(
      new Set([player.photo_key, records.post.file.key, records.review.pdf_key]),
    );
  });

  it('keeps, after a revocation, only its sessions, its announcements and the notice', () => {
    expect(listTableNames(Object.values(changes.revoked.committee).flat())).toEqual([
      'announcement_recipients',
      'announcement_series',
      'announcement_sessions',
      'announcements',
      'idempotency_keys',
      'notifications',
      'session_series',
      'sessions',
    ]);
  });
});

describe('the club', () => {
  function listCommitteeTables(stage, role) {
    return listTableNames(
      filterByContent(changes[stage].club[role], [organisations.committee.organisation.id]),
    );
  }

  it('reads the same kinds of record in return', () => {
    expect(listCommitteeTables('sharedWithBoth', 'sectionHead')).toEqual(
      listSharedTables(['profile', 'tournaments']),
    );
  });

  it.each([
    ['admin', ['audit_entries', 'player_organisations']],
    ['sectionHead', ['player_organisations']],
    ['coach', []],
    ['specialist', []],
  ])('leaves its %s, of the committee’s rows, only %j after the revocation', (role, expectedTables) => {
    expect(listCommitteeTables('revoked', role)).toEqual(expectedTables);
  });

  it('gives another family nothing', () => {
    expect(changes.sharedWithBoth.club.family).toEqual([]);
  });
});

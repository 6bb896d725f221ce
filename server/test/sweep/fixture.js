import { getData } from '@tamis/dev/testing/apiClient.js';
import { createOrganisation } from '@tamis/dev/testing/clubFixtures.js';
import { createCompleteOrganisation, createCompletePlayer } from '@tamis/dev/testing/completePlayer.js';
import { postUpload, uploadImage, uploadPdf } from '@tamis/dev/testing/fileFixtures.js';
import { createRandomPdf } from '../support/chunks.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { listNotifications } from '../support/records.js';
import { takeOwnerSnapshot } from '../support/snapshots.js';

// A party is a club's accounts, one of its families and that family's records, by name.

const OTHER_FAMILY_NAME = 'Vasseur';
const OTHER_CLUB_NAME = 'Quintin';
const IDENTIFIER_PATTERN = new RegExp(
  `[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|${OTHER_FAMILY_NAME}|${OTHER_CLUB_NAME}`,
  'g',
);

/** Returns the UUIDs in `text`, and the names of the other family and the other club. */
export function listIdentifiers(text) {
  return text.match(IDENTIFIER_PATTERN) ?? [];
}

export function removeIdentifiers(text) {
  return text.replaceAll(IDENTIFIER_PATTERN, '');
}

async function createClub(server, name) {
  const committee = await createOrganisation(server, { name: `Comité ${name}`, type: 'committee' });
  const club = await createCompleteOrganisation(server, { name: `TC ${name}`, parent_id: committee.id });
  await queryAsOwner(server, 'UPDATE accounts SET display_name = $1 WHERE org_id = $2', [
    `Camille ${name}`,
    club.organisation.id,
  ]);
  return { ...club, committee };
}

async function createParty(server, club, lastName) {
  const { player, family, records } = await createCompletePlayer(server, club, lastName);
  const [notification] = await listNotifications(family);
  const [attendanceUpdate] = await queryAsOwner(
    server,
    'SELECT id FROM attendance_updates WHERE player_id = $1',
    [player.id],
  );
  return {
    ...club,
    ...records,
    server,
    player,
    family,
    notification,
    attendanceUpdate,
    upload: await getData(postUpload(family, createRandomPdf(100))),
    unattachedImageKey: await uploadImage(family),
    unattachedPdfKey: await uploadPdf(family),
  };
}

async function listStoredIdentifiers(server) {
  const rows = await takeOwnerSnapshot(server);
  return rows.flatMap((row) => listIdentifiers(row.content));
}

/** Returns the party of `createRecords`, with the `privateIdentifiers` that its creation added to the database. */
async function trackIdentifiers(server, createRecords) {
  const earlierIdentifiers = new Set(await listStoredIdentifiers(server));
  const party = await createRecords();
  const identifiers = await listStoredIdentifiers(server);
  return { ...party, privateIdentifiers: new Set(identifiers.filter((id) => !earlierIdentifiers.has(id))) };
}

/** Creates the party that sends the requests, another family of its club, and another club. */
export async function createSweepFixture(server) {
  const club = await createClub(server, 'Lannion');
  return {
    ownParty: await createParty(server, club, 'Kerbrat'),
    otherFamily: await trackIdentifiers(server, () => createParty(server, club, OTHER_FAMILY_NAME)),
    otherClub: await trackIdentifiers(server, async () =>
      createParty(server, await createClub(server, OTHER_CLUB_NAME), OTHER_CLUB_NAME),
    ),
  };
}

/** Returns one account of each role, the least privileged first. */
export function listCallers({ ownParty: { family, specialist, coach, sectionHead, admin } }) {
  return [family, specialist, coach, sectionHead, admin];
}

/** Returns the parties of which `caller` must learn nothing. The club's staff work with both of its families. */
export function listForeignParties({ otherClub, otherFamily }, caller) {
  return caller && caller.role !== 'family' ? [otherClub] : [otherClub, otherFamily];
}

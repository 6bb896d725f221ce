import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { uploadAudio, uploadImage } from '@tamis/dev/testing/fileFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import {
  createMedicalDocument,
  openMedicalDocument,
  postMedicalDocument,
} from '@tamis/dev/testing/medicalFixtures.js';
import { describe, expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { listStoredEntries } from '../support/files.js';
import {
  createMedicalFixture,
  getMedicalDocument,
  listMedicalDocuments,
  removeFromGroup,
  suspendAccount,
  unlinkGuardian,
} from '../support/medical.js';
import { listAuditEntries, queryAsOwner } from '../support/ownerQueries.js';
import { canWriteAs } from '../support/policies.js';
import { listPages } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function eraseAccount(_club, account) {
  return queryAsOwner(server, 'DELETE FROM accounts WHERE id = $1', [account.id]);
}

describe('uploading', () => {
  it('describes the document and its file to the uploader', async () => {
    const { family, player } = await createClubFixture(server);

    const document = await createMedicalDocument(family, player, { valid_until: '2099-08-31' });

    expect(document).toMatchObject({
      kind: 'certificate',
      valid_until: '2099-08-31',
      is_restricted: false,
      uploader_name: 'Claire Martin',
      can_delete: true,
      file: { kind: 'pdf', file_name: 'document.pdf' },
    });
  });

  it.each([
    ['osteopath', 201],
    ['coach', 403],
    ['admin', 403],
  ])('answers %s with %i', async (caller, expectedStatus) => {
    const club = await createMedicalFixture(server);

    const response = await postMedicalDocument(club[caller], club.player);

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a file that is neither a PDF nor a photo', async () => {
    const { family, player } = await createClubFixture(server);

    const response = await postMedicalDocument(family, player, { file_key: await uploadAudio(family) });

    expect(response.body.code).toBe('FILE_KIND_NOT_ALLOWED');
  });

  it('sends no push or mail', async () => {
    const { family, otherGuardian, osteopath, player } = await createMedicalFixture(server);

    await createMedicalDocument(family, player, { readers: [osteopath] });

    await waitForJobs(server);
    const messages = [osteopath, otherGuardian].flatMap((account) => [
      ...server.pushSender.listPushesTo(account),
      ...server.mailer.listMailsTo(account.email),
    ]);
    expect(messages).toEqual([]);
  });
});

describe('listing', () => {
  it('pages from the newest document', async () => {
    const { admin, family, player } = await createClubFixture(server);
    await createMedicalDocument(family, player, { kind: 'certificate' });
    await createMedicalDocument(family, player, { kind: 'other' });

    const pages = await listPages(admin, '/medical', { player_id: player.id, limit: 1 });

    expect(pages).toMatchObject([[{ kind: 'other' }], [{ kind: 'certificate' }]]);
  });

  it.each`
    newerKind        | newerValidUntil | expectedReplacements
    ${'certificate'} | ${'2099-12-31'} | ${[false, true]}
    ${'certificate'} | ${'2099-06-30'} | ${[false, true]}
    ${'certificate'} | ${null}         | ${[false, true]}
    ${'certificate'} | ${'2099-01-31'} | ${[true, false]}
    ${'other'}       | ${'2099-12-31'} | ${[false, false]}
  `(
    'sets is_replaced to $expectedReplacements when a $newerKind valid until $newerValidUntil follows a certificate',
    async ({ newerKind, newerValidUntil, expectedReplacements }) => {
      const { family, player } = await createClubFixture(server);
      await createMedicalDocument(family, player, { valid_until: '2099-06-30' });
      await createMedicalDocument(family, player, { kind: newerKind, valid_until: newerValidUntil });

      const documents = await listMedicalDocuments(family, player);

      expect(documents.map((document) => document.is_replaced)).toEqual(expectedReplacements);
    },
  );
});

describe('editing', () => {
  it.each([{ kind: 'other' }, { valid_until: '2099-12-31' }, { valid_until: null }])(
    'saves %o and keeps the rest',
    async (changes) => {
      const { admin, family, player } = await createClubFixture(server);
      const document = await createMedicalDocument(family, player, {
        readers: [admin],
        valid_until: '2099-08-31',
      });

      const response = await family.client.patch(`/medical/${document.id}`, changes);

      expect(response.body.data).toEqual({ ...document, ...changes });
    },
  );

  it("tells a removed reader's open app, without any detail", async () => {
    const { family, osteopath, player } = await createMedicalFixture(server);
    const document = await createMedicalDocument(family, player, { readers: [osteopath] });

    const events = await collectEvents(server, 'medical.changed', { osteopath }, () =>
      family.client.patch(`/medical/${document.id}`, { reader_ids: [] }),
    );

    expect(events).toEqual({ osteopath: [{}] });
  });
});

describe('deleting', () => {
  it('removes the stored bytes', async () => {
    const { family, player } = await createClubFixture(server);
    const file_key = await uploadImage(family);
    const document = await createMedicalDocument(family, player, { file_key });

    await getData(family.client.delete(`/medical/${document.id}`));

    expect(await listStoredEntries(server, file_key)).toEqual([]);
  });

  it("follows the player's erasure", async () => {
    const { family, player } = await createClubFixture(server);
    const file_key = await uploadImage(family);
    await openMedicalDocument(family, await createMedicalDocument(family, player, { file_key }));

    await queryAsOwner(server, 'DELETE FROM players WHERE id = $1', [player.id]);

    expect(await listStoredEntries(server, file_key)).toEqual([]);
  });
});

describe.each([
  ['is unlinked', 'family', unlinkGuardian],
  ['is suspended', 'family', suspendAccount],
  ['is erased', 'family', eraseAccount],
  ['leaves the group', 'osteopath', removeFromGroup],
])('once the uploader %s', (_description, uploaderName, endAccess) => {
  async function createOrphanedDocument() {
    const club = await createMedicalFixture(server);
    const document = await createMedicalDocument(club[uploaderName], club.player, { readers: [club.coach] });
    await endAccess(club, club[uploaderName]);
    return { ...club, document };
  }

  it('the other readers still open the document', async () => {
    const { coach, document } = await createOrphanedDocument();

    expect(await openMedicalDocument(coach, document)).toMatchObject({ status: 200 });
  });

  it('guardians and managers may delete it, without becoming readers', async () => {
    const { admin, coach, otherGuardian, document } = await createOrphanedDocument();

    const documents = await Promise.all(
      [otherGuardian, admin, coach].map((account) => getMedicalDocument(account, document)),
    );

    expect(documents).toMatchObject([
      { can_delete: true, is_restricted: true },
      { can_delete: true, is_restricted: true },
      { can_delete: false, is_restricted: false },
    ]);
  });

  it('the other guardian deletes it', async () => {
    const { otherGuardian, player, document } = await createOrphanedDocument();

    await getData(otherGuardian.client.delete(`/medical/${document.id}`));

    expect(await listMedicalDocuments(otherGuardian, player)).toEqual([]);
  });

  it("an admin's deletion is audited", async () => {
    const { admin, player, document } = await createOrphanedDocument();

    await getData(admin.client.delete(`/medical/${document.id}`));

    expect(await listAuditEntries(server, player, 'medical')).toEqual([
      { action: 'medical_document_deleted', actor_id: admin.id, account_id: null },
    ]);
  });

  it('the uploader no longer deletes it', async () => {
    const club = await createOrphanedDocument();

    expect(await canWriteAs(server, club[uploaderName], 'DELETE FROM medical_documents')).toBe(false);
  });
});

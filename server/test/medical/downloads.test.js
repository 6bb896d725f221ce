import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { downloadFile, uploadFile } from '@tamis/dev/testing/fileFixtures.js';
import {
  createMedicalDocument,
  getMedicalUrl,
  openMedicalDocument,
} from '@tamis/dev/testing/medicalFixtures.js';
import { createPdfSample } from '@tamis/dev/testing/sampleFiles.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createMedicalFixture, unlinkGuardian } from '../support/medical.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const SAMPLE = { ...(await createPdfSample()), file_name: 'asthme.pdf' };

async function createDocumentFixture() {
  const club = await createMedicalFixture(server);
  const file_key = await uploadFile(club.family, SAMPLE);
  const readers = [club.osteopath, club.otherGuardian];
  return { ...club, document: await createMedicalDocument(club.family, club.player, { file_key, readers }) };
}

async function listOpenerNames({ family, document }) {
  const openings = await getData(family.client.get(`/medical/${document.id}/openings`));
  return openings.map((opening) => opening.display_name);
}

describe('a download', () => {
  it('gives a named reader the uploaded bytes', async () => {
    const { osteopath, document } = await createDocumentFixture();

    const { content } = await openMedicalDocument(osteopath, document);

    expect(content).toEqual(SAMPLE.content);
  });

  it('is not cacheable', async () => {
    const { osteopath, document } = await createDocumentFixture();

    const { headers } = await openMedicalDocument(osteopath, document);

    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it.each([
    [298, 200],
    [300, 403],
  ])('answers, %i s after the URL was signed, with %i', async (elapsedS, expectedStatus) => {
    const { osteopath, document } = await createDocumentFixture();
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => vi.useRealTimers());
    const url = await getMedicalUrl(osteopath, document);

    vi.advanceTimersByTime(elapsedS * 1000);

    expect(await downloadFile(url)).toMatchObject({ status: expectedStatus });
  });

  it('refuses a URL whose opening id was changed', async () => {
    const { osteopath, document } = await createDocumentFixture();
    const url = await getMedicalUrl(osteopath, document);

    const response = await downloadFile(url.replace(/[\w-]+\?/, `${randomUUID()}?`));

    expect(response.status).toBe(403);
  });

  it('refuses the URL of a reader who has signed out', async () => {
    const { osteopath, document } = await createDocumentFixture();
    const url = await getMedicalUrl(osteopath, document);

    await getData(osteopath.client.post('/auth/logout'));

    expect(await downloadFile(url)).toMatchObject({ status: 404 });
  });

  it('refuses a URL from before a suspension, even after the reactivation', async () => {
    const { admin, osteopath, document } = await createDocumentFixture();
    const url = await getMedicalUrl(osteopath, document);

    await getData(admin.client.post(`/accounts/${osteopath.id}/suspend`));
    await getData(admin.client.post(`/accounts/${osteopath.id}/reactivate`));

    expect(await downloadFile(url)).toMatchObject({ status: 404 });
  });

  it("leaves neither the file's name nor the signature in the log", async () => {
    const logSpy = vi.spyOn(server.logger, 'info');
    onTestFinished(() => logSpy.mockRestore());
    const readLog = () => JSON.stringify(logSpy.mock.calls);
    const { osteopath, document } = await createDocumentFixture();

    await openMedicalDocument(osteopath, document);

    await expect.poll(readLog).toContain(`/medical/${document.id}/content`);
    expect(readLog()).not.toMatch(/asthme|certificate|signature/);
  });
});

describe('the openings', () => {
  it('list each download, newest first', async () => {
    const fixture = await createDocumentFixture();

    for (const reader of [fixture.osteopath, fixture.osteopath, fixture.otherGuardian]) {
      await openMedicalDocument(reader, fixture.document);
    }

    expect(await listOpenerNames(fixture)).toEqual(['Thomas Martin', 'Vincent Aubert', 'Vincent Aubert']);
  });

  it('count the Range requests of one URL once', async () => {
    const fixture = await createDocumentFixture();
    const url = await getMedicalUrl(fixture.osteopath, fixture.document);

    const responses = await Promise.all(
      ['1-99', '100-199', '200-'].map((range) => downloadFile(url, { Range: `bytes=${range}` })),
    );

    expect(responses.map((response) => response.status)).toEqual([206, 206, 206]);
    expect(await listOpenerNames(fixture)).toEqual(['Vincent Aubert']);
  });

  it('ignore a URL that is never used', async () => {
    const fixture = await createDocumentFixture();

    await getMedicalUrl(fixture.osteopath, fixture.document);

    expect(await listOpenerNames(fixture)).toEqual([]);
  });

  it('keep the name of a guardian who is no longer named or linked', async () => {
    const fixture = await createDocumentFixture();
    await openMedicalDocument(fixture.otherGuardian, fixture.document);

    await getData(fixture.family.client.patch(`/medical/${fixture.document.id}`, { reader_ids: [] }));
    await unlinkGuardian(fixture, fixture.otherGuardian);

    expect(await listOpenerNames(fixture)).toEqual(['Thomas Martin']);
  });

  it('keep the entry of an erased account, without its name', async () => {
    const fixture = await createDocumentFixture();
    await openMedicalDocument(fixture.osteopath, fixture.document);

    await queryAsOwner(server, 'DELETE FROM accounts WHERE id = $1', [fixture.osteopath.id]);

    expect(await listOpenerNames(fixture)).toEqual([null]);
  });
});

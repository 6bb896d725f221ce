import { downloadFile } from '@tamis/dev/testing/fileFixtures.js';
import { createPdfSample } from '@tamis/dev/testing/sampleFiles.js';
import dayjs from 'dayjs';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { signFile } from '../../repos/files.repo.js';
import { createRandomPdf } from '../support/chunks.js';
import { setUpFileServer, uploadAndDownload } from '../support/files.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpFileServer(
  setUpServer({ settings: { CORS_ORIGIN: 'http://localhost:8082', LOG_LEVEL: 'silent' } }),
);

async function downloadError(url, headers) {
  const response = await downloadFile(url, headers);
  expect(response.headers.get('Content-Type')).toBe('application/json; charset=utf-8');
  return { status: response.status, code: JSON.parse(response.content).code };
}

describe('a download', () => {
  it.each([
    ['bytes=100-199', 100, 200],
    ['bytes=900-', 900, 1000],
    ['bytes=-50', 950, 1000],
    ['bytes=990-5000', 990, 1000],
  ])('serves the range %s', async (range, start, end) => {
    const sample = createRandomPdf(1000);
    const { url } = await uploadAndDownload(server, sample);

    const { status, headers, content } = await downloadFile(url, { Range: range });

    expect(status).toBe(206);
    expect(headers.get('Content-Range')).toBe(`bytes ${start}-${end - 1}/1000`);
    expect(content).toEqual(sample.content.subarray(start, end));
  });

  it('answers 416 to a range after the end', async () => {
    const { url } = await uploadAndDownload(server, createRandomPdf(1000));

    expect(await downloadError(url, { Range: 'bytes=1000-' })).toEqual({
      status: 416,
      code: 'RANGE_NOT_SATISFIABLE',
    });
  });

  it('has the headers of a private cross-origin resource', async () => {
    const { url } = await uploadAndDownload(server, await createPdfSample());

    const { headers } = await downloadFile(url);

    expect(Object.fromEntries(headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'access-control-allow-origin': 'http://localhost:8082',
      'cache-control': 'no-store',
      'content-type': 'application/pdf',
      'cross-origin-resource-policy': 'cross-origin',
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    ['Bilan 12.03', 'inline; filename="Bilan 12.03.pdf"'],
    ['page.html', 'inline; filename=page.html.pdf'],
    ['../../plan.PDF', 'inline; filename=.._.._plan.pdf'],
    ['a"; filename="b.exe', 'inline; filename="a\\"; filename=\\"b.exe.pdf"'],
    ['plan\u202Eexe.pdf', 'inline; filename=plan_exe.pdf'],
    ['Świątek.pdf', `inline; filename="?wi?tek.pdf"; filename*=UTF-8''%C5%9Awi%C4%85tek.pdf`],
  ])('keeps the name %s as text', async (file_name, expectedHeader) => {
    const { url } = await uploadAndDownload(server, { ...createRandomPdf(100), file_name });

    const { headers } = await downloadFile(url);

    expect(headers.get('Content-Disposition')).toBe(expectedHeader);
  });

  it('answers 404 for a thumbnail that the file does not have', async () => {
    const { url } = await uploadAndDownload(server, createRandomPdf(100));

    expect(await downloadError(`${url}&variant=thumbnail`)).toEqual({ status: 404, code: 'NOT_FOUND' });
  });

  it('answers 404 as soon as the record is deleted', async () => {
    const { key, url } = await uploadAndDownload(server, createRandomPdf(100));

    await queryAsOwner(server, 'DELETE FROM test_records WHERE file_key = $1', [key]);

    expect(await downloadError(url)).toEqual({ status: 404, code: 'NOT_FOUND' });
  });

  it('reports missing bytes as a server fault', async () => {
    const { key, url } = await uploadAndDownload(server, createRandomPdf(100));

    await server.fileStorage.deleteFile(key);

    expect(await downloadError(url)).toEqual({ status: 500, code: 'INTERNAL_ERROR' });
  });

  it('is logged without its signature', async () => {
    const logSpy = vi.spyOn(server.logger, 'info');
    onTestFinished(() => logSpy.mockRestore());
    const readLog = () => JSON.stringify(logSpy.mock.calls);

    const { key, url } = await uploadAndDownload(server, createRandomPdf(100));

    await expect.poll(readLog).toContain(`/files/${key}/content`);
    expect(readLog()).not.toContain(new URL(url).searchParams.get('signature'));
  });
});

describe('a signed URL', () => {
  const INVALID = { status: 403, code: 'FILE_URL_INVALID' };

  function signAt(time, key) {
    return signFile({ config: server.config, baseUrl: server.url, now: dayjs(time).toDate() }, { key });
  }

  it.each([
    ['no signature', (url) => url.replace(/&signature=.*/, '')],
    ['a shorter signature', (url) => url.slice(0, -1)],
    ['two signatures', (url) => `${url}&signature=a`],
    ['a later expiry', (url) => url.replace('expires=', 'expires=9')],
  ])('is refused with %s', async (_name, alterUrl) => {
    const { url } = await uploadAndDownload(server, createRandomPdf(100));

    expect(await downloadError(alterUrl(url))).toEqual(INVALID);
  });

  it('does not open another file', async () => {
    const file = await uploadAndDownload(server, createRandomPdf(100));
    const otherFile = await uploadAndDownload(server, createRandomPdf(100));

    expect(await downloadError(file.url.replace(file.key, otherFile.key))).toEqual(INVALID);
  });

  it.each([
    [49, 200],
    [60, 403],
  ])('that is %i minutes old answers %i', async (ageMinutes, status) => {
    const { key } = await uploadAndDownload(server, createRandomPdf(100));

    const { url } = signAt(dayjs().subtract(ageMinutes, 'minute'), key);

    expect(await downloadFile(url)).toMatchObject({ status });
  });

  it('stays the same for 10 minutes', () => {
    expect(signAt('2026-03-04T10:09:59Z', 'key').url).toBe(signAt('2026-03-04T10:00:00Z', 'key').url);
  });

  it('starts with PUBLIC_URL unless the entry point says otherwise', () => {
    const config = { ...server.config, PUBLIC_URL: 'https://example.org/tamis' };

    const { url } = signFile({ config, now: new Date() }, { key: 'key' });

    expect(url.split('?')[0]).toBe('https://example.org/tamis/files/key/content');
  });
});

import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  downloadFile,
  postUpload,
  putChunk,
  uploadFile,
  uploadImage,
  uploadPdf,
} from '@tamis/dev/testing/fileFixtures.js';
import { readSample } from '@tamis/dev/testing/sampleFiles.js';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { getFrameTimes } from '../../repos/files.repo.js';
import {
  attachAndDownload,
  attachFile,
  createUploader,
  listStoredEntries,
  setUpFileServer,
  uploadAndDownload,
} from '../support/files.js';

const server = setUpFileServer();

function parseRecording(content) {
  return new Input({ source: new BufferSource(content), formats: ALL_FORMATS });
}

async function uploadAndGetFrameTimes(sample) {
  const key = await uploadFile(await createUploader(server), sample);
  return getFrameTimes(createOwnerContext(server), key);
}

/** Hides the end of a clip as an editor that does not re-encode does. Its movie timescale is 1,000. */
function setEditDurations({ content }, durationMs) {
  for (const { index } of content.toString('latin1').matchAll(/elst/g)) {
    content.writeUInt32BE(durationMs, index + 12);
  }
}

describe('a video', () => {
  it('is described by its upright size and its duration', async () => {
    expect(await uploadAndDownload(server, readSample('portrait-gps.mov'))).toMatchObject({
      kind: 'video',
      mime: 'video/mp4',
      file_name: 'portrait-gps.mp4',
      width: 90,
      height: 160,
      duration_ms: 133,
      thumbnail_url: null,
    });
  });

  it('has its index before its media', async () => {
    const sample = readSample('landscape.mp4');
    const listBoxTypes = (content) => content.toString('latin1').match(/moov|mdat/g);

    const file = await uploadAndDownload(server, sample);

    expect(listBoxTypes(sample.content)).toEqual(['mdat', 'moov']);
    expect(listBoxTypes(file.content)).toEqual(['moov', 'mdat']);
  });

  it('keeps its rotation', async () => {
    const file = await uploadAndDownload(server, readSample('portrait-gps.mov'));

    const track = await parseRecording(file.content).getPrimaryVideoTrack();

    expect(await track.getRotation()).toBe(90);
  });

  it('keeps its sound', async () => {
    const file = await uploadAndDownload(server, readSample('landscape.mp4'));

    const track = await parseRecording(file.content).getPrimaryAudioTrack();

    expect(await track.computeDuration()).toBeCloseTo(2);
  });
});

describe('a voice note', () => {
  it.each([
    ['voice-gps.m4a', 1000],
    ['voice.webm', 1014],
  ])('%s is audio, whatever its container says', async (fileName, duration_ms) => {
    const file = await uploadAndDownload(server, readSample(fileName));

    expect(file).toMatchObject({ kind: 'audio', mime: 'audio/mp4', duration_ms, width: null });
  });
});

describe('the location', () => {
  it("is removed from an MP4 file with QuickTime's location box, as Android writes it", async () => {
    const sample = readSample('portrait-gps.mov');
    sample.content.write('ftypisom', sample.content.indexOf('ftypqt  '));

    const file = await uploadAndDownload(server, sample);

    expect(file.content.includes('+48.8471')).toBe(false);
  });

  it.each([
    ['portrait-gps.mov', '+48.8471+002.2492'],
    ['voice-gps.m4a', 'loci'],
  ])('is removed from %s', async (fileName, locationText) => {
    const sample = readSample(fileName);

    const file = await uploadAndDownload(server, sample);

    expect(sample.content.includes(locationText)).toBe(true);
    expect(file.content.includes(locationText)).toBe(false);
  });
});

describe('frame times', () => {
  it('are in presentation order despite B-frames', async () => {
    const frameTimes = await uploadAndGetFrameTimes(readSample('landscape.mp4'));

    expect(frameTimes).toHaveLength(60);
    expect(frameTimes.slice(33, 39)).toEqual([1100, 1133, 1167, 1200, 1233, 1267]);
  });

  it('follow a variable frame rate', async () => {
    expect(await uploadAndGetFrameTimes(readSample('portrait-gps.mov'))).toEqual([0, 17, 33, 50, 83, 117]);
  });

  it('cover a clip whose frame rate rises sharply', async () => {
    expect(await uploadAndGetFrameTimes(readSample('accelerating.mp4'))).toHaveLength(1200);
  });

  it('start at the first frame that the edit list shows', async () => {
    expect(await uploadAndGetFrameTimes(readSample('trimmed.mp4'))).toEqual([0, 33, 67, 100, 133]);
  });

  it('end at the last frame that the edit list shows', async () => {
    const sample = readSample('accelerating.mp4');
    setEditDurations(sample, 3000);

    expect(await uploadAndGetFrameTimes(sample)).toEqual([0, 1000, 2000]);
  });
});

describe('a poster', () => {
  const video = readSample('landscape.mp4');

  it("becomes the video's thumbnail", async () => {
    const account = await createUploader(server);
    const poster_key = await uploadImage(account, { width: 1600, height: 900 });
    const file = await attachAndDownload(
      server,
      account,
      await uploadFile(account, { ...video, poster_key }),
    );

    const { headers, content } = await downloadFile(file.thumbnail_url);

    expect(headers.get('Content-Type')).toBe('image/jpeg');
    expect(await sharp(content).metadata()).toMatchObject({ width: 800, height: 450 });
  });

  it('is deleted once the video has it', async () => {
    const account = await createUploader(server);
    const poster_key = await uploadImage(account);

    await uploadFile(account, { ...video, poster_key });

    expect(await listStoredEntries(server, poster_key)).toEqual([]);
  });

  it("cannot be another account's image", async () => {
    const poster_key = await uploadImage(await createUploader(server));

    expect(await postUpload(await createUploader(server), { ...video, poster_key })).toMatchObject({
      status: 404,
    });
  });

  it('must be an image', async () => {
    const account = await createUploader(server);

    const response = await postUpload(account, { ...video, poster_key: await uploadPdf(account) });

    expect(response).toMatchObject({ status: 422, body: { code: 'FILE_KIND_NOT_ALLOWED' } });
  });

  it('is left out if a record took it during the upload', async () => {
    const account = await createUploader(server);
    const poster_key = await uploadImage(account);
    const { id } = await getData(postUpload(account, { ...video, poster_key }));
    await attachFile(server, account, poster_key, { tableName: 'restricted_records' });

    const { file_key } = await getData(putChunk(account, id, video.content));

    expect(await attachAndDownload(server, account, file_key)).toMatchObject({ thumbnail_url: null });
  });
});

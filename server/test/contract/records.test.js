import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  downloadFile,
  postUpload,
  putChunk,
  uploadFile,
  uploadPdf,
} from '@tamis/dev/testing/fileFixtures.js';
import { readSample } from '@tamis/dev/testing/sampleFiles.js';
import { createCallUp, createTournament } from '@tamis/dev/testing/tournamentFixtures.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { createRandomPdf } from '../support/chunks.js';
import { createContractFixture, expectFields, fetchData, postData } from '../support/contract.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();
let admin, coach, family, player;

beforeEach(async () => {
  ({ admin, coach, family, player } = await createContractFixture(server));
});

describe('files', () => {
  it('uploads in chunks', async () => {
    const pdf = createRandomPdf(100);
    const { id } = await getData(postUpload(coach, pdf));
    const completeUpload = { received_bytes: 100, file_key: expect.any(String) };

    expect(await getData(putChunk(coach, id, pdf.content, 0, 60))).toMatchObject({ received_bytes: 60 });
    expect(await getData(putChunk(coach, id, pdf.content, 60))).toMatchObject(completeUpload);
    expect(await fetchData(coach, `/media/uploads/${id}`)).toMatchObject(completeUpload);
  });

  it('posts a video and lists its frame times', async () => {
    const file_key = await uploadFile(coach, readSample('landscape.mp4'));

    const post = await postData(coach, '/media/posts', { player_id: player.id, kind: 'video', file_key });
    const [listedPost] = await fetchData(family, '/media/posts', { player_id: player.id });
    const frameTimes = await fetchData(family, `/media/posts/${post.id}/frames`);

    expectFields('post', [post, listedPost]);
    expect(await downloadFile(listedPost.url)).toMatchObject({ status: 200 });
    expect([frameTimes[0], frameTimes[3], frameTimes[36]]).toEqual([0, 100, 1200]);
  });

  it('stores a medical document for its readers', async () => {
    const body = {
      player_id: player.id,
      kind: 'certificate',
      file_key: await uploadPdf(family),
      reader_ids: [coach.id],
    };

    const document = await postData(family, '/medical', body);
    const [listedDocument] = await fetchData(coach, '/medical', { player_id: player.id });
    const { url } = await fetchData(coach, `/medical/${document.id}/url`);

    expectFields('medicalDocument', [document, listedDocument]);
    expect(await downloadFile(url)).toMatchObject({ status: 200 });
  });
});

describe('results', () => {
  function recordResult(fields) {
    return postData(coach, '/results', {
      player_id: player.id,
      date: '2025-10-12',
      score: '6/4 6/3',
      won: true,
      ...fields,
    });
  }

  it('has a null win_rate before the first result', async () => {
    expect(await fetchData(family, '/results/statistics', { player_id: player.id })).toMatchObject({
      wins: 0,
      losses: 0,
      win_rate: null,
    });
  });

  it('counts the results of every season', async () => {
    expectFields('result', [await recordResult()]);
    await recordResult({ date: '2022-05-01', round: 'final', opponent_ranking: '30/1' });
    await recordResult({ won: false, tournament_id: (await createTournament(admin)).id });

    expect(await fetchData(family, '/results/statistics', { player_id: player.id })).toMatchObject({
      wins: 2,
      losses: 1,
      win_rate: 67,
    });
  });

  it('reads a round whatever its case and separator', async () => {
    expect(await recordResult({ round: 'Quarter-final' })).toMatchObject({ round: 'quarter_final' });
  });
});

it('opens a thread and sends a message', async () => {
  const thread = await postData(family, '/threads', { player_id: player.id, participant_ids: [coach.id] });

  const message = await postData(family, `/threads/${thread.id}/messages`, {
    id: randomUUID(),
    body: 'Hello',
  });
  const [listedMessage] = await fetchData(coach, `/threads/${thread.id}/messages`);

  expectFields('thread', [thread]);
  expectFields('message', [message, listedMessage]);
});

it('calls a player up for a tournament', async () => {
  const tournament = await createTournament(admin);

  const callUp = await createCallUp(admin, { player, tournament });
  const [listedCallUp] = await fetchData(family, '/callups', { player_id: player.id });

  expectFields('tournament', [tournament]);
  expectFields('callUp', [callUp, listedCallUp]);
});

it('answers a call-up', async () => {
  const tournament = await createTournament(admin, { name: 'Open de Quimper' });
  const callUp = await createCallUp(admin, { player, tournament });

  const answeredCallUp = await postData(family, `/callups/${callUp.id}/answer`, { status: 'accepted' });

  expectFields('callUp', [answeredCallUp]);
});

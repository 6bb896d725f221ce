import { getData } from '@tamis/dev/testing/apiClient.js';
import { createCoachedClub, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { downloadFile, uploadImage, uploadPdf } from '@tamis/dev/testing/fileFixtures.js';
import { postAssessment, postPublication, postReview } from '@tamis/dev/testing/reviewFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { listPages } from '../support/records.js';
import { backdateNotification, listNotificationsOfType, listPlayerRecords } from '../support/reviews.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('an uploaded review', () => {
  async function createReviewFixture() {
    const club = await createCoachedClub(server);
    return { ...club, review: await getData(postReview(club.coach, club.player)) };
  }

  async function replacePdf(account, review) {
    return getData(account.client.patch(`/reviews/${review.id}`, { pdf_key: await uploadPdf(account) }));
  }

  it('notifies the family', async () => {
    const { family, review } = await createReviewFixture();

    expect(await listNotificationsOfType(family, 'review')).toMatchObject([
      { type: 'review_published', subject_id: review.id },
    ]);
  });

  it('must be a PDF', async () => {
    const { coach, player } = await createCoachedClub(server);

    const response = await postReview(coach, player, { pdf_key: await uploadImage(coach) });

    expect(response.body.code).toBe('FILE_KIND_NOT_ALLOWED');
  });

  it('does not overwrite another review of the quarter', async () => {
    const { admin, player } = await createReviewFixture();

    expect((await postReview(admin, player)).body.code).toBe('REVIEW_EXISTS');
  });

  it('tells a retry that its file is attached', async () => {
    const { coach, player, review } = await createReviewFixture();

    const response = await postReview(coach, player, { pdf_key: review.pdf_key });

    expect(response.body.code).toBe('FILE_ALREADY_ATTACHED');
  });

  it('stops serving a replaced PDF', async () => {
    const { coach, review } = await createReviewFixture();

    await replacePdf(coach, review);

    expect((await downloadFile(review.file.url)).status).toBe(404);
  });

  it('notifies once of two corrections on a later day', async () => {
    const { coach, family, review } = await createReviewFixture();
    await backdateNotification(server, 'reviews', review);

    await replacePdf(coach, review);
    await replacePdf(coach, review);

    expect(await listNotificationsOfType(family, 'review_corrected')).toHaveLength(1);
  });

  it('is deleted with its notification', async () => {
    const { coach, family, review } = await createReviewFixture();

    await getData(coach.client.delete(`/reviews/${review.id}`));

    expect(await listNotificationsOfType(family, 'review')).toEqual([]);
  });
});

describe('an assessment', () => {
  async function createDraftFixture(fields) {
    const club = await createCoachedClub(server);
    return { ...club, assessment: await getData(postAssessment(club.coach, club.player, fields)) };
  }

  it('keeps trailing spaces', async () => {
    const { assessment } = await createDraftFixture({ content: { summary: 'Good serve,\n\nand ' } });

    expect(assessment.content.summary).toBe('Good serve,\n\nand ');
  });

  it('replaces control characters', async () => {
    const { assessment } = await createDraftFixture({ content: { summary: 'Pasted\u0000text' } });

    expect(assessment.content.summary).toBe('Pasted text');
  });

  it('keeps the texts of two coaches who save the same section at once', async () => {
    const { admin, coach, player } = await createCoachedClub(server);

    await Promise.all([
      postAssessment(coach, player, { content: { summary: 'First' } }),
      postAssessment(admin, player, { content: { summary: 'Second' } }),
    ]);

    const [{ content }] = await listPlayerRecords(coach, 'assessments', player);
    expect(content.summary.split('\n\n').sort()).toEqual(['First', 'Second']);
  });

  it('keeps its version when a save is replayed', async () => {
    const { coach, player } = await createDraftFixture();

    expect(await getData(postAssessment(coach, player))).toMatchObject({ version: 1 });
  });

  it('refuses a merge that exceeds the section limit', async () => {
    const { admin, player } = await createDraftFixture({ content: { summary: 'a'.repeat(20_000) } });

    expect((await postAssessment(admin, player)).body.code).toBe('EDIT_CONFLICT');
  });

  it('is not published with a blank summary', async () => {
    const { coach, assessment } = await createDraftFixture({ content: { summary: ' ', tactics_level: 2 } });

    expect((await postPublication(coach, assessment)).body.code).toBe('SUMMARY_REQUIRED');
  });

  it('is not published if it changed after the preview', async () => {
    const { admin, coach, player, assessment } = await createDraftFixture();
    await getData(postAssessment(admin, player, { content: { tactics: 'Unfinished sent' } }));

    expect((await postPublication(coach, assessment)).body.code).toBe('EDIT_CONFLICT');
  });

  it('can be deleted', async () => {
    const { coach, player, assessment } = await createDraftFixture();

    await getData(coach.client.delete(`/assessments/${assessment.id}?version=1`));

    expect(await listPlayerRecords(coach, 'assessments', player)).toEqual([]);
  });

  describe('that is corrected after publication', () => {
    async function createCorrectionFixture() {
      const club = await createDraftFixture();
      const review = await getData(postPublication(club.coach, club.assessment));
      const assessment = await getData(
        postAssessment(club.coach, club.player, { content: { tactics: 'Bolder.' } }),
      );
      return { ...club, review, assessment };
    }

    it('leaves the family the published PDF', async () => {
      const { family, player, review } = await createCorrectionFixture();

      expect(await listPlayerRecords(family, 'reviews', player)).toMatchObject([{ pdf_key: review.pdf_key }]);
    });

    it('updates the same review when published again', async () => {
      const { coach, review, assessment } = await createCorrectionFixture();

      expect(await getData(postPublication(coach, assessment))).toMatchObject({
        id: review.id,
        published_at: review.published_at,
        assessment_version: 2,
      });
    });

    it('is published again by its author only', async () => {
      const { admin, assessment } = await createCorrectionFixture();

      expect((await postPublication(admin, assessment)).status).toBe(403);
    });

    it('keeps its text when the review is deleted', async () => {
      const { coach, player, review } = await createCorrectionFixture();

      await getData(coach.client.delete(`/reviews/${review.id}`));

      expect(await listPlayerRecords(coach, 'assessments', player)).toMatchObject([
        { content: { tactics: 'Bolder.' } },
      ]);
    });
  });
});

describe('the worklist', () => {
  let club;

  beforeAll(async () => {
    club = await createCoachedClub(server);
    const { admin, coach, player } = club;
    const adam = await createPlayer(admin, { first_name: 'Adam', club_coach_id: coach.id });
    const zoe = await createPlayer(admin, { first_name: 'Zoé', club_coach_id: coach.id });
    await createPlayer(admin, { first_name: 'Noé' });
    await getData(postAssessment(coach, adam));
    await getData(postAssessment(coach, zoe, { quarter: '2025-Q3' }));
    await getData(postPublication(coach, await getData(postAssessment(coach, player))));
    await getData(postAssessment(coach, player, { content: { tactics: 'Bolder.' } }));
  });

  function fetchWorklist(caller, filters, suffix = '') {
    return getData(club[caller].client.get(`/reviews/worklist${suffix}`, { quarter: '2025-Q4', ...filters }));
  }

  it('gives the status of each of a coach’s players, page by page', async () => {
    const pages = await listPages(club.coach, '/reviews/worklist', { quarter: '2025-Q4', limit: 2 });

    expect(pages.flat()).toMatchObject([
      { first_name: 'Adam', status: 'draft', has_unpublished_changes: false },
      { first_name: 'Léa', status: 'published', has_unpublished_changes: true },
      { first_name: 'Zoé', status: 'to_write', has_unpublished_changes: false },
    ]);
  });

  it.each([
    [{}, ['Adam', 'Léa', 'Noé', 'Zoé']],
    [{ status: 'to_write' }, ['Noé', 'Zoé']],
    [{ search: 'zoe' }, ['Zoé']],
    [{ is_assigned: true }, []],
  ])('filters a manager’s players by %j', async (filters, expectedNames) => {
    const players = await fetchWorklist('admin', filters);

    expect(players.map((player) => player.first_name)).toEqual(expectedNames);
  });

  it('counts the players by status', async () => {
    expect(await fetchWorklist('admin', {}, '/counts')).toEqual({
      total: 4,
      to_write: 2,
      draft: 1,
      published: 1,
    });
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockList } from '../../../test/apiMock';
import { setAppState, setOnline } from '../../../test/device';
import { typeAndBlur, typeText } from '../../../test/fields';
import { pressButton, pressLabel, pressText } from '../../../test/press';
import { buildFile } from '../../../test/records';
import { navigateTo, restartApp } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';
import {
  ASSESSMENT_PARAMS,
  buildAssessment,
  buildReview,
  FAMILY,
  LEA,
  mockAssessmentRoutes,
  renderAssessmentEditor,
  renderReviewRoute,
  SUMMARY_LABEL,
} from '../../../test/reviews';
import { mockUploadRoutes } from '../../../test/uploadMock';

describe('the assessment editor', () => {
  it('saves after a pause in typing', async () => {
    const { server } = await renderAssessmentEditor();

    fireEvent.changeText(screen.getByLabelText(SUMMARY_LABEL), 'Good quarter');
    jest.advanceTimersByTime(1000);

    await screen.findByText('Draft saved, hidden from the family');
    expect(server.assessment.content.summary).toBe('Good quarter');
  });

  it('saves only the changed field when it is closed', async () => {
    await renderAssessmentEditor(buildAssessment({ content: { summary: 'Good' } }));
    await pressLabel('Solid, Tactics');

    await pressLabel('Back');

    expect((await waitForBody('POST /assessments')).content).toEqual({ tactics_level: 3 });
  });

  it('keeps text that was typed offline across a restart', async () => {
    const { adapters } = await renderAssessmentEditor();
    setOnline(false);
    await typeText(SUMMARY_LABEL, 'Typed on court');
    setAppState('background');
    await screen.findByText('Saved on your phone');

    await restartApp(adapters);
    navigateTo('Assessment', ASSESSMENT_PARAMS);

    expect(await screen.findByDisplayValue('Typed on court')).toBeVisible();
  });

  it('merges the edits queued after the first', async () => {
    await renderAssessmentEditor();
    setOnline(false);
    for (const text of ['A', 'AB', 'ABC', 'ABCD']) {
      await typeAndBlur(SUMMARY_LABEL, text);
      await screen.findByText('Saved on your phone');
    }

    setOnline(true);

    await screen.findByText('Draft saved, hidden from the family');
    expect(listRequests('POST /assessments').map(({ body }) => body)).toMatchObject([
      { base_content: { summary: '' }, content: { summary: 'A' } },
      { base_content: { summary: 'A' }, content: { summary: 'ABCD' } },
    ]);
  });

  it('shows both versions of a section that a colleague also edited', async () => {
    const { server } = await renderAssessmentEditor();
    server.assessment = buildAssessment({ content: { summary: 'Theirs' } });

    await typeAndBlur(SUMMARY_LABEL, 'Mine');

    await screen.findByText(/Both versions were kept/);
    await waitFor(() => expect(screen.getByLabelText(SUMMARY_LABEL).props.value).toBe('Theirs\n\nMine'));
  });

  it('saves on Retry after the phone’s storage failed', async () => {
    await renderAssessmentEditor();
    const setItem = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockRejectedValue(new Error('Disk full'));
    await typeAndBlur(SUMMARY_LABEL, 'Good quarter');
    await screen.findByText('Retry').finally(() => AsyncStorage.setItem.mockImplementation(setItem));

    await pressText('Retry');

    expect((await waitForBody('POST /assessments')).content).toEqual({ summary: 'Good quarter' });
  });

  it('asks for the overall assessment before a preview', async () => {
    await renderAssessmentEditor();

    await pressText('Preview PDF');

    expect(await screen.findByText('Write the overall assessment first.')).toBeVisible();
  });

  it('does not open for a review that a colleague published', async () => {
    mockList('GET /reviews', [buildReview({ author_id: 'another-coach' })]);

    await renderReviewRoute('Assessment', ASSESSMENT_PARAMS);

    expect(await screen.findByText('Already published')).toBeVisible();
  });
});

describe('the preview', () => {
  const assessment = buildAssessment({ content: { summary: 'Good' } });
  const previewRoute = `POST /assessments/${assessment.id}/preview`;
  const publishRoute = `POST /assessments/${assessment.id}/publish`;

  beforeEach(() => {
    mockData(previewRoute, { file: buildFile(), version: 1, locale: 'fr', family_locales: ['en', 'fr'] });
  });

  it('publishes the version and the language that it shows', async () => {
    mockData(publishRoute, buildReview());
    await renderAssessmentEditor(assessment);
    await pressText('Preview PDF');

    await pressText('Publish review');

    expect(await waitForBody(publishRoute)).toEqual({ version: 1, locale: 'fr' });
  });

  it('is rendered again in the other language of a bilingual family', async () => {
    await renderAssessmentEditor(assessment);
    await pressText('Preview PDF');

    await pressText('In English');

    await waitFor(() => expect(listRequests(previewRoute).at(-1).body).toEqual({ locale: 'en' }));
  });

  it('appears once the connection is back', async () => {
    await renderAssessmentEditor(assessment);
    setOnline(false);
    await typeText(SUMMARY_LABEL, 'Very good');
    await pressText('Preview PDF');
    await screen.findByText(/Your text is saved/);

    setOnline(true);

    expect(await screen.findByTestId('pdf-view')).toBeVisible();
  });
});

describe('published reviews', () => {
  const review = buildReview();

  beforeEach(() => mockData(`GET /reviews/${review.id}`, review));

  async function uploadPdf() {
    mockUploadRoutes();
    const adapters = await renderReviewRoute('Progress', { segment: 'reviews' });
    adapters.filePicker.selectFiles({ kind: 'pdf', file_name: 'review.pdf' });
    await pressText('Upload review');
    await pressButton(/October – December 2026/);
    await pressText('Choose a PDF');
    await screen.findByText('review.pdf');
    await pressText('Publish review');
  }

  it('opens for the family without actions', async () => {
    mockList('GET /reviews', [review]);
    await renderReviewRoute('Progress', { segment: 'reviews' }, { account: FAMILY });

    await pressText('Read review');

    await screen.findByTestId('pdf-view');
    expect(screen.queryByLabelText('Review actions')).toBeNull();
  });

  it('publishes an uploaded PDF', async () => {
    mockData('POST /reviews', review);

    await uploadPdf();

    expect(await waitForBody('POST /reviews')).toEqual({
      player_id: LEA.id,
      quarter: '2026-Q4',
      pdf_key: 'key:review.pdf',
    });
  });

  it('replaces the PDF of the quarter’s review', async () => {
    mockList('GET /reviews', [review]);
    mockData(`PATCH /reviews/${review.id}`, review);

    await uploadPdf();

    expect(await waitForBody(`PATCH /reviews/${review.id}`)).toEqual({ pdf_key: 'key:review.pdf' });
  });

  it('reminds the coach of a correction that is not published', async () => {
    const assessment = buildAssessment({ version: 2 });
    mockAssessmentRoutes(assessment);
    mockList('GET /reviews', [buildReview({ assessment_id: assessment.id, assessment_version: 1 })]);

    await renderReviewRoute('Progress', { segment: 'reviews' });

    expect(await screen.findByText('Changes to publish')).toBeVisible();
  });

  it('deletes a review', async () => {
    mockData(`DELETE /reviews/${review.id}`);
    await renderReviewRoute('Review', { reviewId: review.id });

    await pressLabel('Review actions');
    await pressText('Delete review');

    await screen.findByText('Review deleted');
    expect(listRequests(`DELETE /reviews/${review.id}`)).toHaveLength(1);
  });
});

describe('the worklist', () => {
  it('filters the quarter that has just ended by status', async () => {
    mockList('GET /reviews/worklist', []);
    await renderReviewRoute('ReviewWorklist');

    await pressText('Drafts (0)');

    await waitFor(() =>
      expect(listRequests('GET /reviews/worklist').at(-1).params).toMatchObject({
        quarter: '2026-Q4',
        status: 'draft',
      }),
    );
  });

  it('shows a draft that was started offline', async () => {
    mockList('GET /reviews/worklist', [{ ...LEA, status: 'to_write' }]);
    await renderReviewRoute('ReviewWorklist');
    await screen.findByText('Léa Martin');
    setOnline(false);
    await pressText('Léa Martin');

    await typeText(SUMMARY_LABEL, 'Typed on court');
    await pressLabel('Back');

    expect(await screen.findByText('Draft')).toBeVisible();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount, buildNotification, buildPlayer, buildSession } from '../../../test/records';
import { waitForBody } from '../../../test/requests';
import {
  buildObjective,
  buildRemark,
  COACH,
  COMMITTEE_FIELDS,
  FAMILY,
  LEA,
  renderReviewRoute,
} from '../../../test/reviews';

describe('remarks', () => {
  function renderTimeline(remarks, options) {
    mockList('GET /remarks', remarks);
    return renderReviewRoute('Progress', { segment: 'remarks' }, options);
  }

  function renderRoster(coach_id) {
    const players = [LEA, buildPlayer({ first_name: 'Adam', status: 'absent' })];
    const session = buildSession({ coach_id, players });
    mockData(`GET /sessions/${session.id}`, session);
    return renderReviewRoute('Roster', { sessionId: session.id });
  }

  it('shows a remark whose author was erased', async () => {
    await renderTimeline([buildRemark({ author_id: null, author_name: null })], { account: FAMILY });

    expect(await screen.findByText('Former coach')).toBeVisible();
  });

  it('sends the same text and batch_id again after a failure', async () => {
    mockError('POST /remarks', 503, 'SERVICE_UNAVAILABLE');
    await renderReviewRoute('Player');
    await pressLabel('Add remark');
    await typeText('Remark', 'Good serve.');
    await pressText('Send remark');
    const body = await waitForBody('POST /remarks');
    await waitFor(() => expect(screen.getByLabelText('Send remark')).not.toBeBusy());
    mockData('POST /remarks', []);

    await pressText('Send remark');

    await screen.findByText('Remark sent');
    expect(listRequests('POST /remarks')[1].body).toEqual({
      body: 'Good serve.',
      player_ids: [LEA.id],
      batch_id: expect.stringMatching(body.batch_id),
    });
  });

  it('leaves absent players out of a remark from the roster', async () => {
    mockData('POST /remarks', []);
    await renderRoster(COACH.id);

    await pressText('Add remark');
    await typeText('Remark', 'Good session.');
    await pressText('Send remark');

    expect((await waitForBody('POST /remarks')).player_ids).toEqual([LEA.id]);
  });

  it('offers a substitute no remark on the roster', async () => {
    await renderRoster('another-coach');

    await screen.findByText('Léa Martin');

    expect(screen.queryByText('Add remark')).toBeNull();
  });

  it('corrects a remark for all of its players', async () => {
    const remark = buildRemark({ batch_size: 4 });
    mockData(`PATCH /remarks/${remark.id}`, remark);
    await renderTimeline([remark]);
    await pressLabel(/Actions for the remark/);
    await pressText('Edit remark');

    await pressText('All 4 players');
    await typeText('Remark', 'Corrected.');
    await pressText('Save');

    expect(await waitForBody(`PATCH /remarks/${remark.id}`)).toEqual({
      body: 'Corrected.',
      include_batch: true,
    });
  });

  it('removes a deleted remark from the timeline', async () => {
    const remark = buildRemark();
    mockData(`DELETE /remarks/${remark.id}`);
    await renderTimeline([remark]);
    await pressLabel(/Actions for the remark/);
    mockList('GET /remarks', []);

    await pressText('Delete remark');

    expect(await screen.findByText('No remarks yet')).toBeVisible();
  });
});

describe('objectives', () => {
  const objective = buildObjective();
  const achievementRoute = `POST /objectives/${objective.id}/achievement`;
  const pastObjective = buildObjective({ quarter: '2026-Q2', achieved_items: ['Serve'] });

  function renderObjectives(objectives, options) {
    mockList('GET /objectives', objectives);
    return renderReviewRoute('Progress', { segment: 'objectives' }, options);
  }

  async function renderForm(objectives) {
    mockList('GET /objectives', objectives);
    await renderReviewRoute('EditObjectives', { quarter: '2027-Q1' });
    await screen.findByLabelText('Objective 1');
  }

  function mockConcurrentSave(changes) {
    mockList('GET /objectives', [{ ...objective, ...changes, version: 2 }]);
    mockRoute('POST /objectives').reply(({ data }) =>
      JSON.parse(data).version === 2 ? [200, { data: objective }] : [409, { code: 'EDIT_CONFLICT' }],
    );
  }

  function listFormTexts() {
    return screen.getAllByLabelText(/^Objective \d/).map((input) => input.props.value);
  }

  it('labels the club’s list, then the committee’s', async () => {
    await renderObjectives([buildObjective(COMMITTEE_FIELDS), objective], { account: FAMILY });

    const labels = await screen.findAllByText(/Comité|Tilleuls/);

    expect(labels.map((label) => label.props.children)).toEqual(['TC des Tilleuls', 'Comité du Rhône']);
  });

  it('shows a specialist objectives, but no remarks or reviews', async () => {
    await renderObjectives([objective], {
      account: buildAccount({ role: 'specialist' }),
      player: { ...LEA, relations: ['specialist'] },
    });

    await screen.findByLabelText('Not yet achieved: Serve');

    expect(screen.queryByText(/^(Remarks|Reviews)$/)).toBeNull();
  });

  it('shows an achievement before the server answers', async () => {
    mockRoute(achievementRoute).reply(() => new Promise(() => {}));
    await renderObjectives([objective]);

    await pressText('Volley');

    expect(await screen.findByText('1 of 2 achieved')).toBeVisible();
    expect(await waitForBody(achievementRoute)).toEqual({ item: 'Volley', is_achieved: true });
  });

  it('undoes an achievement that the server refuses', async () => {
    mockError(achievementRoute, 409, 'EDIT_CONFLICT');
    await renderObjectives([objective]);

    await pressText('Volley');

    await screen.findByText(/Someone else has just changed this/);
    expect(await screen.findByText('0 of 2 achieved')).toBeVisible();
  });

  it('carries unfinished objectives over to the current quarter', async () => {
    mockData('POST /objectives', objective);
    await renderObjectives([pastObjective]);

    await pressText('Carry over 1 objective');
    await pressText('Save');

    expect(await waitForBody('POST /objectives')).toMatchObject({
      quarter: '2027-Q1',
      items: ['Volley'],
    });
  });

  it('adds an offered unfinished objective after the typed ones', async () => {
    await renderForm([pastObjective]);
    await typeText('Objective 1', 'Lob');

    await pressLabel('Carry over: Volley');

    await waitFor(() => expect(listFormTexts()).toEqual(['Lob', 'Volley']));
  });

  it('asks for at least one objective', async () => {
    await renderForm([]);

    await pressText('Save');

    expect(await screen.findByText('Write at least one objective.')).toBeVisible();
  });

  it('merges a colleague’s concurrent edit into the form', async () => {
    await renderForm([objective]);
    await typeText('Objective 1', 'Kick serve');
    mockConcurrentSave({ items: ['Serve', 'Volley', 'Lob'] });

    await pressText('Save');

    await screen.findByText(/Anne Perrin saved first/);
    expect(listFormTexts()).toEqual(['Kick serve', 'Volley', 'Lob']);
  });

  it('keeps a colleague’s concurrent achievement without asking', async () => {
    await renderForm([objective]);
    await typeText('Objective 1', 'Kick serve');
    mockConcurrentSave({ achieved_items: ['Serve'] });

    await pressText('Save');

    await waitFor(() => expect(listRequests('POST /objectives')).toHaveLength(2));
    expect(listRequests('POST /objectives')[1].body.achieved_items).toEqual(['Kick serve']);
  });
});

it.each([
  ['remark_added', /When a coach writes about Léa/],
  ['objectives_set', /What Léa is working towards/],
  ['review_published', /the coach’s review of Léa/],
])('opens the right child’s segment from %s', async (type, expectedText) => {
  const data = { player_name: 'Léa', author_name: 'Julien Roche' };
  mockList('GET /notifications', [buildNotification({ type, player_id: LEA.id, session_id: null, data })]);
  const account = buildAccount({ players: [buildPlayer({ first_name: 'Hugo' }), LEA] });
  await renderReviewRoute('Inbox', {}, { account });

  await pressText(/by Julien Roche/);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

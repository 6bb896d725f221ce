import { randomUUID } from 'node:crypto';
import { EMPTY_ASSESSMENT_CONTENT, mergeAssessmentContent } from '@tamis/domain';
import { screen } from '@testing-library/react-native';
import { isRouteMocked, mockData, mockList, mockRoute } from './apiMock';
import { setServerTime } from './clock';
import { buildAccount, buildFile, buildPlayer } from './records';
import { navigateTo, renderApp } from './renderApp';

export const LEA = buildPlayer();
export const COACH = buildAccount({ role: 'coach', display_name: 'Julien Roche' });
export const FAMILY = buildAccount({ players: [LEA] });
export const COMMITTEE_FIELDS = { org_id: randomUUID(), organisation_name: 'Comité du Rhône' };
export const ASSESSMENT_PARAMS = { playerId: LEA.id, quarter: '2026-Q4' };
export const SUMMARY_LABEL = 'Overall assessment';

function buildRecord(fields) {
  return {
    id: randomUUID(),
    player_id: LEA.id,
    org_id: COACH.org_id,
    organisation_name: 'TC des Tilleuls',
    ...fields,
  };
}

const AUTHOR_FIELDS = { author_id: COACH.id, author_name: COACH.display_name };

export function buildRemark(overrides) {
  return buildRecord({
    ...AUTHOR_FIELDS,
    body: 'Great footwork.',
    created_at: '2027-01-06T12:00:00.000Z',
    edited_at: null,
    batch_size: 1,
    ...overrides,
  });
}

export function buildObjective(overrides) {
  return buildRecord({
    quarter: '2027-Q1',
    items: ['Serve', 'Volley'],
    achieved_items: [],
    version: 1,
    editor_name: 'Anne Perrin',
    ...overrides,
  });
}

export function buildAssessment({ content, ...overrides } = {}) {
  return buildRecord({
    quarter: '2026-Q4',
    content: { ...EMPTY_ASSESSMENT_CONTENT, ...content },
    version: 1,
    ...overrides,
  });
}

export function buildReview(overrides) {
  return buildRecord({
    ...AUTHOR_FIELDS,
    quarter: '2026-Q4',
    file: buildFile(),
    published_at: '2027-01-06T12:00:00.000Z',
    corrected_at: null,
    assessment_id: null,
    assessment_version: null,
    ...overrides,
  });
}

/** Answers the routes that list and save one assessment. Returns `{ assessment }`, which follows the saves. */
export function mockAssessmentRoutes(assessment) {
  const server = { assessment };
  mockRoute('GET /assessments').reply(() => [
    200,
    { data: [server.assessment].filter(Boolean), meta: { next_cursor: null } },
  ]);
  mockRoute('POST /assessments').reply(({ data }) => {
    const { content, base_content } = JSON.parse(data);
    const stored = server.assessment ?? buildAssessment({ version: 0 });
    server.assessment = {
      ...stored,
      content: mergeAssessmentContent(stored.content, base_content, content),
      version: stored.version + 1,
    };
    return [200, { data: server.assessment }];
  });
  return server;
}

/** Opens `routeName` for LEA on 13 January 2027. Lists that the test has not mocked are empty. */
export async function renderReviewRoute(routeName, params, { account = COACH, player = LEA } = {}) {
  setServerTime('2027-01-13T10:00');
  mockData(`GET /players/${LEA.id}`, player);
  for (const route of ['GET /remarks', 'GET /objectives', 'GET /reviews', 'GET /assessments']) {
    if (!isRouteMocked(route)) mockList(route, []);
  }
  const adapters = await renderApp({ account });
  navigateTo(routeName, { playerId: LEA.id, ...params });
  return adapters;
}

export async function renderAssessmentEditor(assessment) {
  const server = mockAssessmentRoutes(assessment);
  const adapters = await renderReviewRoute('Assessment', ASSESSMENT_PARAMS);
  await screen.findByLabelText(SUMMARY_LABEL);
  return { server, adapters };
}

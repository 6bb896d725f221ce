import { mockData, mockRoute } from './apiMock';
import { pressLabel, pressText } from './press';
import { buildAccount, buildPlayer, buildPost } from './records';
import { navigateTo, renderApp } from './renderApp';
import { waitForBody } from './requests';

export const lea = buildPlayer();
export const family = buildAccount({ players: [lea] });
export const coach = buildAccount({ role: 'coach', display_name: 'Julien Roche' });

export function buildCoachPost(overrides) {
  return buildPost({ player: lea, author_id: coach.id, ...overrides });
}

/** Answers the feed, with its filter by kind, and the route of each post. */
export function mockPosts(posts) {
  mockRoute('GET /media/posts').reply(({ params }) => [
    200,
    { data: posts.filter(({ kind }) => !params.kind || kind === params.kind), meta: { next_cursor: null } },
  ]);
  posts.forEach((post) => mockData(`GET /media/posts/${post.id}`, post));
}

/** Opens the Media tab of `account`. Resolves to the adapters. */
export async function renderMediaTab(account) {
  const adapters = await renderApp({ account });
  await pressLabel('Media');
  return adapters;
}

/** Opens the staff's feed of `player`. Resolves to the adapters. */
export async function renderPlayerFeed({ account = coach, player = lea } = {}) {
  mockData(`GET /players/${player.id}`, player);
  const adapters = await renderApp({ account });
  navigateTo('PlayerMedia', { playerId: player.id });
  return adapters;
}

/** Submits the post form, and resolves to the body of the request that creates the post. */
export async function submitPost() {
  await pressText('Post');
  return waitForBody('POST /media/posts');
}

import { setImmediate } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { mockData, mockList } from './apiMock';
import { createFrameTimes } from './frames';
import { buildAccount, buildPlayer, buildPost } from './records';
import { navigateTo, renderApp } from './renderApp';

/** 90° in a 16:9 frame. On the stage of `loadVideos`, its points are (80, 45), (125, 90) and (80, 135). */
export const RIGHT_ANGLE = {
  type: 'angle',
  color: 'yellow',
  points: [
    { x: 0.25, y: 0.25 },
    { x: 0.390625, y: 0.5 },
    { x: 0.25, y: 0.75 },
  ],
};

export function buildAnnotation(post, overrides) {
  return {
    id: randomUUID(),
    media_id: post.id,
    org_id: post.org_id,
    organisation_name: post.organisation_name,
    author_id: post.author_id,
    author_name: 'Julien Roche',
    frame_ms: 1200,
    shapes: [RIGHT_ANGLE],
    note: 'Bend more.',
    ...overrides,
  };
}

/** Mocks the routes of `post` as a 2-second, 30 fps video. */
export function mockVideo(post, annotations = []) {
  mockData(`GET /media/posts/${post.id}`, post);
  mockData(`GET /media/posts/${post.id}/frames`, createFrameTimes(30, 60));
  mockList(`GET /media/posts/${post.id}/annotations`, annotations);
}

/** Gives each stage of the screen a size of 320 x 180, makes its player ready, and returns the players. */
export async function loadVideos() {
  const videoViews = await screen.findAllByTestId('video-view');
  const videoPlayers = videoViews.map((view) => view.props.player);
  videoViews.forEach((view) =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 320, height: 180 } } }),
  );
  await act(async () =>
    videoPlayers.forEach((player) => player.emit('statusChange', { status: 'readyToPlay' })),
  );
  return videoPlayers;
}

/**
 * Opens a video with one annotation per entry of `annotationFields`. A coach is their author by default.
 * `relations` are those of a staff account to the player.
 */
export async function renderAnalysis(role, annotationFields = [], { relations = [], ...postFields } = {}) {
  const player = buildPlayer({ relations });
  const isGuardian = role === 'family' || relations.includes('guardian');
  const account = buildAccount({ role, players: isGuardian ? [player] : [] });
  const post = buildPost({
    kind: 'video',
    player,
    ...(role === 'coach' && { author_id: account.id }),
    ...postFields,
  });
  const annotations = annotationFields.map((fields) => buildAnnotation(post, fields));
  mockData(`GET /players/${player.id}`, player);
  mockVideo(post, annotations);
  const adapters = await renderApp({ account });
  navigateTo('Analysis', { postId: post.id });
  const [videoPlayer] = await loadVideos();
  return { adapters, post, annotations, videoPlayer };
}

async function fireGesture(testId, events) {
  // GestureDetector takes over a render's callbacks asynchronously.
  await act(() => setImmediate());
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

export function fireTap(testId, point) {
  return fireGesture(
    testId,
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state })),
  );
}

export function fireDrag(testId, start, end) {
  return fireGesture(testId, [
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    { ...end, state: State.ACTIVE },
    { ...end, state: State.END },
  ]);
}

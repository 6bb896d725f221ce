import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildAnnotation,
  fireDrag,
  fireTap,
  loadVideos,
  mockVideo,
  renderAnalysis,
} from '../../../test/analysis';
import { mockData, mockError, mockList } from '../../../test/apiMock';
import { setAppState } from '../../../test/device';
import { waitForElementCount } from '../../../test/elements';
import { getDisplayedIndex } from '../../../test/frames';
import { pressLabel, pressText } from '../../../test/press';
import { buildFile, buildPost } from '../../../test/records';
import { invalidateResources } from '../../services/queryClient';

const TWO_ANNOTATIONS = [{ frame_ms: 1100, shapes: [], note: 'Good toss.' }, { frame_ms: 1200 }];

function getSlider() {
  return screen.getByRole('adjustable', { name: 'Position in the video' });
}

// The track then runs from x = 16 to x = 311, with 5 points per frame.
function layOutTimeline() {
  fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: 295 } } });
}

describe('annotations', () => {
  it('shows the frame and drawing of a tapped note', async () => {
    const { videoPlayer } = await renderAnalysis('family', TWO_ANNOTATIONS);

    await pressText('Bend more.');

    expect(getDisplayedIndex(videoPlayer)).toBe(36);
    expect(screen.getByText('90°')).toBeOnTheScreen();
  });

  it('shows the frame of a marker that is tapped 20 points off', async () => {
    const { videoPlayer } = await renderAnalysis('family', TWO_ANNOTATIONS);
    layOutTimeline();

    await fireTap('timeline-tap', { x: 216 });

    expect(getDisplayedIndex(videoPlayer)).toBe(36);
  });

  it('hides a drawing on the next frame', async () => {
    await renderAnalysis('family', [{}]);

    await pressLabel('Next frame');

    expect(screen.getByText('Frame 37 · 1.233 s')).toBeOnTheScreen();
    expect(screen.queryByText('90°')).not.toBeOnTheScreen();
  });
});

describe('the controls', () => {
  it('scrubs to the frame under the finger', async () => {
    const { videoPlayer } = await renderAnalysis('family', [{}]);
    layOutTimeline();

    await fireDrag('timeline-drag', { x: 20 }, { x: 216 });

    expect(getDisplayedIndex(videoPlayer)).toBe(40);
  });

  it('repeats a held step in scrubbing mode', async () => {
    const { videoPlayer } = await renderAnalysis('family');

    fireEvent(screen.getByLabelText('Next frame'), 'longPress');

    await waitFor(() => expect(getDisplayedIndex(videoPlayer)).toBeGreaterThan(1));
    expect(videoPlayer.scrubbingModeOptions).toEqual({ scrubbingModeEnabled: true });
  });

  it('leaves scrubbing mode when the step is released', async () => {
    const { videoPlayer } = await renderAnalysis('family');
    fireEvent(screen.getByLabelText('Next frame'), 'longPress');

    fireEvent(screen.getByLabelText('Next frame'), 'pressOut');

    expect(videoPlayer.scrubbingModeOptions).toEqual({ scrubbingModeEnabled: false });
  });

  it('plays at one eighth, muted, after three presses of the speed button', async () => {
    const { videoPlayer } = await renderAnalysis('family');

    for (const label of ['Speed: 1×', 'Speed: 0.5×', 'Speed: 0.25×', 'Play']) {
      await pressLabel(label);
    }

    expect(videoPlayer).toMatchObject({ playbackRate: 0.125, muted: true });
  });

  it('lets a screen reader adjust the timeline', async () => {
    await renderAnalysis('family');

    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(getSlider()).toHaveAccessibilityValue({ text: 'Frame 2 · 0.067 s' });
  });

  it('announces the frame after a step', async () => {
    await renderAnalysis('family');

    await pressLabel('Next frame');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Frame 1 · 0.033 s');
  });
});

describe('the video', () => {
  it('pauses when the app leaves the foreground', async () => {
    await renderAnalysis('family');
    await pressLabel('Play');

    setAppState('background');

    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  });

  it('keeps its player when the post is refetched with a new URL', async () => {
    const { post, videoPlayer } = await renderAnalysis('family');
    const file = buildFile({ key: post.file_key, kind: 'video', signature: 'renewed' });
    mockVideo({ ...post, file, player: { ...post.player, first_name: 'Lea' } });

    await act(() => invalidateResources(['posts']));

    await screen.findByText('Analysis · Lea');
    expect(screen.getByTestId('video-view').props.player).toBe(videoPlayer);
  });

  it('returns to its frame after its URL is renewed', async () => {
    const { post, videoPlayer } = await renderAnalysis('family', [{}]);
    const file = buildFile({ key: post.file_key, kind: 'video', signature: 'renewed' });
    mockData(`GET /files/${file.key}`, file);

    act(() => videoPlayer.emit('statusChange', { status: 'error' }));

    await waitFor(() => expect(screen.getByTestId('video-view').props.player.source).toBe(file.url));
    const [newPlayer] = await loadVideos();
    expect(getDisplayedIndex(newPlayer)).toBe(36);
  });

  it('disappears when its post is deleted', async () => {
    const { post } = await renderAnalysis('family');
    mockError(`GET /media/posts/${post.id}`, 404, 'NOT_FOUND');

    await act(() => invalidateResources(['posts']));

    await waitFor(() => expect(screen.queryByTestId('video-view')).not.toBeOnTheScreen());
  });

  it('deletes the thumbnails of its filmstrip when the screen closes', async () => {
    const { adapters } = await renderAnalysis('family');
    await waitForElementCount(() => screen.queryAllByTestId('filmstrip-thumbnail'), 8);

    await pressLabel('Back');

    await waitFor(() => expect(adapters.fileSystem.listUris()).toEqual([]));
  });
});

describe('a comparison', () => {
  it('needs a second video', async () => {
    const { post } = await renderAnalysis('coach');
    mockList('GET /media/posts', [post]);

    await pressLabel('Compare with another video');

    expect(await screen.findByText('No other video yet')).toBeOnTheScreen();
  });

  it('steps both videos from the sync frames', async () => {
    const { post } = await renderAnalysis('coach', [{}]);
    const otherPost = buildPost({ kind: 'video', player: post.player, caption: 'September' });
    mockVideo(otherPost, [buildAnnotation(otherPost, { frame_ms: 500 })]);
    mockList('GET /media/posts', [post, otherPost]);
    await pressLabel('Compare with another video');
    await pressText(/September$/);
    await screen.findByText('Comparison · Léa');
    const videoPlayers = await loadVideos();
    await pressText('Video 2');
    await pressLabel('Previous frame');

    await pressLabel('Sync on these frames');
    await pressLabel('Previous frame');

    expect(videoPlayers.map((player) => getDisplayedIndex(player))).toEqual([35, 13]);
  });
});

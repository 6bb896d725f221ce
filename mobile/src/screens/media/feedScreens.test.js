import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listActivePlayers, setAudioModeAsync } from 'expo-audio';
import { listRequests, mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { setOnline } from '../../../test/device';
import { typeText } from '../../../test/fields';
import {
  buildCoachPost,
  coach,
  family,
  lea,
  mockPosts,
  renderMediaTab,
  renderPlayerFeed,
} from '../../../test/media';
import { pressLabel, pressText } from '../../../test/press';
import { buildComment, buildFile, buildGroup, buildNotification, buildPushData } from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';

const photo = buildCoachPost({ caption: 'Forehand', comment_count: 2 });
const video = buildCoachPost({ kind: 'video', caption: 'Serve' });
const voiceNote = buildCoachPost({ kind: 'voice' });

beforeEach(() => mockPosts([photo]));

describe('the feed', () => {
  it('filters by kind', async () => {
    await renderMediaTab(family);

    await pressText('Videos');

    expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  });

  it('shows a new post on its event', async () => {
    const { realtime } = await renderMediaTab(family);
    await screen.findByText('Forehand');
    mockPosts([video, photo]);

    act(() => realtime.emitEvent('post.changed', { post_id: video.id, player_id: lea.id }));

    expect(await screen.findByText('Serve')).toBeOnTheScreen();
  });

  it('opens from the cache after an offline launch', async () => {
    const adapters = await renderMediaTab(family);
    await screen.findByText('Forehand');
    setOnline(false);

    await restartApp(adapters);
    await pressLabel('Media');

    expect(await screen.findByText('2 comments')).toBeOnTheScreen();
  });

  it('lets the family delete a photo', async () => {
    mockData(`DELETE /media/posts/${photo.id}`);
    await renderMediaTab(family);
    await pressLabel('Post actions');
    mockPosts([]);

    await pressText('Delete photo');

    expect(await screen.findByText('Nothing posted yet')).toBeOnTheScreen();
  });

  it('closes the actions of a deleted post when its row passes to another post', async () => {
    const { realtime } = await renderMediaTab(family);
    await pressLabel('Post actions');
    mockPosts([buildCoachPost({ caption: 'Backhand' })]);

    act(() => realtime.emitEvent('post.changed', { post_id: photo.id, player_id: lea.id }));

    await screen.findByText('Backhand');
    expect(screen.queryByText('Delete photo')).not.toBeOnTheScreen();
  });

  it('offers the family no action on a voice note', async () => {
    mockPosts([voiceNote]);

    await renderMediaTab(family);
    await screen.findByLabelText('Play the voice note');

    expect(screen.queryByLabelText('Post actions')).toBeNull();
  });

  it("lets an author edit a caption from the staff's tab", async () => {
    mockData(`PATCH /media/posts/${photo.id}`, photo);
    await renderMediaTab(coach);
    await pressLabel('Post actions');
    await pressText('Edit caption');

    await typeText('Caption', 'Backhand');
    await pressText('Save');

    expect(await waitForBody(`PATCH /media/posts/${photo.id}`)).toEqual({ caption: 'Backhand' });
  });

  it('is closed to a coach who does not teach the player', async () => {
    await renderPlayerFeed({ player: { ...lea, has_full_record: false, relations: [] } });

    expect(await screen.findByText('For this player’s own coaches')).toBeOnTheScreen();
    expect(screen.queryByText('Film')).toBeNull();
  });

  it("shows a group's posts on its screen", async () => {
    const group = buildGroup({ player: lea });
    mockData(`GET /groups/${group.id}`, group);
    await renderApp({ account: family });

    navigateTo('Group', { groupId: group.id });

    expect(await screen.findByText('Forehand')).toBeOnTheScreen();
    expect(listRequests('GET /media/posts')[0].params.group_id).toBe(group.id);
  });
});

describe('a voice note', () => {
  async function playVoiceNote() {
    await pressLabel('Play the voice note');
    await waitFor(() => expect(listActivePlayers()[0].play).toHaveBeenCalled());
    return listActivePlayers()[0];
  }

  beforeEach(async () => {
    mockPosts([voiceNote, video]);
    await renderMediaTab(family);
  });

  it('plays although the phone is on silent', async () => {
    await playVoiceNote();

    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  });

  it('stops when a video starts', async () => {
    await playVoiceNote();

    await pressLabel('Play the video, 0:12');

    expect(listActivePlayers()).toEqual([]);
  });

  it('stops when its screen is left', async () => {
    await playVoiceNote();

    await pressLabel('Schedule');

    await waitFor(() => expect(listActivePlayers()).toEqual([]));
  });

  it('resumes where the system paused it', async () => {
    const player = await playVoiceNote();
    act(() => player.emitStatus({ playing: true, currentTime: 12 }));
    player.paused = true;
    act(() => player.emitStatus({ playing: false, currentTime: 12 }));

    const nextPlayer = await playVoiceNote();

    expect(nextPlayer.seekTo).toHaveBeenCalledWith(12, 0, 0);
  });

  it('seeks 5 seconds ahead for a screen reader', async () => {
    const player = await playVoiceNote();

    fireEvent(screen.getByLabelText('Position in the voice note'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(player.seekTo).toHaveBeenLastCalledWith(5, 0, 0);
  });

  it('renews a URL that fails', async () => {
    const renewedFile = buildFile({ key: voiceNote.file_key, kind: 'audio', signature: 'second' });
    mockData(`GET /files/${voiceNote.file_key}`, renewedFile);
    const player = await playVoiceNote();

    act(() => player.emitStatus({ error: 'Response code: 403' }));

    await waitFor(() => expect(listActivePlayers()).toMatchObject([{ source: renewedFile.url }]));
  });
});

describe('a post', () => {
  const commentsPath = `/media/posts/${photo.id}/comments`;
  const ownComment = buildComment({ post: photo, author: family, body: 'Thank you' });
  const coachComment = buildComment({ post: photo, author: coach, body: 'You are welcome' });

  async function openFromPush(type = 'post_added') {
    const { pushNotifications } = await renderApp({ account: family });
    pushNotifications.tapPush(
      buildPushData(family, buildNotification({ type, player_id: lea.id, subject_id: photo.id })),
    );
  }

  async function sendComment(text) {
    await typeText('Add a comment', text);
    await pressLabel('Send');
  }

  beforeEach(() => mockList(`GET ${commentsPath}`, [coachComment, ownComment]));

  it('opens from a push, with its oldest comment first', async () => {
    await openFromPush('comment_added');

    const bodies = await screen.findAllByText(/^(Thank you|You are welcome)$/);

    expect(bodies.map((body) => body.props.children)).toEqual(['Thank you', 'You are welcome']);
  });

  it('is replaced by the feed when the notification counts several posts', async () => {
    await openFromPush('posts_added');

    expect(await screen.findByLabelText('Kind of media')).toBeOnTheScreen();
  });

  it('says that it was deleted', async () => {
    mockError(`GET /media/posts/${photo.id}`, 404, 'NOT_FOUND');

    await openFromPush();

    expect(await screen.findByText('This post is no longer available')).toBeOnTheScreen();
  });

  it('names an erased author as a former member', async () => {
    mockPosts([{ ...photo, author_id: null, author_name: null, author_role: null }]);

    await openFromPush();

    expect(await screen.findByText('Former member')).toBeOnTheScreen();
  });

  it('loads earlier comments', async () => {
    mockRoute(`GET ${commentsPath}`).reply(({ params: { cursor } }) => [
      200,
      { data: [cursor ? ownComment : coachComment], meta: { next_cursor: cursor ? null : 'earlier' } },
    ]);
    await openFromPush();

    await pressText('Show earlier comments');

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  it('empties the composer once a comment is sent', async () => {
    mockData(`POST ${commentsPath}`, ownComment);
    await openFromPush();

    await sendComment(' Bravo ');

    await waitFor(() => expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(''));
  });

  it('keeps a comment that could not be sent', async () => {
    mockRoute(`POST ${commentsPath}`).networkError();
    await openFromPush();

    await sendComment('Bravo');

    expect(await screen.findByText(/^Not sent\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Bravo');
  });

  it("offers no action on another person's comment", async () => {
    await openFromPush();
    await screen.findByText('You are welcome');

    expect(screen.queryByLabelText('Actions for Julien Roche’s comment')).toBeNull();
  });

  it("edits one's own comment", async () => {
    mockData(`PATCH /media/comments/${ownComment.id}`, ownComment);
    await openFromPush();
    await pressLabel('Actions for Claire Martin’s comment');
    await pressText('Edit comment');

    fireEvent.changeText(await screen.findByDisplayValue('Thank you'), 'Thanks');
    await pressText('Save');

    expect(await waitForBody(`PATCH /media/comments/${ownComment.id}`)).toEqual({ body: 'Thanks' });
  });

  it("deletes one's own comment", async () => {
    mockData(`DELETE /media/comments/${ownComment.id}`);
    await openFromPush();
    await pressLabel('Actions for Claire Martin’s comment');
    mockList(`GET ${commentsPath}`, []);

    await pressText('Delete comment');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
    expect(listRequests(`DELETE /media/comments/${ownComment.id}`)).toHaveLength(1);
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockList, mockRoute } from '../../../test/apiMock';
import { setAppState, setOnline } from '../../../test/device';
import { typeText } from '../../../test/fields';
import {
  buildCoachPost,
  coach,
  lea,
  renderMediaTab,
  renderPlayerFeed,
  submitPost,
} from '../../../test/media';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount, buildGroup, buildGroupMember } from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';
import { mockUploadRoutes } from '../../../test/uploadMock';
import { invalidateResources } from '../../services/queryClient';

const specialist = buildAccount({ role: 'specialist', display_name: 'Sofia Benali' });
const group = buildGroup({
  player: lea,
  members: [coach, specialist].map((account) => buildGroupMember({ account })),
});

beforeEach(() => {
  mockUploadRoutes();
  mockList('GET /groups', [group]);
  mockData('POST /media/posts', buildCoachPost());
});

async function openCamera() {
  await pressText('Film');
  fireEvent(await screen.findByTestId('camera'), 'ready');
}

async function filmClip() {
  await openCamera();
  await pressLabel('Start filming');
  await pressLabel('Stop filming');
  await screen.findByLabelText('Play the video, 0:12');
}

describe('the camera', () => {
  it('posts a clip with its caption to the general audience', async () => {
    await renderPlayerFeed();
    await filmClip();

    fireEvent.changeText(screen.getByLabelText('Caption'), 'Serve');

    expect(await submitPost()).toMatchObject({
      player_id: lea.id,
      kind: 'video',
      caption: 'Serve',
      group_id: null,
    });
  });

  it('posts a photo to the group whose readers it names', async () => {
    await renderPlayerFeed();
    await openCamera();
    await pressText('Photo');
    await pressLabel('Take the photo');

    await pressText('Julien Roche, Sofia Benali and Léa’s family');

    expect(await submitPost()).toMatchObject({ kind: 'photo', group_id: group.id });
  });

  it('gives a specialist their group as the only audience', async () => {
    await renderPlayerFeed({ account: specialist, player: { ...lea, relations: ['specialist'] } });

    await filmClip();

    expect(screen.queryByText('Family and coaches')).toBeNull();
    expect(await submitPost()).toMatchObject({ group_id: group.id });
  });

  it("sends after a restart a clip filmed offline from a list's row", async () => {
    mockList('GET /players', [{ ...lea, relations: undefined }]);
    const adapters = await renderMediaTab(coach);
    await screen.findByLabelText('Léa Martin');
    setOnline(false);
    await pressLabel('Léa Martin');
    await filmClip();
    await pressText('Post');
    await screen.findByText('Waiting for a connection');

    await restartApp(adapters);
    setOnline(true);

    expect((await waitForBody('POST /media/posts')).kind).toBe('video');
  });

  it('deletes a clip that is retaken', async () => {
    const { fileSystem } = await renderPlayerFeed();
    await filmClip();

    await pressText('Retake');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    expect(fileSystem.listUris()).toEqual([]);
  });

  it('asks before it closes during a recording', async () => {
    const { dialogs } = await renderPlayerFeed();
    dialogs.confirm.mockResolvedValue(false);
    await openCamera();
    await pressLabel('Start filming');

    await pressLabel('Close');

    expect(dialogs.confirm).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Stop filming')).toBeOnTheScreen();
  });

  it("does not open from a player's screen when the family refused consent", async () => {
    mockData(`GET /players/${lea.id}`, { ...lea, media_consent: 'refused' });
    await renderApp({ account: coach });
    navigateTo('Player', { playerId: lea.id });

    await pressText('Film');

    expect(await screen.findByText('Léa’s family has refused photos and videos.')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  it('opens once its permission is granted in Settings', async () => {
    const { permissions } = await renderPlayerFeed();
    permissions.deniedNames.add('camera');
    await pressText('Film');
    await pressText('Open settings');

    permissions.deniedNames.clear();
    setAppState('active');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('films without sound when the microphone is denied', async () => {
    const { permissions } = await renderPlayerFeed();
    permissions.deniedNames.add('microphone');

    await openCamera();

    expect(screen.getByTestId('camera').props.isMuted).toBe(true);
  });
});

describe('a clip that was not posted before a restart', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderPlayerFeed();
    await filmClip();
    await restartApp(adapters);
    await pressLabel('Media, 1 draft');
  });

  it('stays on the phone as a draft', async () => {
    expect(await screen.findByText('Draft · not sent yet')).toBeOnTheScreen();
    expect(listRequests('POST /media/uploads')).toEqual([]);
  });

  it('is posted from its form', async () => {
    await pressText('Continue');

    await typeText('Caption', 'Serve');

    expect(await submitPost()).toMatchObject({ player_id: lea.id, kind: 'video', caption: 'Serve' });
  });

  it('is kept when the edits of its form are discarded', async () => {
    await pressText('Continue');
    await typeText('Caption', 'Serve');

    await pressLabel('Back');

    expect(await screen.findByText('Draft · not sent yet')).toBeOnTheScreen();
    expect(adapters.fileSystem.listUris()).toHaveLength(1);
  });
});

describe('a post whose group was archived during the upload', () => {
  beforeEach(async () => {
    mockRoute('POST /media/posts').reply(409, { code: 'GROUP_ARCHIVED' });
    await renderPlayerFeed();
    await filmClip();
    await pressText(group.name);
    await submitPost();
    mockList('GET /groups', []);
    await act(() => invalidateResources(['groups']));
    await pressText('Send again');
  });

  it('reopens without an audience', async () => {
    expect(await screen.findByRole('radio', { name: /Family and coaches/ })).not.toBeChecked();
  });

  it('goes to the audience that the user then chooses', async () => {
    await pressText('Family and coaches');

    await pressText('Post');

    await waitFor(() =>
      expect(listRequests('POST /media/posts').map(({ body }) => body.group_id)).toEqual([group.id, null]),
    );
  });
});

describe('the library', () => {
  async function pickFiles(...assets) {
    const { filePicker } = await renderPlayerFeed();
    filePicker.selectFiles(...assets);
    await pressLabel('Choose from the library');
    await screen.findAllByLabelText('Open photo');
  }

  it('posts each file that was not removed', async () => {
    await pickFiles({ kind: 'image' }, { kind: 'image', file_name: 'Blurred.jpg' }, { kind: 'video' });

    await pressLabel('Remove Blurred.jpg');
    await pressText('Post');

    await waitFor(() =>
      expect(listRequests('POST /media/posts').map(({ body }) => body.file_key)).toEqual([
        'key:Backhand.jpg',
        'key:Serve.mp4',
      ]),
    );
  });

  it('leaves a refused post in the feed, with the reason', async () => {
    mockRoute('POST /media/posts').reply(409, { code: 'MEDIA_CONSENT_REFUSED' });
    await pickFiles({ kind: 'image' });

    await pressText('Post');

    expect(
      await screen.findByText('Not sent. This player’s family has refused photos and videos.'),
    ).toBeOnTheScreen();
  });
});

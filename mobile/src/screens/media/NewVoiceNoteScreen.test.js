import { screen, waitFor } from '@testing-library/react-native';
import { recorder, recorderStatus, setAudioModeAsync } from 'expo-audio';
import { mockData } from '../../../test/apiMock';
import { setAppState } from '../../../test/device';
import { buildCoachPost, renderPlayerFeed, submitPost } from '../../../test/media';
import { pressLabel, pressText } from '../../../test/press';
import { restartApp } from '../../../test/renderApp';
import { mockUploadRoutes } from '../../../test/uploadMock';

beforeEach(() => {
  mockUploadRoutes();
  mockData('POST /media/posts', buildCoachPost());
});

describe('the voice recorder', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderPlayerFeed();
    recorder.uri = adapters.fileSystem.createLocalFile({ kind: 'audio' }).uri;
    await pressLabel('Record a voice note');
    await pressLabel('Start recording');
    await screen.findByLabelText('Stop recording');
  });

  async function recordFiveSeconds() {
    recorderStatus.durationMillis = 5_000;
    await screen.findByText('0:05');
  }

  it('posts a note with the levels that it metered', async () => {
    await recordFiveSeconds();

    await pressLabel('Stop recording');
    await screen.findByLabelText('Play the voice note');

    expect(await submitPost()).toMatchObject({ kind: 'voice', waveform: Array(64).fill(100) });
  });

  it('stops just before 3 minutes', async () => {
    await recordFiveSeconds();

    recorderStatus.durationMillis = 179_800;

    expect(await screen.findByText('Recording stopped at the time limit.')).toBeOnTheScreen();
  });

  it.each([
    ['a phone call', () => (recorderStatus.isRecording = false)],
    ['leaving the app', () => setAppState('background')],
  ])('keeps a note interrupted by %s', async (_cause, interruptRecording) => {
    await recordFiveSeconds();

    interruptRecording();

    expect(await screen.findByText(/^Recording was interrupted/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Play the voice note')).toBeOnTheScreen();
  });

  it('refuses a note of less than a second', async () => {
    await pressLabel('Stop recording');

    expect(await screen.findByText(/^That was too short/)).toBeOnTheScreen();
  });

  it('allows recording on iOS only while it records', async () => {
    await pressLabel('Stop recording');

    await waitFor(() =>
      expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([true, false]),
    );
  });

  it('keeps a note that was not posted before a restart', async () => {
    await recordFiveSeconds();
    await pressLabel('Stop recording');
    await screen.findByLabelText('Play the voice note');

    await restartApp(adapters);

    expect(await screen.findByLabelText('Media, 1 draft')).toBeOnTheScreen();
  });

  it('deletes the draft of a note that is recorded again', async () => {
    await recordFiveSeconds();
    await pressLabel('Stop recording');

    await pressText('Record again');

    await screen.findByLabelText('Stop recording');
    expect(adapters.fileSystem.listUris('uploads/')).toEqual([]);
  });

  it('deletes a recording that is abandoned', async () => {
    await pressLabel('Back');

    await waitFor(() => expect(adapters.fileSystem.listUris()).toEqual([]));
  });
});

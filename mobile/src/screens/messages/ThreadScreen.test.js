import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { mockData, mockError, mockList } from '../../../test/apiMock';
import { setAppState, setOnline } from '../../../test/device';
import {
  buildCoachThread,
  emitEvent,
  family,
  mockThread,
  player,
  renderThread,
  sendText,
  typeMessage,
} from '../../../test/messages';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccess } from '../../../test/records';
import { navigateTo, restartApp } from '../../../test/renderApp';
import { expectRequestBodies } from '../../../test/requests';
import { mockUploadRoutes } from '../../../test/uploadMock';
import { signOut } from '../../features/auth/authLifecycle';
import { MessageRow } from '../../features/messages/MessageRow';
import { persistCache } from '../../services/cachePersistence';

jest.mock('../../features/messages/MessageRow', () => ({
  MessageRow: jest.fn(jest.requireActual('../../features/messages/MessageRow').MessageRow),
}));

async function longPressText(text) {
  fireEvent(await screen.findByText(text), 'longPress');
}

async function readStorage() {
  await persistCache();
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('names the organisation of a committee’s thread', async () => {
  const thread = buildCoachThread({ org_id: 'committee', organisation_name: 'Comité du Rhône' });

  await renderThread(mockThread([], thread));

  expect(screen.getByText('Comité du Rhône')).toBeOnTheScreen();
});

describe('the composer', () => {
  it('renders no row for a keystroke in a thread of 5,000 messages', async () => {
    const server = mockThread(Array.from({ length: 5000 }, (_, index) => `Message ${index + 1}`));
    mockList(`GET ${server.path}/messages`, [...server.messages].reverse());
    await renderThread(server);
    await screen.findByText('Message 5000');
    expect(MessageRow).toHaveBeenCalled();
    MessageRow.mockClear();

    typeMessage('H');

    expect(screen.getByDisplayValue('H')).toBeOnTheScreen();
    expect(MessageRow).not.toHaveBeenCalled();
  });

  it('keeps its draft across a restart', async () => {
    const server = mockThread();
    const adapters = await renderThread(server);
    typeMessage('See you on');

    await restartApp(adapters);
    navigateTo('Thread', { threadId: server.thread.id });

    expect(await screen.findByDisplayValue('See you on')).toBeOnTheScreen();
  });

  it('leaves no draft on the phone after a sign-out', async () => {
    const adapters = await renderThread(mockThread());
    typeMessage('See you on');
    setAppState('background');
    typeMessage('See you on Monday');

    await act(() => signOut(adapters));

    expect(await readStorage()).not.toContain('See you');
  });

  it('refuses a text that is too long, with its excess length', async () => {
    await renderThread(mockThread());

    typeMessage('a'.repeat(4003));

    expect(screen.getByText('This message is 3 characters too long.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });
});

describe('sending', () => {
  it('shows a message as sending, then sent, then read', async () => {
    const server = mockThread(['Welcome']);
    const adapters = await renderThread(server);
    await screen.findByText('Welcome');
    setOnline(false);

    sendText(' Thank you ');
    await screen.findByText('Sending');
    setOnline(true);
    await screen.findByText('Sent');
    Object.assign(server.thread.participants[0], { read_sequence: 2, read_at: new Date('2027-01-13T09:12') });
    emitEvent(adapters, 'message.read');

    expect(await screen.findByText('Read · 9:12')).toBeOnTheScreen();
    await expectRequestBodies(`POST ${server.path}/messages`, [{ body: 'Thank you' }]);
  });

  async function queueFileBetweenTexts(server) {
    const adapters = await renderThread(server);
    setOnline(false);
    sendText('Before');
    adapters.filePicker.selectFiles({ kind: 'pdf', file_name: 'Form.pdf' });
    await pressLabel('Attach a file');
    await pressText('Browse files');
    await pressText('Send file');
    sendText('After');
    await screen.findByText('Waiting for the file above');
    return adapters;
  }

  it('keeps a file between two texts, across a restart', async () => {
    const server = mockThread();
    mockUploadRoutes();
    await restartApp(await queueFileBetweenTexts(server));

    setOnline(true);

    await expectRequestBodies(`POST ${server.path}/messages`, [
      { body: 'Before' },
      { attachment_key: 'key:Form.pdf' },
      { body: 'After' },
    ]);
  });

  async function takePhoto({ filePicker }) {
    filePicker.selectFiles({ kind: 'image' });
    await pressLabel('Attach a file');
    await pressText('Take a photo');
  }

  it('sends a photo that was taken just before a restart', async () => {
    const server = mockThread();
    mockUploadRoutes();
    const adapters = await renderThread(server);
    setOnline(false);
    await takePhoto(adapters);
    await screen.findByText('Waiting for a connection');

    await restartApp(adapters);
    setOnline(true);

    await expectRequestBodies(`POST ${server.path}/messages`, [
      { attachment_key: expect.stringMatching(/^key:Photo/) },
    ]);
  });

  it('keeps a photo that could not be queued, to be sent again', async () => {
    const server = mockThread();
    mockUploadRoutes();
    const adapters = await renderThread(server);
    jest.spyOn(adapters.fileSystem, 'moveToUploadDirectory').mockRejectedValueOnce(new Error('ENOSPC'));
    await takePhoto(adapters);

    await pressText('Send file');

    await expectRequestBodies(`POST ${server.path}/messages`, [
      { attachment_key: expect.stringMatching(/^key:Photo/) },
    ]);
  });

  it('sends the text that follows a file that failed', async () => {
    const server = mockThread();
    mockUploadRoutes().onChunk.mockReturnValue([422, { code: 'FILE_DAMAGED' }]);
    await queueFileBetweenTexts(server);

    setOnline(true);

    await expectRequestBodies(`POST ${server.path}/messages`, [{ body: 'Before' }, { body: 'After' }]);
  });

  it('keeps a refused text, to be sent again', async () => {
    const server = mockThread();
    mockError(`POST ${server.path}/messages`, 409, 'THREAD_CLOSED');
    await renderThread(server);
    sendText('Hello');
    await screen.findByText('Not sent. This conversation is closed.');
    server.acceptMessages();

    await pressText('Send again');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('replaces the composer once a refusal shows that the thread has closed', async () => {
    const server = mockThread();
    await renderThread(server);
    server.thread.is_closed = true;
    mockError(`POST ${server.path}/messages`, 409, 'THREAD_CLOSED');

    sendText('Hello');

    expect(await screen.findByText('Write to someone else')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('a message', () => {
  it('opens its link', async () => {
    Linking.openURL.mockResolvedValueOnce();
    await renderThread(mockThread(['The draw: https://example.org/draw.']));

    await pressText('https://example.org/draw');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/draw');
  });

  it('from someone else cannot be deleted', async () => {
    await renderThread(mockThread(['Court 5']));

    await longPressText('Court 5');

    await screen.findByText('Copy text');
    expect(screen.queryByText('Delete message')).toBeNull();
  });

  it('can be copied', async () => {
    await renderThread(mockThread(['Court 5']));

    await longPressText('Court 5');
    await pressText('Copy text');

    expect(setStringAsync).toHaveBeenCalledWith('Court 5');
  });

  it('can be deleted by its sender', async () => {
    const server = mockThread();
    const message = server.addMessage({ body: 'Wrong thread', sender: family });
    await renderThread(server);

    await longPressText('Wrong thread');
    await pressText('Delete message');

    await waitFor(() => expect(screen.queryByText('Wrong thread')).not.toBeOnTheScreen());
    expect(message.body).toBeNull();
  });

  it('that is deleted while queued is never sent', async () => {
    const server = mockThread();
    await renderThread(server);
    setOnline(false);
    sendText('Wrong thread');
    await longPressText('Wrong thread');
    await pressText('Delete message');
    await screen.findByText('Message deleted');

    setOnline(true);
    sendText('Hello');

    await expectRequestBodies(`POST ${server.path}/messages`, [{ body: 'Hello' }]);
  });
});

it('removes the messages from the screen and from storage when the guardian is unlinked', async () => {
  const server = mockThread(['Private news']);
  mockData('GET /me/access', buildAccess({ linked_player_ids: [player.id] }));
  const adapters = await renderThread(server);
  await screen.findByText('Private news');
  mockData('GET /me/access', buildAccess());
  mockError(`GET ${server.path}`, 404, 'NOT_FOUND');
  mockError(`GET ${server.path}/messages`, 404, 'NOT_FOUND');

  emitEvent(adapters, 'account.changed');

  expect(await screen.findByText('Conversation unavailable')).toBeOnTheScreen();
  expect(await readStorage()).not.toContain('Private news');
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockRoute } from '../../../test/apiMock';
import { setAppState, setOnline } from '../../../test/device';
import {
  buildCoachThread,
  emitEvent,
  family,
  mockThread,
  player,
  renderThread,
} from '../../../test/messages';
import { pressLabel, pressText } from '../../../test/press';
import { buildNotification, buildPushData } from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { expectRequestBodies } from '../../../test/requests';

function buildMessagePush(threadId) {
  const fields = { type: 'message_received', player_id: player.id, session_id: null, subject_id: threadId };
  return buildPushData(family, buildNotification(fields));
}

describe('receiving', () => {
  it('fetches only what follows its last revision on message.new', async () => {
    const server = mockThread(['First', 'Second']);
    const adapters = await renderThread(server);
    await screen.findByText('Second');

    server.addMessage({ body: 'Third' });
    emitEvent(adapters, 'message.new');

    expect(await screen.findByText('Third')).toBeOnTheScreen();
    expect(listRequests(`GET ${server.path}/messages`).at(-1).params).toEqual({
      after_revision: 2,
      limit: 100,
    });
  });

  it('shows a message sent between the first fetch and the subscription', async () => {
    const server = mockThread(['First']);
    let sendFirstReply;
    mockRoute(`GET ${server.path}/messages`).reply((request) => {
      const reply = server.getPageReply(request);
      return sendFirstReply ? reply : new Promise((resolve) => (sendFirstReply = () => resolve(reply)));
    });
    const { realtime } = await renderThread(server);

    server.addMessage({ body: 'Second' });
    act(() => realtime.reconnectSockets());
    sendFirstReply();

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });

  it('applies a missed deletion on return to the foreground', async () => {
    const server = mockThread(['Court 2', 'Court 5']);
    await renderThread(server);
    await screen.findByText('Court 2');
    setAppState('background');
    server.deleteMessage(server.messages[0]);

    setAppState('active');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Court 2')).toBeNull();
  });

  it('starts again from the latest page after missing more than one page', async () => {
    const server = mockThread(['First']);
    const adapters = await renderThread(server);
    await screen.findByText('First');
    Array.from({ length: 101 }, () => server.addMessage());

    emitEvent(adapters, 'message.new');

    await waitFor(() =>
      expect(listRequests(`GET ${server.path}/messages`)[2]?.params).toEqual({ limit: 30 }),
    );
  });

  it('shows the stored messages offline after a restart', async () => {
    const server = mockThread(['Court 5']);
    const adapters = await renderThread(server);
    await screen.findByText('Court 5');
    setOnline(false);

    await restartApp(adapters);
    navigateTo('Thread', { threadId: server.thread.id });

    expect(await screen.findByText('Court 5')).toBeOnTheScreen();
  });
});

describe('the read position', () => {
  async function renderReadThread() {
    const server = mockThread(['First']);
    const adapters = await renderThread(server);
    const route = `POST ${server.path}/read`;
    await expectRequestBodies(route, [{ sequence: 1 }]);

    async function receiveMessage() {
      server.addMessage({ body: 'Second' });
      emitEvent(adapters, 'message.new');
      await screen.findByText('Second');
    }
    return { route, receiveMessage };
  }

  function scrollTo(y) {
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 1000 },
        layoutMeasurement: { height: 600 },
      },
    });
  }

  it.each([
    ['is in the foreground', () => setAppState('background'), () => setAppState('active')],
    ['is scrolled to the end', () => scrollTo(0), () => scrollTo(400)],
  ])('moves only once the thread %s', async (_condition, hideMessages, showMessages) => {
    const { route, receiveMessage } = await renderReadThread();
    hideMessages();
    await receiveMessage();
    expect(listRequests(route)).toHaveLength(1);

    showMessages();

    await expectRequestBodies(route, [{ sequence: 1 }, { sequence: 2 }]);
  });

  async function readThreadOffline() {
    const server = mockThread(['Court 5'], buildCoachThread({ unread_count: 1 }));
    mockData('GET /threads/unread-count', { family: 3, staff: 0 });
    await renderApp({ account: family });
    await pressLabel('Messages, 3 unread');
    await waitFor(() => expect(listRequests(`GET ${server.path}/messages`)).toHaveLength(1));
    setOnline(false);

    await pressText('Court 5');
    await screen.findByText('New messages');
    await pressLabel('Back');
    return server;
  }

  it('clears the tab’s count offline', async () => {
    await readThreadOffline();

    expect(await screen.findByLabelText('Messages, 2 unread')).toBeOnTheScreen();
  });

  it('is sent on reconnection', async () => {
    const server = await readThreadOffline();

    setOnline(true);

    await expectRequestBodies(`POST ${server.path}/read`, [{ sequence: 1 }]);
  });
});

describe('a push', () => {
  it('opens its thread at a cold start', async () => {
    const { thread } = mockThread(['Court 5']);

    await renderApp({ account: family, launchPushData: buildMessagePush(thread.id) });

    expect(await screen.findByText('Court 5')).toBeOnTheScreen();
  });

  it('shows no banner over its own thread only', async () => {
    const server = mockThread();
    const { pushNotifications } = await renderThread(server);
    const [shouldShowPush] = pushNotifications.setForegroundFilter.mock.lastCall;

    expect(shouldShowPush(buildMessagePush(server.thread.id))).toBe(false);
    expect(shouldShowPush(buildMessagePush('other-thread'))).toBe(true);
  });

  it('shows a banner again once its thread is closed', async () => {
    const server = mockThread();
    const { pushNotifications } = await renderThread(server);
    const [shouldShowPush] = pushNotifications.setForegroundFilter.mock.lastCall;

    await pressLabel('Back');

    expect(shouldShowPush(buildMessagePush(server.thread.id))).toBe(true);
  });
});

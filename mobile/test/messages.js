import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { apiMock, mockData, mockRoute } from './apiMock';
import { setServerTime } from './clock';
import { buildAccount, buildFile, buildMessage, buildParticipant, buildPlayer, buildThread } from './records';
import { navigateTo, renderApp } from './renderApp';

export const player = buildPlayer();
export const family = buildAccount({ players: [player] });
export const coach = buildAccount({ role: 'coach', display_name: 'Julien Roche' });

/** The thread of `family` and `coach`, as the family sees it unless `overrides` has another `audience`. */
export function buildCoachThread(overrides) {
  return buildThread({
    player,
    participants: [buildParticipant(coach), buildParticipant(family)],
    ...overrides,
  });
}

function selectMessages(messages, { after_revision, before_sequence = Infinity }) {
  if (after_revision === undefined) {
    return messages.filter(({ sequence }) => sequence < before_sequence).reverse();
  }
  return messages.filter(({ revision }) => revision > after_revision);
}

/**
 * Answers the routes of `thread`, which starts with the coach's `bodies`. The result's `addMessage` and
 * `deleteMessage` change the server's side without sending an event.
 */
export function mockThread(bodies = [], thread = buildCoachThread()) {
  const path = `/threads/${thread.id}`;
  const messages = [];
  let revision = 0;

  function addMessage(fields) {
    revision += 1;
    messages.push(buildMessage({ thread_id: thread.id, sequence: revision, sender: coach, ...fields }));
    return messages.at(-1);
  }

  function deleteMessage(message) {
    revision += 1;
    return Object.assign(message, { revision, body: null, file: null, deleted_at: message.sent_at });
  }

  function getThread() {
    return { ...thread, last_revision: revision, last_message: messages.at(-1) ?? null };
  }

  function getPageReply({ params }) {
    const matches = selectMessages(messages, params);
    const meta = { next_cursor: matches.length > params.limit ? randomUUID() : null };
    return [200, { data: matches.slice(0, params.limit), meta }];
  }

  function acceptMessages() {
    mockRoute(`POST ${path}/messages`).reply(({ data }) => {
      const { id, body = null, attachment_key } = JSON.parse(data);
      return [
        201,
        { data: addMessage({ id, body, sender: family, file: attachment_key ? buildFile() : null }) },
      ];
    });
  }

  bodies.forEach((body) => addMessage({ body }));
  acceptMessages();
  mockRoute('GET /threads').reply(() => [200, { data: [getThread()], meta: { next_cursor: null } }]);
  mockRoute('POST /threads').reply(() => [201, { data: getThread() }]);
  mockRoute(`GET ${path}`).reply(() => [200, { data: getThread() }]);
  mockRoute(`GET ${path}/messages`).reply(getPageReply);
  mockData(`POST ${path}/read`);
  apiMock.onDelete(new RegExp(`${path}/messages/`)).reply(({ url }) => {
    const message = messages.find(({ id }) => url.endsWith(id));
    return message ? [200, { data: deleteMessage(message) }] : [404, { code: 'NOT_FOUND' }];
  });
  return { thread, path, messages, addMessage, deleteMessage, acceptMessages, getPageReply };
}

/** Launches the app on Wednesday 13 January 2027 at 10:00, and shows the thread of `mockThread`'s result. */
export async function renderThread({ thread }, account = family) {
  setServerTime('2027-01-13T10:00');
  const adapters = await renderApp({ account });
  navigateTo('Thread', { threadId: thread.id });
  await screen.findByLabelText('Who reads this');
  return adapters;
}

export function emitEvent({ realtime }, eventName) {
  act(() => realtime.emitEvent(eventName, {}));
}

export function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export function sendText(text) {
  typeMessage(text);
  fireEvent.press(screen.getByLabelText('Send'));
}

import { io } from 'socket.io-client';
import { realtime } from './realtime';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

beforeEach(() => {
  realtime.createSocket('https://tamis.example.org', 'first-token');
});

it('sends the token in the handshake, not in the URL', () => {
  expect(io.mock.lastCall).toMatchObject(['https://tamis.example.org', { auth: { token: 'first-token' } }]);
});

it('uses the WebSocket transport only', () => {
  const [, options] = io.mock.lastCall;

  expect(options.transports).toEqual(['websocket']);
});

it("never reuses the previous account's connection", () => {
  const [, options] = io.mock.lastCall;

  expect(options.forceNew).toBe(true);
});

import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export const realtime = {
  createSocket(apiUrl, token) {
    return io(apiUrl, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    });
  },
};

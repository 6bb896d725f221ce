import { EventEmitter } from 'node:events';

/** The part of socket.io's client socket that the app uses. */
class FakeSocket extends EventEmitter {
  active = false;
  connected = false;

  constructor(token) {
    super();
    this.token = token;
  }

  connect() {
    this.active = true;
    this.connected = true;
    this.emit('connect');
    return this;
  }

  disconnect() {
    this.close({ reason: 'io client disconnect', willReconnect: false });
    return this;
  }

  close({ reason, willReconnect }) {
    this.active = willReconnect;
    if (this.connected) {
      this.connected = false;
      this.emit('disconnect', reason);
    }
  }
}

/** Creates an in-process stand-in for the app's `realtime` adapter, with the server's side as methods. */
export function createFakeRealtime() {
  const sockets = [];
  const listConnectedSockets = () => sockets.filter((socket) => socket.connected);

  return {
    createSocket(_apiUrl, token) {
      const socket = new FakeSocket(token).connect();
      sockets.push(socket);
      return socket;
    },

    listConnectedTokens() {
      return listConnectedSockets().map((socket) => socket.token);
    },

    emitEvent(event, payload) {
      listConnectedSockets().forEach((socket) => socket.emit(event, payload));
    },

    /** Closes the sockets as the server does when it revokes their token. */
    closeSockets() {
      for (const socket of listConnectedSockets()) {
        socket.close({ reason: 'io server disconnect', willReconnect: false });
      }
    },

    /** Drops the transport and reconnects, as after a network failure. */
    reconnectSockets() {
      for (const socket of listConnectedSockets()) {
        socket.close({ reason: 'transport close', willReconnect: true });
        socket.connect();
      }
    },
  };
}

const CHECK_INTERVAL_MS = 50;

/**
 * Returns `drainConnections(timeoutMs)`, to call when `httpServer` starts closing. Node's close() waits
 * without a limit for a connection that has sent nothing, or whose client has lost its network.
 */
export function trackConnections(httpServer) {
  const sockets = new Set();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeUnusedConnections() {
    // Node leaves a keep-alive connection open if its request ends after close().
    httpServer.closeIdleConnections();
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  }

  return function drainConnections(timeoutMs) {
    const checkTimer = setInterval(closeUnusedConnections, CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => sockets.forEach((socket) => socket.destroy()), timeoutMs);
    httpServer.once('close', () => {
      clearInterval(checkTimer);
      clearTimeout(deadlineTimer);
    });
  };
}

// Preloaded into a server process, to cause an unhandled rejection there.
process.on('SIGTERM', () => Promise.reject(new Error('Simulated fault')));

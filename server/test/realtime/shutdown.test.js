import { createServer } from 'node:http';
import { expect, it } from 'vitest';
import { connectDatabase } from '../../database/connection.js';
import { createRealtime } from '../../realtime/index.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

it('releases the LISTEN connection when closed while that connection is opening', async () => {
  const { config, logger } = server;
  const database = await connectDatabase(config, logger);
  const realtime = createRealtime({ database, logger });
  realtime.attach(createServer());

  await realtime.close();
  await database.close();

  expect(database.listenerPool.totalCount).toBe(0);
});

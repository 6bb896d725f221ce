import { createOwnerContext } from '@tamis/server/database/context.js';
import { getAccount } from '@tamis/server/repos/accounts.repo.js';
import { runMain, waitForShutdownSignal } from '@tamis/server/utils/process.js';
import { API_PORT, LOCAL_API_URL, PREVIEW_URL } from './addresses.js';
import { createDatabase, DEV_DATABASE_URL } from './databases.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakePushSender } from './fakePush.js';
import { startPhoneMetro, startPreviewMetro } from './metro.js';
import { printAddresses, printLogins, printMail, printPush } from './output.js';
import { isDatabaseEmpty, seedDemoData } from './seed/index.js';
import { startDevServer } from './server.js';

async function startApi() {
  const server = await startDevServer({
    settings: {
      PORT: API_PORT,
      PUBLIC_URL: LOCAL_API_URL,
      APP_LINK_PREFIX: `${PREVIEW_URL}/`,
      CORS_ORIGIN: PREVIEW_URL,
    },
    mailer: createFakeMailer({ onSend: printMail }),
    pushSender: createFakePushSender({
      onSend: async (push) => printPush(await getAccount(createOwnerContext(server), push.accountId), push),
    }),
  });
  return server;
}

await runMain(async () => {
  await createDatabase(DEV_DATABASE_URL);
  const server = await startApi();
  if (await isDatabaseEmpty(server)) {
    console.log('Adding the demo data…');
    await seedDemoData(server);
  }

  const bundlers = [startPhoneMetro(), startPreviewMetro()];
  printAddresses();
  printLogins();
  try {
    await Promise.race([waitForShutdownSignal(), ...bundlers.map((bundler) => bundler.rejectOnExit())]);
  } finally {
    await Promise.all([server.stop(), ...bundlers.map((bundler) => bundler.stop())]);
  }
});

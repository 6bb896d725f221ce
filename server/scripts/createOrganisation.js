import { parseArgs } from 'node:util';
import { createSmtpMailer } from '../adapters/smtpMailer.js';
import { loadConfig } from '../config/index.js';
import { connectDatabase } from '../database/connection.js';
import { createOwnerContext } from '../database/context.js';
import { assertDatabaseMigrated } from '../database/migrator.js';
import { sendActivationMail } from '../jobs/accountMail.job.js';
import { runQueuedJobs } from '../jobs/worker.js';
import { createOrganisation } from '../services/organisations.service.js';
import { OperatorError } from '../utils/errors.js';
import { createLogger } from '../utils/logger.js';
import { runMain } from '../utils/process.js';
import { createOrganisationOptions } from '../validations/organisations.schema.js';

const USAGE =
  'Usage: npm run organisation:create -- --name NAME --type club|committee|league --admin-email EMAIL ' +
  '--admin-name NAME [--admin-locale fr|en] [--parent-id UUID] [--time-zone ZONE]';

async function parseOptions() {
  const optionNames = Object.keys(createOrganisationOptions.describe().keys);
  try {
    const { values } = parseArgs({
      options: Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }])),
    });
    return await createOrganisationOptions.validateAsync(values, { abortEarly: false });
  } catch (error) {
    throw new OperatorError(`${error.message}\n${USAGE}`);
  }
}

await runMain(async () => {
  const options = await parseOptions();
  const config = loadConfig(process.env);
  // Logs go to stderr, so that the organisation's id is the last line of stdout.
  const logger = createLogger('warn', process.stderr);
  const database = await connectDatabase(config, logger);
  await assertDatabaseMigrated(database);
  const dependencies = { config, logger, database, mailer: createSmtpMailer(config, logger) };

  const orgId = await createOrganisation(createOwnerContext(dependencies), {
    organisation: {
      name: options.name,
      type: options.type,
      parent_id: options['parent-id'],
      time_zone: options['time-zone'],
    },
    admin: {
      email: options['admin-email'],
      display_name: options['admin-name'],
      locale: options['admin-locale'],
    },
  });
  // Sends the invitation even when no server is running.
  await runQueuedJobs(dependencies, { sendActivationMail });
  await database.close();
  console.log(`Created ${options.type} "${options.name}" and invited ${options['admin-email']}.`);
  console.log(orgId);
});

import { loadDatabaseConfig } from '../config/index.js';
import { connectDatabase } from '../database/connection.js';
import { migrateDatabase } from '../database/migrator.js';
import { createLogger } from '../utils/logger.js';
import { runMain } from '../utils/process.js';

await runMain(async () => {
  const database = await connectDatabase(loadDatabaseConfig(process.env), createLogger('warn'));
  const migrationNames = await migrateDatabase(database);
  await database.close();
  for (const name of migrationNames) {
    console.log(`Applied ${name}`);
  }
  console.log('The database is up to date.');
});

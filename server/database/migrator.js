import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations as migrateJobTables } from 'graphile-worker';
import pg from 'pg';
import { SequelizeStorage, Umzug } from 'umzug';
import { OperatorError } from '../utils/errors.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');

function createUmzug({ owner, requestRole }) {
  // PostgreSQL runs the statements of one query in one transaction.
  async function applySqlFile(filePath) {
    const statements = await readFile(filePath, 'utf8');
    await owner.query(statements.replaceAll(':request_role', pg.escapeIdentifier(requestRole)));
  }

  return new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: (migration) => ({ name: migration.name, up: () => applySqlFile(migration.path) }),
    },
    storage: new SequelizeStorage({ sequelize: owner, tableName: 'schema_migrations' }),
    logger: undefined,
  });
}

async function createRequestRole({ owner, requestRole }) {
  const existingRole = await owner.query('SELECT rolname FROM pg_roles WHERE rolname = $1', {
    bind: [requestRole],
    plain: true,
  });
  if (!existingRole) {
    const role = pg.escapeIdentifier(requestRole);
    await owner.query(`CREATE ROLE ${role} NOLOGIN; GRANT ${role} TO current_user`);
  }
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(database) {
  await createRequestRole(database);
  await migrateJobTables({ pgPool: database.listenerPool });
  const migrations = await createUmzug(database).up();
  return migrations.map((migration) => migration.name);
}

export async function assertDatabaseMigrated(database) {
  const [pendingMigration] = await createUmzug(database).pending();
  if (pendingMigration) {
    throw new OperatorError(`Migration ${pendingMigration.name} is pending; run "npm run db:migrate"`);
  }
}

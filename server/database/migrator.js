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
  const { owner_name, is_member } = await owner.query(
    `SELECT current_user AS owner_name,
      (SELECT pg_has_role(oid, 'MEMBER') FROM pg_roles WHERE rolname = $1) AS is_member`,
    { bind: [requestRole], plain: true },
  );
  if (is_member) {
    return;
  }
  const role = pg.escapeIdentifier(requestRole);
  const grantStatement = `GRANT ${role} TO ${pg.escapeIdentifier(owner_name)};`;
  const isRoleMissing = is_member === null;
  const statements = isRoleMissing ? `CREATE ROLE ${role} NOLOGIN; ${grantStatement}` : grantStatement;
  try {
    await owner.query(statements);
  } catch (error) {
    throw new OperatorError(
      `The user of DATABASE_URL cannot set up the request role (${error.message}); run as a superuser: ${statements}`,
    );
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

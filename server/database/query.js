import { empty } from 'sql-template-tag';

const statementNames = new Map();

function getStatementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `tamis_${statementNames.size}`);
  }
  return statementNames.get(text);
}

async function runPreparedStatement(connection, { text, values }) {
  const result = await connection.query({ name: getStatementName(text), text, values });
  return result.rows;
}

/**
 * Runs an `sql` template and returns its rows. It uses the driver's connection because Sequelize cannot
 * prepare statements. Each distinct text stays prepared, so pass a list as one array or JSON value.
 */
export async function runQuery({ sequelize, transaction }, statement) {
  if (transaction) {
    return runPreparedStatement(transaction.connection, statement);
  }
  const connection = await sequelize.connectionManager.getConnection({ type: 'write' });
  try {
    return await runPreparedStatement(connection, statement);
  } finally {
    sequelize.connectionManager.releaseConnection(connection);
  }
}

/** Returns the first row of `statement`, or undefined. */
export async function findRow(context, statement) {
  const [row] = await runQuery(context, statement);
  return row;
}

/** Returns the SQL `fragment` when `condition` is truthy, and an empty fragment otherwise. */
export function includeIf(condition, fragment) {
  return condition ? fragment : empty;
}

import sql from 'sql-template-tag';
import { runQuery } from './query.js';

/**
 * Returns the context that services and repos take as their first argument: the process's
 * `dependencies`, the time, and the database access. This one has the owner's unrestricted access.
 */
export function createOwnerContext(dependencies) {
  const { owner } = dependencies.database;
  return { ...dependencies, now: new Date(), sequelize: owner, models: owner.models };
}

/** Runs `work` in a transaction. Callbacks passed to `context.afterCommit` run only if it commits. */
export async function runInTransaction(context, work) {
  // Sequelize's own afterCommit hooks also run when COMMIT fails.
  const commitCallbacks = [];
  const afterCommit = (callback) => commitCallbacks.push(callback);
  const result = await context.sequelize.transaction((transaction) =>
    work({ ...context, transaction, afterCommit }),
  );
  for (const callback of commitCallbacks) {
    callback();
  }
  return result;
}

/** Makes `account` the caller that the policies and access functions see, until the transaction ends. */
export async function setTransactionAccount(context, account) {
  await runQuery(
    context,
    sql`
        SELECT set_config('tamis.account_id', ${account.id}, true),
          set_config('tamis.org_id', ${account.org_id}, true),
          set_config('tamis.role', ${account.role}, true)
      `,
  );
}

/** Runs `work` in a transaction that row-level security restricts to what `account` may see and do. */
export function runAsAccount(ownerContext, account, work) {
  const { request } = ownerContext.database;
  const accountContext = { ...ownerContext, account, sequelize: request, models: request.models };
  return runInTransaction(accountContext, async (context) => {
    await setTransactionAccount(context, account);
    return work(context);
  });
}

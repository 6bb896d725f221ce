import { addDays } from '@tamis/domain';
import { runInTransaction } from '../database/context.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as jobsRepo from '../repos/jobs.repo.js';
import * as organisationsRepo from '../repos/organisations.repo.js';
import { OperatorError } from '../utils/errors.js';
import { toCalendarDate, toInstant } from '../utils/timeZones.js';

const PARENT_TYPES = { club: ['committee', 'league'], committee: ['league'], league: [] };

async function assertValidParent(context, { type, parent_id }) {
  const parent = await organisationsRepo.findOrganisation(context, parent_id);
  if (!parent) {
    throw new OperatorError(`Parent organisation ${parent_id} was not found`);
  }
  if (!PARENT_TYPES[type].includes(parent.type)) {
    throw new OperatorError(
      `Organisation ${parent_id} is a ${parent.type} and cannot be the parent of a ${type}`,
    );
  }
}

/** Creates an organisation, queues the invitation of its first admin, and returns its id. */
export function createOrganisation(ownerContext, { organisation, admin }) {
  return runInTransaction(ownerContext, async (context) => {
    if (organisation.parent_id) {
      await assertValidParent(context, organisation);
    }
    const orgId = await organisationsRepo.insertOrganisation(context, organisation);
    const adminId = await accountsRepo.insertAccount(context, { ...admin, org_id: orgId, role: 'admin' });
    await jobsRepo.enqueueJobs(context, 'sendActivationMail', [{ account_id: adminId }]);
    const operatorContext = { ...context, account: { id: null, org_id: orgId } };
    await auditRepo.insertAuditEntries(operatorContext, 'organisation_created', [{ account_id: adminId }]);
    return orgId;
  });
}

/** Returns the time zone of the caller's organisation. */
export async function getTimeZone(context) {
  const organisation = await organisationsRepo.findOrganisation(context, context.account.org_id);
  return organisation.time_zone;
}

/** Returns the current date in the caller's organisation. */
export async function getTodayDate(context) {
  return toCalendarDate(context.now, await getTimeZone(context));
}

/** Returns the instants at which the date `from` starts and the date `to` ends in the caller's organisation. */
export async function getPeriod(context, { from, to }) {
  const time_zone = await getTimeZone(context);
  return {
    time_zone,
    starts_at: toInstant(from, '00:00', time_zone),
    ends_at: toInstant(addDays(to, 1), '00:00', time_zone),
  };
}

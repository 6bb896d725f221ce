import * as auditRepo from '../repos/audit.repo.js';

export function listAuditEntries(context, { query }) {
  return auditRepo.listAuditEntries(context, query);
}

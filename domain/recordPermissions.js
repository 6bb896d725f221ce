import { MANAGER_ROLES } from './accounts.js';

/**
 * Says what `account` may do with one kind of record about a player to whom it has `relations`
 * (`guardian`, `coach`, `specialist`). The last argument is the kind's write rule, with the values that
 * its table passed to `add_player_record_write_policies`. A record has `org_id` and `author_id`.
 */
export function getRecordPermissions(
  account,
  relations,
  { writers = ['coach'], isCollaborative = false } = {},
) {
  const canCreate = writers.some((relation) => relations.includes(relation));
  const isManager = MANAGER_ROLES.includes(account.role) && relations.includes('coach');

  function canEdit(record) {
    const isAuthor = isCollaborative || record.author_id === account.id;
    return canCreate && isAuthor && record.org_id === account.org_id;
  }

  function canDelete(record) {
    return canEdit(record) || (isManager && record.org_id === account.org_id);
  }

  return { canCreate, canEdit, canDelete };
}

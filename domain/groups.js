import { ADMIN_ROLES, COACHING_ROLES, MANAGER_ROLES } from './accounts.js';

/** Says what `account` may do with a sharing group that has `org_id`, `archived_at` and `members`. */
export function getGroupPermissions(account, group) {
  const isMember = group.members.some((member) => member.account_id === account.id);
  const isEditable = group.org_id === account.org_id && !group.archived_at;
  return {
    isMember,
    /** Rename the group; add, relabel and remove members. */
    canManage: isEditable && (isMember || ADMIN_ROLES.includes(account.role)),
    /** Delete the group, or archive it if it has content. */
    canClose: isEditable && (isMember ? COACHING_ROLES : MANAGER_ROLES).includes(account.role),
  };
}

import { COACHING_ROLES, getGroupPermissions, MAX_GROUP_MEMBER_COUNT, STAFF_ROLES } from '@tamis/domain';
import { getTranslator } from '../i18n/index.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as groupsRepo from '../repos/groups.repo.js';
import { removeDuplicates } from '../utils/collections.js';
import { HttpError, requireRecord } from '../utils/errors.js';
import { publishEvent } from './events.service.js';
import { notifyGuardians, notifyStaff } from './notifications.service.js';
import { lockPlannablePlayers } from './players.service.js';
import { assertActiveGroup } from './sharingRules.service.js';

/** Locks an active group on which the caller has `permission`, a key of `getGroupPermissions`. */
async function lockActiveGroup(context, groupId, permission) {
  const group = await groupsRepo.lockGroup(context, groupId);
  assertActiveGroup(group);
  if (!getGroupPermissions(context.account, group)[permission]) {
    throw new HttpError(
      403,
      'FORBIDDEN',
      `Account ${context.account.id} lacks ${permission} on group ${groupId}`,
    );
  }
  return group;
}

function findMember(group, accountId) {
  return group.members.find((member) => member.account_id === accountId);
}

async function publishGroupChange(context, group) {
  const guardianIds = await familyLinksRepo.listGuardianIds(context, [group.player_id]);
  const memberIds = group.members.map((member) => member.account_id);
  const coachIds = (await accountsRepo.listStaffReaders(context, group))
    .filter(({ org_id, role }) => org_id === group.org_id && COACHING_ROLES.includes(role))
    .map(({ id }) => id);
  const accountIds = removeDuplicates([...memberIds, ...coachIds, ...guardianIds]);
  publishEvent(context, accountIds, 'group.changed', { group_id: group.id });
}

/** Audits an `action` that gives `accountIds` access to the group's player or ends it, and tells their apps. */
async function recordAccessChange(context, action, { player_id }, accountIds) {
  const subjects = accountIds.map((account_id) => ({ account_id, player_id }));
  await auditRepo.insertAuditEntries(context, action, subjects);
  publishEvent(context, accountIds, 'account.changed');
}

function createDraft(type, group, accountId) {
  return {
    type,
    player_id: group.player_id,
    group_id: group.id,
    subject_id: group.id,
    named_account_id: accountId,
    data: { player_name: group.player.first_name, member_name: findMember(group, accountId).display_name },
  };
}

async function getDefaultRoleLabel(context) {
  const { locale } = await accountsRepo.getAccount(context, context.account.id);
  return getTranslator(locale)('defaultRoleLabel');
}

export async function createGroup(context, { player_id, name, role_label }) {
  const creatorId = context.account.id;
  await lockPlannablePlayers(context, [player_id]);
  const groupId = await groupsRepo.insertGroup(context, { player_id, name });
  await groupsRepo.insertMember(context, {
    group_id: groupId,
    account_id: creatorId,
    role_label: role_label ?? (await getDefaultRoleLabel(context)),
  });

  const group = await groupsRepo.getGroup(context, groupId);
  await recordAccessChange(context, 'group_created', group, [creatorId]);
  await notifyGuardians(context, [createDraft('group_created', group, creatorId)]);
  await publishGroupChange(context, group);
  return group;
}

export async function renameGroup(context, groupId, name) {
  const group = await lockActiveGroup(context, groupId, 'canManage');
  await groupsRepo.updateGroup(context, groupId, { name });
  await publishGroupChange(context, group);
  return groupsRepo.getGroup(context, groupId);
}

/** Deletes the group and returns null; or, if it has content, archives and returns it. */
export async function closeGroup(context, groupId) {
  const group = await lockActiveGroup(context, groupId, 'canClose');
  const memberIds = group.members.map((member) => member.account_id);
  // First, because the caller may lose access to the player with the group.
  await publishGroupChange(context, group);
  await recordAccessChange(context, 'group_member_removed', group, memberIds);
  if (!group.has_content) {
    await groupsRepo.deleteGroup(context, groupId);
    return null;
  }
  await groupsRepo.updateGroup(context, groupId, { archived_at: context.now });
  return { ...group, archived_at: context.now };
}

async function assertCanJoin(context, group, accountId) {
  const { role, status } = await accountsRepo.getOrganisationMember(context, accountId);
  if (!STAFF_ROLES.includes(role) || status === 'suspended') {
    throw new HttpError(
      409,
      'MEMBER_NOT_ELIGIBLE',
      `Account ${accountId} (${role}, ${status}) cannot join a group`,
    );
  }
  if (group.members.length >= MAX_GROUP_MEMBER_COUNT) {
    throw new HttpError(409, 'GROUP_FULL', `Group ${group.id} already has ${MAX_GROUP_MEMBER_COUNT} members`);
  }
}

/** Adding a member again only sets `role_label`, so a retried request notifies nobody twice. */
export async function addMember(context, member) {
  const { group_id, account_id } = member;
  const previousGroup = await lockActiveGroup(context, group_id, 'canManage');
  if (findMember(previousGroup, account_id)) {
    return updateMember(context, member);
  }
  await assertCanJoin(context, previousGroup, account_id);
  await groupsRepo.insertMember(context, member);

  const group = await groupsRepo.getGroup(context, group_id);
  const notification = createDraft('group_member_added', group, account_id);
  await recordAccessChange(context, 'group_member_added', group, [account_id]);
  await notifyGuardians(context, [notification]);
  await notifyStaff(context, [{ ...notification, account_id }]);
  await publishGroupChange(context, group);
  return group;
}

async function lockMemberGroup(context, { group_id, account_id }) {
  const group = await lockActiveGroup(context, group_id, 'canManage');
  requireRecord(findMember(group, account_id), `Member ${account_id} of group ${group_id}`);
  return group;
}

export async function updateMember(context, member) {
  const group = await lockMemberGroup(context, member);
  await groupsRepo.updateMember(context, member);
  await publishGroupChange(context, group);
  return groupsRepo.getGroup(context, group.id);
}

/** Removing the last member closes the group; see close_empty_group. */
export async function removeMember(context, member) {
  const group = await lockMemberGroup(context, member);
  // First, because a caller who leaves may lose access to the player.
  await publishGroupChange(context, group);
  await recordAccessChange(context, 'group_member_removed', group, [member.account_id]);
  await groupsRepo.deleteMember(context, member);
}

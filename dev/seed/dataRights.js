import { runQuery } from '@tamis/server/database/query.js';
import { createRequest } from '@tamis/server/services/deletionRequests.service.js';
import dayjs from 'dayjs';
import { switchAccount } from './context.js';

// [hours ago, actor's key, action, account's key, player's key]
const AUDIT_ENTRIES = [
  [480, 'admin', 'player_erased'],
  [200, 'admin', 'account_suspended', 'suspendedFamily'],
  [130, 'coach', 'group_member_added', 'osteopath', 'lea'],
  [72.1, 'admin', 'account_created', 'invitedFamily'],
  [72, 'admin', 'guardian_linked', 'invitedFamily', 'adam'],
  [26.3, 'daSilva', 'player_exported', null, 'tiago'],
  [2, 'twinsFamily', 'password_changed', 'twinsFamily'],
];

const REQUEST_AGE_HOURS = 26;

function getPastTime({ now }, hourCount) {
  return dayjs(now).subtract(hourCount, 'hour').toDate();
}

/** A family that is leaving asks to erase its child's record and its account. */
export async function seedDeletionRequests(context, { accounts, players }) {
  const guardianContext = await switchAccount(context, accounts.daSilva);
  await createRequest(guardianContext, { player_id: players.tiago.id });
  await createRequest(guardianContext, {});

  const values = [getPastTime(context, REQUEST_AGE_HOURS)];
  await runQuery(context, { text: 'UPDATE deletion_requests SET created_at = $1', values });
  await runQuery(context, {
    text: "UPDATE audit_entries SET created_at = $1 WHERE action LIKE '%deletion_requested'",
    values,
  });
}

/** Dates the entries that seeding caused like their records, and adds a few recent ones. */
export async function seedAuditLog(context, { accounts, players }) {
  await runQuery(context, {
    text: `
      UPDATE audit_entries AS entry SET created_at = shared_at
      FROM player_organisations AS share
      WHERE share.player_id = entry.player_id AND share.org_id = target_org_id
    `,
  });
  await runQuery(context, {
    text: `
      UPDATE audit_entries AS entry SET created_at = consent_answered_at
      FROM player_profiles AS profile
      WHERE profile.player_id = entry.player_id AND action LIKE 'consent%'
    `,
  });
  for (const [hourCount, actorKey, action, accountKey, playerKey] of AUDIT_ENTRIES) {
    const { id, org_id } = accounts[actorKey];
    await runQuery(context, {
      text: `
        INSERT INTO audit_entries (org_id, actor_id, action, account_id, player_id, created_at)
        VALUES ($1, $2, $3, $4, $5, $6)
      `,
      values: [
        org_id,
        id,
        action,
        accounts[accountKey]?.id,
        players[playerKey]?.id,
        getPastTime(context, hourCount),
      ],
    });
  }
}

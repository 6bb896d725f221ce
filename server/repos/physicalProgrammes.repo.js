import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';
import { requireRecord } from '../utils/errors.js';

const SELECT_PROGRAMMES = sql`
  SELECT id, player_id, org_id, exercises, version, editor_id, updated_at, notified_at,
    (SELECT name FROM organisations WHERE id = programme.org_id) AS organisation_name,
    (SELECT display_name FROM accounts WHERE id = programme.editor_id) AS editor_name
  FROM physical_programmes AS programme
`;

export async function getProgramme(context, programmeId) {
  const programme = await findRow(context, sql`${SELECT_PROGRAMMES} WHERE id = ${programmeId}`);
  return requireRecord(programme, `Physical programme ${programmeId}`);
}

/** Returns the programme after locking it, so that its `version` holds until the commit. */
export async function lockProgramme(context, programmeId) {
  await runQuery(context, sql`SELECT FROM physical_programmes WHERE id = ${programmeId} FOR UPDATE`);
  return getProgramme(context, programmeId);
}

/** Returns the programme that the caller's organisation has for a player. */
export async function getOrganisationProgramme(context, playerId) {
  const programme = await findRow(
    context,
    sql`${SELECT_PROGRAMMES} WHERE player_id = ${playerId} AND org_id = ${context.account.org_id}`,
  );
  return requireRecord(programme, `Physical programme of player ${playerId}`);
}

/** At most one per organisation that follows the player; the caller's organisation comes first. */
export function listProgrammes(context, playerId) {
  return runQuery(
    context,
    sql`
      ${SELECT_PROGRAMMES}
      WHERE player_id = ${playerId}
      ORDER BY org_id <> ${context.account.org_id}, organisation_name
    `,
  );
}

/** Returns false if the caller's organisation already has a programme for the player. */
export async function insertProgramme(context, { player_id, exercises }) {
  const { account, now } = context;
  const insertedRow = await findRow(
    context,
    sql`
      INSERT INTO physical_programmes (player_id, org_id, exercises, editor_id, updated_at, notified_at)
      VALUES (${player_id}, ${account.org_id}, ${JSON.stringify(exercises)}, ${account.id}, ${now}, ${now})
      ON CONFLICT DO NOTHING
      RETURNING id
    `,
  );
  return Boolean(insertedRow);
}

export async function updateProgramme(context, programmeId, { exercises, notified_at }) {
  await runQuery(
    context,
    sql`
      UPDATE physical_programmes
      SET exercises = ${JSON.stringify(exercises)}, version = version + 1,
        editor_id = ${context.account.id}, updated_at = ${context.now}, notified_at = ${notified_at}
      WHERE id = ${programmeId}
    `,
  );
}

export async function deleteProgramme(context, programmeId) {
  await runQuery(context, sql`DELETE FROM physical_programmes WHERE id = ${programmeId}`);
}

import { findRow, runQuery } from '@tamis/server/database/query.js';

const SHARES = [
  { playerKey: 'lea', organisationKey: 'committee' },
  { playerKey: 'mael', organisationKey: 'committee' },
  { playerKey: 'clement', organisationKey: 'committee' },
  { playerKey: 'lea', organisationKey: 'league' },
  { playerKey: 'fatou', organisationKey: 'league' },
];

// `roleLabels` maps each member's account key to their role in the group.
const GROUPS = [
  {
    name: 'Équipe Léa',
    playerKey: 'lea',
    roleLabels: { coach: 'Entraîneur', specialist: 'Préparatrice physique', osteopath: 'Ostéopathe' },
  },
  {
    name: 'Équipe Fatou',
    playerKey: 'fatou',
    roleLabels: { sectionHead: 'Entraîneuse', specialist: 'Préparatrice physique' },
  },
  {
    name: 'Reprise de Maël',
    playerKey: 'mael',
    roleLabels: { coach: 'Entraîneur', specialist: 'Préparatrice physique' },
  },
];

export async function seedShares({ models, transaction }, { organisations, players }) {
  await models.PlayerOrganisation.bulkCreate(
    SHARES.map(({ playerKey, organisationKey }) => ({
      player_id: players[playerKey].id,
      home_org_id: players[playerKey].org_id,
      org_id: organisations[organisationKey].id,
    })),
    { transaction },
  );
}

export async function seedGroups(context, { accounts, players }) {
  for (const { name, playerKey, roleLabels } of GROUPS) {
    const player = players[playerKey];
    const group = await findRow(context, {
      text: 'INSERT INTO sharing_groups (player_id, org_id, name) VALUES ($1, $2, $3) RETURNING id',
      values: [player.id, player.org_id, name],
    });
    for (const [accountKey, roleLabel] of Object.entries(roleLabels)) {
      await runQuery(context, {
        text: 'INSERT INTO group_members (group_id, account_id, org_id, role_label) VALUES ($1, $2, $3, $4)',
        values: [group.id, accounts[accountKey].id, player.org_id, roleLabel],
      });
    }
  }
}

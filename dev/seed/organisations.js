import { insertOrganisation } from '@tamis/server/repos/organisations.repo.js';

const ORGANISATIONS = {
  league: { name: 'Ligue des Trois Vallées', type: 'league' },
  committee: { name: 'Comité du Val d’Azergues', type: 'committee', parentKey: 'league' },
  club: { name: 'TC des Tilleuls', type: 'club', parentKey: 'committee' },
  otherClub: { name: 'AS Beaurivage Tennis', type: 'club', parentKey: 'committee' },
  emptyClub: { name: 'Tennis Club du Moulin', type: 'club', parentKey: 'committee' },
};

export async function seedOrganisations(context) {
  const organisations = {};
  for (const [key, { parentKey, ...fields }] of Object.entries(ORGANISATIONS)) {
    const id = await insertOrganisation(context, { ...fields, parent_id: organisations[parentKey]?.id });
    organisations[key] = { ...fields, id };
  }
  return organisations;
}

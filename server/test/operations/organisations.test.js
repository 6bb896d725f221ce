import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { findOrganisation } from '../../repos/organisations.repo.js';
import { createOrganisation } from '../../services/organisations.service.js';
import { generateEmail } from '../support/accounts.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function createOrganisationOfType(type, parent_id) {
  return createOrganisation(createOwnerContext(server), {
    organisation: { name: 'Essonne', type, parent_id },
    admin: { email: generateEmail(), display_name: 'Marc Girard', locale: 'fr' },
  });
}

describe('the parent of an organisation', () => {
  it.each([
    ['committee', 'club'],
    ['league', 'club'],
    ['league', 'committee'],
  ])('can be a %s for a %s', async (parentType, type) => {
    const parentId = await createOrganisationOfType(parentType);

    const orgId = await createOrganisationOfType(type, parentId);

    expect(await findOrganisation(createOwnerContext(server), orgId)).toMatchObject({ parent_id: parentId });
  });

  it.each([
    ['club', 'club'],
    ['committee', 'committee'],
    ['committee', 'league'],
  ])('cannot be a %s for a %s', async (parentType, type) => {
    const parentId = await createOrganisationOfType(parentType);

    await expect(createOrganisationOfType(type, parentId)).rejects.toThrow('cannot be the parent');
  });

  it('must exist', async () => {
    await expect(createOrganisationOfType('club', randomUUID())).rejects.toThrow('was not found');
  });
});

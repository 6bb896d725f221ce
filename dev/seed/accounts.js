import { insertAccount, updateAccountEmail } from '@tamis/server/repos/accounts.repo.js';
import { savePasswordHash } from '@tamis/server/repos/passwords.repo.js';
import { hashPassword } from '@tamis/server/utils/passwords.js';
import dayjs from 'dayjs';
import { subtractDays } from './dates.js';
import { TEST_LOGINS, TEST_PASSWORD } from './logins.js';

// Unless it says otherwise, an account is an active, French-speaking family of the main club.
const ACCOUNTS = {
  admin: { display_name: 'Marc Girard', role: 'admin' },
  sectionHead: { display_name: 'Anne Perrin', role: 'section_head' },
  coach: { display_name: 'Julien Roche', role: 'coach' },
  parentCoach: { display_name: 'Karim Haddad', role: 'coach' },
  specialist: { display_name: 'Sofia Benali', role: 'specialist' },
  osteopath: { display_name: 'Vincent Aubert', role: 'specialist' },

  family: { display_name: 'Claire Martin' },
  martin: { display_name: 'Thomas Martin' },
  twinsFamily: { display_name: 'Nathalie Petit' },
  invitedFamily: { display_name: 'Moussa Diallo', status: 'invited' },
  suspendedFamily: { display_name: 'Paul Fabre', status: 'suspended' },
  fabre: { display_name: 'Sandrine Fabre' },
  bernard: { display_name: 'Aurélie Bernard' },
  carter: { display_name: 'Emily Carter', locale: 'en' },
  chevalier: { display_name: 'Benoît Chevalier', status: 'invited', invited_at: null },
  daSilva: { display_name: 'Marta Da Silva' },
  dubois: { display_name: 'Nicolas Dubois' },
  fontaine: { display_name: 'Céline Fontaine' },
  garcia: { display_name: 'Laura Garcia' },
  lambert: { display_name: 'Sébastien Lambert' },
  lefevre: { display_name: 'Émilie Lefèvre' },
  leGoff: { display_name: 'Yann Le Goff' },
  mercier: { display_name: 'Delphine Mercier', status: 'invited' },
  moreau: { display_name: 'Guillaume Moreau' },
  nguyen: { display_name: 'Linh Nguyen' },
  roux: { display_name: 'Caroline Roux' },
  swiatek: { display_name: "Marie-Charlotte Świątek-N'Diaye" },
  traore: { display_name: 'Awa Traoré' },

  otherClubAdmin: { display_name: 'Patrick Colin', role: 'admin', organisationKey: 'otherClub' },
  otherClubCoach: { display_name: 'Élodie Marchand', role: 'coach', organisationKey: 'otherClub' },
  blanc: { display_name: 'Stéphanie Blanc', organisationKey: 'otherClub' },
  renaud: { display_name: 'David Renaud', organisationKey: 'otherClub' },
  emptyClubAdmin: { display_name: 'Isabelle Rey', role: 'admin', organisationKey: 'emptyClub' },
  committeeAdmin: { display_name: 'Françoise Meunier', role: 'admin', organisationKey: 'committee' },
  committeeHead: { display_name: 'Olivier Brun', role: 'section_head', organisationKey: 'committee' },
  committeeCoach: { display_name: 'Nadia Ferrand', role: 'coach', organisationKey: 'committee' },
  leagueAdmin: { display_name: 'Hélène Vidal', role: 'admin', organisationKey: 'league' },
  leagueHead: { display_name: 'Mathieu Carré', role: 'section_head', organisationKey: 'league' },
};

function deriveEmail(displayName) {
  const asciiName = displayName.normalize('NFD').replace(/[^\w -]/g, '');
  return `${asciiName.toLowerCase().replaceAll(' ', '.')}@example.org`;
}

function getInvitationDates(status, now) {
  if (status === 'invited') {
    return { invited_at: subtractDays(now, 3) };
  }
  const invitedAt = dayjs(now).subtract(1, 'year');
  return { invited_at: invitedAt.toDate(), activated_at: invitedAt.add(1, 'day').toDate() };
}

export async function seedAccounts(context, { organisations }) {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const accounts = {};
  for (const [key, { organisationKey = 'club', ...overrides }] of Object.entries(ACCOUNTS)) {
    const fields = {
      org_id: organisations[organisationKey].id,
      email: TEST_LOGINS[key]?.email ?? deriveEmail(overrides.display_name),
      role: 'family',
      status: 'active',
      locale: 'fr',
      ...getInvitationDates(overrides.status, context.now),
      ...overrides,
    };
    const id = await insertAccount(context, fields);
    if (fields.activated_at) {
      await updateAccountEmail(context, id, { is_email_confirmed: true });
      await savePasswordHash(context, id, passwordHash);
    }
    accounts[key] = { ...fields, id, password: TEST_PASSWORD };
  }
  return accounts;
}

/** The password of every activated demo account. */
export const TEST_PASSWORD = 'tamis-demo-password';

function defineLogin(email, description) {
  return { email, password: TEST_PASSWORD, description };
}

/** Each key is also the account's key in `accounts.js`. */
export const TEST_LOGINS = {
  family: defineLogin('claire.martin@example.org', 'Family of Léa and Hugo'),
  twinsFamily: defineLogin('nathalie.petit@example.org', 'Family of the twins Noé and Zoé'),
  coach: defineLogin('julien.roche@example.org', 'Coach'),
  parentCoach: defineLogin('karim.haddad@example.org', 'Coach whose daughter plays'),
  sectionHead: defineLogin('anne.perrin@example.org', 'Section head'),
  specialist: defineLogin('sofia.benali@example.org', 'Specialist (fitness trainer)'),
  osteopath: defineLogin('vincent.aubert@example.org', 'Specialist (osteopath)'),
  admin: defineLogin('marc.girard@example.org', 'Admin'),
  otherClubCoach: defineLogin('elodie.marchand@example.org', 'Coach of another club'),
  emptyClubAdmin: defineLogin('isabelle.rey@example.org', 'Admin of an empty club'),
  committeeHead: defineLogin('olivier.brun@example.org', 'Section head of the committee'),
  committeeCoach: defineLogin('nadia.ferrand@example.org', 'Coach of the committee'),
  leagueAdmin: defineLogin('helene.vidal@example.org', 'Admin of the league'),
};

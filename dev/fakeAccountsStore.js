import { randomUUID } from 'node:crypto';
import { createSuspendedError } from '@tamis/server/services/accessTokens.service.js';
import { HttpError, requireRecord } from '@tamis/server/utils/errors.js';
import { generateToken } from '@tamis/server/utils/tokens.js';

/** The state and rules of `fakeAccountsApi.js`. Nothing in it expires or is rate-limited. */
export function createFakeAccountsStore({ mailer, publicUrl }) {
  const accounts = [];
  const passwordsByAccount = new Map();
  const linksByAccount = new Map();
  const grantsByToken = new Map();

  function listAccounts(orgId) {
    return accounts.filter((account) => account.org_id === orgId);
  }

  function getAccount(orgId, accountId) {
    return requireRecord(
      listAccounts(orgId).find(({ id }) => id === accountId),
      `Account ${accountId}`,
    );
  }

  function assertEmailAvailable(orgId, email) {
    if (listAccounts(orgId).some((account) => account.email === email)) {
      throw new HttpError(409, 'EMAIL_TAKEN', `Another account has the email ${email}`);
    }
  }

  function assertNotLastAdmin(account) {
    const admins = listAccounts(account.org_id).filter(
      ({ role, status }) => role === 'admin' && status === 'active',
    );
    if (admins.every((admin) => admin === account)) {
      throw new HttpError(409, 'LAST_ADMIN', `Account ${account.id} is the last active admin`);
    }
  }

  function sendLink(account, path) {
    const token = generateToken();
    linksByAccount.set(account, { account, path, token });
    mailer.send({ to: account.email, subject: path, text: `${publicUrl}/${path}?token=${token}` });
  }

  function getLinkAccount(path, token) {
    const link = [...linksByAccount.values()].find((entry) => entry.path === path && entry.token === token);
    if (!link) {
      throw new HttpError(409, 'LINK_INVALID', `The ${path} token is unknown, replaced or used`);
    }
    return link.account;
  }

  function inviteAccount(account) {
    Object.assign(account, { status: 'invited', invited_at: new Date() });
    sendLink(account, 'activate');
    return account;
  }

  function issueAccessToken(account) {
    const token = generateToken();
    grantsByToken.set(token, { account, isRevoked: false });
    return { token, account };
  }

  function revokeTokens(account, keptToken) {
    linksByAccount.delete(account);
    for (const [token, grant] of grantsByToken) {
      if (grant.account === account && token !== keptToken) {
        grant.isRevoked = true;
      }
    }
  }

  function setPassword(account, password, keptToken) {
    passwordsByAccount.set(account, password);
    revokeTokens(account, keptToken);
  }

  function authenticateToken(token) {
    const grant = grantsByToken.get(token);
    if (grant?.account.status === 'suspended') {
      throw createSuspendedError();
    }
    if (!grant || grant.isRevoked) {
      throw new HttpError(401, 'UNAUTHENTICATED', 'The bearer token is missing or revoked');
    }
    return grant.account;
  }

  function signIn({ email, password, org_id }) {
    const candidates = org_id ? listAccounts(org_id) : accounts;
    const matches = candidates.filter(
      (account) => account.email === email && passwordsByAccount.get(account) === password,
    );
    if (matches.length === 0) {
      throw new HttpError(401, 'INVALID_CREDENTIALS', 'Invalid credentials');
    }
    const activeAccounts = matches.filter(({ status }) => status === 'active');
    if (activeAccounts.length > 1) {
      const organisations = activeAccounts.map(({ organisation: { id, name, type } }) => ({
        id,
        name,
        type,
      }));
      throw new HttpError(409, 'ORGANISATION_REQUIRED', 'org_id is required', { organisations });
    }
    if (activeAccounts.length === 0) {
      throw createSuspendedError();
    }
    return issueAccessToken(activeAccounts[0]);
  }

  function signOut(token) {
    grantsByToken.delete(token);
  }

  function getInvitation({ token }) {
    const { display_name, email, organisation } = getLinkAccount('activate', token);
    return { display_name, email, organisation_name: organisation.name };
  }

  function activateAccount({ token, password }) {
    const account = getLinkAccount('activate', token);
    Object.assign(account, { status: 'active', activated_at: new Date(), is_email_confirmed: true });
    setPassword(account, password);
    return issueAccessToken(account);
  }

  function requestPasswordReset({ email }) {
    accounts
      .filter(
        (account) => account.email === email && account.status === 'active' && account.is_email_confirmed,
      )
      .forEach((account) => sendLink(account, 'reset-password'));
  }

  function resetPassword({ token, password }) {
    const account = getLinkAccount('reset-password', token);
    setPassword(account, password);
    return issueAccessToken(account);
  }

  function changePassword(token, { current_password, new_password }) {
    const account = authenticateToken(token);
    if (passwordsByAccount.get(account) !== current_password) {
      throw new HttpError(409, 'CURRENT_PASSWORD_INVALID', 'current_password does not match');
    }
    setPassword(account, new_password, token);
  }

  function confirmEmail(account, { email }) {
    if (email !== account.email) {
      throw new HttpError(409, 'EMAIL_MISMATCH', `${email} is not the current email`);
    }
    return Object.assign(account, { is_email_confirmed: true });
  }

  function createAccount(organisation, { email, display_name, role, locale }) {
    assertEmailAvailable(organisation.id, email);
    const id = randomUUID();
    const account = {
      id,
      org_id: organisation.id,
      auth_subject: id,
      email,
      is_email_confirmed: false,
      display_name,
      role,
      locale,
      activated_at: null,
      organisation,
      players: [],
    };
    accounts.push(account);
    return inviteAccount(account);
  }

  function createOrganisation({ organisation, admin }) {
    createAccount(
      { id: randomUUID(), time_zone: 'Europe/Paris', ...organisation },
      { ...admin, role: 'admin' },
    );
  }

  function changeEmail(account, email) {
    assertEmailAvailable(account.org_id, email);
    if (account.activated_at) {
      mailer.send({ to: account.email, subject: 'email-changed', text: email });
    }
    Object.assign(account, { email, is_email_confirmed: false });
    linksByAccount.delete(account);
    if (account.status === 'invited') {
      inviteAccount(account);
    }
  }

  function updateAccount(account, { email = account.email, ...changes }) {
    if (changes.role && changes.role !== 'admin') {
      assertNotLastAdmin(account);
    }
    if (email !== account.email) {
      changeEmail(account, email);
    }
    return Object.assign(account, changes);
  }

  function resendActivation(account) {
    if (account.status !== 'invited') {
      throw new HttpError(409, 'ACCOUNT_NOT_INVITED', `Account ${account.id} is ${account.status}`);
    }
    return inviteAccount(account);
  }

  function suspendAccount(account) {
    assertNotLastAdmin(account);
    revokeTokens(account);
    return Object.assign(account, { status: 'suspended' });
  }

  function reactivateAccount(account) {
    if (account.status !== 'suspended') {
      return account;
    }
    return account.activated_at ? Object.assign(account, { status: 'active' }) : inviteAccount(account);
  }

  return {
    activateAccount,
    authenticateToken,
    changePassword,
    confirmEmail,
    createAccount,
    createOrganisation,
    getAccount,
    getInvitation,
    reactivateAccount,
    requestPasswordReset,
    resendActivation,
    resetPassword,
    signIn,
    signOut,
    suspendAccount,
    updateAccount,
  };
}

import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { inviteAccount, requestResetToken, resetPassword } from '../support/accounts.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer({ settings: { APP_STORE_URL: 'https://store.example.org/tamis' } });

async function getPage(path, language = 'en-GB') {
  const response = await fetch(`${server.url}${path}`, { headers: { 'Accept-Language': language } });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

describe('link pages', () => {
  it('passes an activation token to the app', async () => {
    const { admin } = await createClubFixture(server);
    const { linkToken } = await inviteAccount(server, admin);

    const { html } = await getPage(`/activate?token=${linkToken}`);

    expect(html).toContain(`href="tamis://activate?token&#x3D;${linkToken}"`);
  });

  it('passes a reset token to the app without consuming it', async () => {
    const { family } = await createClubFixture(server);
    const token = await requestResetToken(server, family.email);

    const { html } = await getPage(`/reset-password?token=${token}`);

    expect(html).toContain(`href="tamis://reset-password?token&#x3D;${token}"`);
    expect(await resetPassword(server, token)).toMatchObject({ status: 200 });
  });

  it('links only to the stores that are configured', async () => {
    const { admin } = await createClubFixture(server);
    const { linkToken } = await inviteAccount(server, admin);

    const { html } = await getPage(`/activate?token=${linkToken}`);

    expect(html).toContain('href="https://store.example.org/tamis"');
    expect(html).not.toContain('Google Play');
  });

  it('uses the language of the account for a valid link', async () => {
    const { admin } = await createClubFixture(server);
    const { linkToken } = await inviteAccount(server, admin, { locale: 'fr' });

    const { html } = await getPage(`/activate?token=${linkToken}`, 'en-GB');

    expect(html).toContain('<h1>Activez votre compte</h1>');
  });

  it.each([
    ['en-GB', 'This link no longer works'],
    ['fr-FR', 'Ce lien ne fonctionne plus'],
    ['de-DE', 'Ce lien ne fonctionne plus'],
  ])('explains an invalid link to a browser in %s', async (language, expectedTitle) => {
    const { html } = await getPage('/activate?token=unknown', language);

    expect(html).toContain(`<h1>${expectedTitle}</h1>`);
  });

  it.each(['', '?token=', '?token=a&token=b', '?token=%00', '?token=<b>Léa</b>'])(
    'answers 410 without an app link for the query "%s"',
    async (query) => {
      const { status, html } = await getPage(`/activate${query}`);

      expect(status).toBe(410);
      expect(html).not.toMatch(/tamis:\/\/|<b>/);
    },
  );

  it('keeps the token out of caches and referrers', async () => {
    const { headers } = await getPage('/activate?token=unknown');

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });
});

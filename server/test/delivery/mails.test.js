import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it } from 'vitest';
import { texts as englishTexts } from '../../i18n/en.js';
import { texts as frenchTexts } from '../../i18n/fr.js';
import { createDateFormatters } from '../../i18n/index.js';
import { listMails, postAccount, requestResetToken } from '../support/accounts.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function getInvitationMail({ organisationName = 'TC des Tilleuls', ...fields } = {}) {
  const { admin } = await createClubFixture(server, { name: organisationName });
  const { email } = await getData(postAccount(admin, fields));
  const [mail] = await listMails(server, email);
  return mail;
}

/** Replaces each text by the set of its placeholders. */
function extractPlaceholders(texts) {
  if (typeof texts === 'string') {
    return new Set(texts.match(/{{\w+}}/g));
  }
  return Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, extractPlaceholders(value)]));
}

describe('mails', () => {
  it('link to the activation page under PUBLIC_URL', async () => {
    const mail = await getInvitationMail();

    expect(mail.text).toMatch(/^http:\/\/localhost:3000\/activate\?token=[\w-]{43}$/m);
  });

  it.each([
    ['en', 'TC des Tilleuls invites you to Tamis'],
    ['fr', 'TC des Tilleuls vous invite sur Tamis'],
  ])('invite in the locale %s', async (locale, subject) => {
    expect(await getInvitationMail({ locale })).toMatchObject({
      subject,
      html: expect.stringContaining(`lang="${locale}"`),
    });
  });

  it('follow the language that the holder chose', async () => {
    const { family } = await createClubFixture(server);
    await family.client.patch('/me', { locale: 'fr' });

    await requestResetToken(server, family.email);

    expect(await listMails(server, family.email)).toMatchObject([
      { subject: 'Réinitialisez votre mot de passe Tamis' },
    ]);
  });

  it('escape markup in names', async () => {
    const mail = await getInvitationMail({ organisationName: '<i>TC</i>', display_name: '<b>Sophie</b>' });

    expect(mail.html).toContain('Hello &lt;b&gt;Sophie&lt;/b&gt;,');
    expect(mail.html).not.toMatch(/<[bi]>/);
  });

  it('leave the subject unescaped', async () => {
    const mail = await getInvitationMail({ organisationName: "Tennis & Padel d'Évry" });

    expect(mail.subject).toBe("Tennis & Padel d'Évry invites you to Tamis");
  });

  it.each(['$t(tagline)', '{{display_name}}', "$& $' $$", "N'Diaye & fils"])(
    'keep the name %s as text',
    async (display_name) => {
      const mail = await getInvitationMail({ display_name });

      expect(mail.text).toContain(`Hello ${display_name},`);
    },
  );
});

describe('server texts', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(extractPlaceholders(frenchTexts)).toEqual(extractPlaceholders(englishTexts));
  });

  it.each([
    ['fr', 'Europe/Paris', 'lundi 1er mars 0:30'],
    ['en', 'Europe/Paris', 'Monday 1 March 0:30'],
    ['fr', 'America/Martinique', 'dimanche 28 février 19:30'],
  ])('format a timestamp in %s for %s', (locale, timeZone, expectedText) => {
    const { formatDate, formatTime } = createDateFormatters(locale, timeZone);
    const timestamp = '2027-02-28T23:30:00Z';

    expect(`${formatDate(timestamp)} ${formatTime(timestamp)}`).toBe(expectedText);
  });
});

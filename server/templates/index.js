import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';
import { getTranslator } from '../i18n/index.js';

function readTemplateFile(fileName) {
  return readFileSync(new URL(fileName, import.meta.url));
}

const logo = readTemplateFile('logo.png');
const mailTemplate = Handlebars.compile(readTemplateFile('mail.hbs').toString());
const linkPageTemplate = Handlebars.compile(readTemplateFile('linkPage.hbs').toString());

/** Returns a mail to `account` for `mailer.send`. `action`, `{ label, url }`, is optional. */
export function composeMail(account, { subject, message, action, note }) {
  const { email, locale, display_name, organisation } = account;
  const t = getTranslator(locale);
  const greeting = display_name ? t('mail.greeting', { display_name }) : t('mail.anonymousGreeting');
  const footer = t('mail.footer', { organisation_name: organisation.name });
  const linkHint = t('mail.linkHint');
  return {
    to: email,
    subject,
    text: [greeting, subject, message, action?.url, note, footer].filter(Boolean).join('\n\n'),
    html: mailTemplate({ locale, subject, greeting, message, action, note, linkHint, footer }),
    attachments: [{ cid: 'logo', filename: 'tamis.png', content: logo }],
  };
}

export function renderLinkPage(values) {
  return linkPageTemplate({ ...values, logoUrl: `data:image/png;base64,${logo.toString('base64')}` });
}

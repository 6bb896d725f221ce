import { LAN_API_URL, METRO_URL, PREVIEW_URL, LOCAL_API_URL } from './addresses.js';
import { findMailLink } from './fakeMailer.js';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/logins.js';

function printSection(heading, lines) {
  console.log(['', heading, ...lines.map((line) => `  ${line}`), ''].join('\n'));
}

export function printAddresses() {
  printSection('Tamis is running. Ctrl-C stops it.', [
    `Browser preview    ${PREVIEW_URL}`,
    `Development build  ${METRO_URL}`,
    `API                ${LAN_API_URL}`,
    `API reference      ${LOCAL_API_URL}/docs`,
  ]);
}

export function printLogins() {
  const logins = Object.values(TEST_LOGINS);
  const emailWidth = Math.max(...logins.map(({ email }) => email.length));
  printSection(
    `Test logins of the demo data (password: ${TEST_PASSWORD})`,
    logins.map(({ email, description }) => `${email.padEnd(emailWidth)}  ${description}`),
  );
}

function listAppLinks({ pathname, search }) {
  return [`Preview: ${PREVIEW_URL}${pathname}${search}`, `Phone:   tamis://${pathname.slice(1)}${search}`];
}

export function printMail(mail) {
  const link = findMailLink(mail);
  printSection(`Mail to ${mail.to}: ${mail.subject}`, [
    ...mail.text.split('\n').filter(Boolean),
    ...(link ? listAppLinks(link) : []),
  ]);
}

export function printPush(account, { title, body, data }) {
  printSection(`Push to ${account.email}: ${title}`, [
    body,
    `Tap in the preview: ${PREVIEW_URL}/?${new URLSearchParams({ push: JSON.stringify(data) })}`,
  ]);
}

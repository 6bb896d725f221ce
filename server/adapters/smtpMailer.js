import nodemailer from 'nodemailer';

// nodemailer's defaults would let one unresponsive server hold a job for ten minutes.
const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, url.searchParams.get(option) ?? SMTP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });
  return { send: (mail) => transport.sendMail(mail) };
}

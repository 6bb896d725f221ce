import nodemailer from 'nodemailer';

// nodemailer's defaults would let one unresponsive server hold a job for ten minutes.
const SMTP_TIMEOUT_MS = 15_000;

// The text of an SMTP reply is left out because it often quotes the recipient's address.
function describeSmtpError({ command, responseCode, message }) {
  return responseCode
    ? `SMTP command ${command} was answered with ${responseCode}`
    : `SMTP failed: ${message}`;
}

function isRecipientRejected({ command, responseCode }) {
  return command === 'RCPT TO' && responseCode >= 500;
}

/**
 * `send` rejects when the failure may be temporary, so that the job is retried. A mail's optional `id` and
 * `date` set its Message-ID and Date headers, by which mail systems recognise a duplicate.
 */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }, logger) {
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, url.searchParams.get(option) ?? SMTP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });
  const { hostname } = new URL(PUBLIC_URL);

  async function send({ id, ...mail }) {
    try {
      await transport.sendMail({ ...mail, messageId: id && `<${id}@${hostname}>` });
    } catch (error) {
      if (!isRecipientRejected(error)) {
        throw new Error(describeSmtpError(error), { cause: error });
      }
      logger.warn(`${describeSmtpError(error)}; the mail is not retried`);
    }
  }

  return { send };
}

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

function createSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/**
 * Starts an SMTP server on loopback. `rejectionCodes` maps a recipient to the reply code that refuses it, and
 * `onMail` can delay a delivery.
 */
export async function startSmtpServer() {
  const mails = [];
  const state = { isDown: false, rejectionCodes: new Map(), onMail: null };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(state.isDown ? createSmtpError(421, 'Unavailable') : null),
    onRcptTo({ address }, _session, callback) {
      const code = state.rejectionCodes.get(address);
      callback(code ? createSmtpError(code, `<${address}>: recipient rejected`) : null);
    },
    async onData(stream, _session, callback) {
      const mail = await simpleParser(stream);
      await state.onMail?.();
      mails.push(mail);
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    listMailsTo: (email) => mails.filter((mail) => mail.to.text === email),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  });
}

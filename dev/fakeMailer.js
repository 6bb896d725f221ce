/** A mailer that records its mails instead of sending them. */
export function createFakeMailer({ onSend } = {}) {
  const sentMails = [];

  async function send(mail) {
    sentMails.push(mail);
    await onSend?.(mail);
  }

  function listMailsTo(email) {
    return sentMails.filter((mail) => mail.to === email);
  }

  function clearMails() {
    sentMails.length = 0;
  }

  return { send, listMailsTo, clearMails };
}

/** Returns the activation or reset link of `mail` as a URL, or null. */
export function findMailLink(mail) {
  const match = mail.text.match(/^http\S+\?token=\S+$/m);
  return match && new URL(match[0]);
}

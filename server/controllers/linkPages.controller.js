import { LOCALES } from '@tamis/domain';
import { createOwnerContext } from '../database/context.js';
import { getTranslator } from '../i18n/index.js';
import { findLinkAccount } from '../services/linkTokens.service.js';
import { renderLinkPage } from '../templates/index.js';

// Mail scanners follow links, so these pages only read the token and pass it on to the app.
async function sendLinkPage(request, response, { purpose, appPath }) {
  const context = createOwnerContext(request.app.locals.dependencies);
  const { APP_LINK_PREFIX, APP_STORE_URL, PLAY_STORE_URL } = context.config;
  const token = String(request.query.token);
  const account = await findLinkAccount(context, token, purpose);
  const locale = account?.locale ?? (request.acceptsLanguages(LOCALES) || LOCALES[0]);
  const t = getTranslator(locale);
  const textKey = `linkPage.${purpose}.${account ? 'valid' : 'invalid'}`;

  response.status(account ? 200 : 410).send(
    renderLinkPage({
      locale,
      tagline: t('tagline'),
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      appUrl: account && `${APP_LINK_PREFIX}${appPath}?token=${token}`,
      openLabel: t('linkPage.openApp'),
      installHint: t('linkPage.installHint'),
      appStoreUrl: APP_STORE_URL,
      playStoreUrl: PLAY_STORE_URL,
    }),
  );
}

export function sendActivationPage(request, response) {
  return sendLinkPage(request, response, { purpose: 'activation', appPath: 'activate' });
}

export function sendPasswordResetPage(request, response) {
  return sendLinkPage(request, response, { purpose: 'password_reset', appPath: 'reset-password' });
}

import { createHmac, timingSafeEqual } from 'node:crypto';

function createSignature(config, path, expires) {
  return createHmac('sha256', config.URL_SIGNING_SECRET).update(`${path}?${expires}`).digest('base64url');
}

/** Returns an absolute URL that grants access to `path` until `expiresAt`, a Date. */
export function createSignedUrl({ config, baseUrl = config.PUBLIC_URL }, path, expiresAt) {
  const expires = Math.floor(expiresAt / 1000);
  return `${baseUrl}${path}?expires=${expires}&signature=${createSignature(config, path, expires)}`;
}

export function isSignedUrlValid({ config, now }, path, { expires, signature }) {
  const expectedBytes = Buffer.from(createSignature(config, path, expires));
  const actualBytes = Buffer.from(String(signature));
  return (
    actualBytes.length === expectedBytes.length &&
    timingSafeEqual(actualBytes, expectedBytes) &&
    now < expires * 1000
  );
}

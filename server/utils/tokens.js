import { hash, randomBytes } from 'node:crypto';

const TOKEN_SIZE_BYTES = 32;

export function generateToken() {
  return randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
}

export function hashToken(token) {
  return hash('sha256', token);
}

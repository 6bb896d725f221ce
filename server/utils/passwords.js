import argon2 from 'argon2';

// Argon2id with 19 MiB and 2 passes, so that a whole club can sign in at once on a small server.
const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export function hashPassword(password) {
  return argon2.hash(password, HASH_OPTIONS);
}

export function verifyPassword(passwordHash, password) {
  return argon2.verify(passwordHash, password);
}

import { createMutex } from '../../services/async';
import { revokeToken } from './api';

// The server pushes to this phone until it revokes the token, so an offline sign-out is sent later.
const STORAGE_KEY = 'tokensToRevoke';

const runExclusive = createMutex();

async function readTokens(secureStore) {
  return (await secureStore.readJson(STORAGE_KEY)) ?? [];
}

function updateTokens(secureStore, getNextTokens) {
  return runExclusive(async () => {
    await secureStore.writeJson(STORAGE_KEY, getNextTokens(await readTokens(secureStore)));
  });
}

export function addPendingRevocation(secureStore, token) {
  return updateTokens(secureStore, (tokens) => [...tokens, token]);
}

/** Rejects at the first transient failure, and keeps the remaining tokens for the next call. */
export async function sendPendingRevocations(secureStore) {
  for (const token of await readTokens(secureStore)) {
    try {
      await revokeToken(token);
    } catch (error) {
      if (error.isTransient) {
        throw error;
      }
    }
    await updateTokens(secureStore, (tokens) => tokens.filter((storedToken) => storedToken !== token));
  }
}

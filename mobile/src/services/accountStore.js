import AsyncStorage from '@react-native-async-storage/async-storage';
import { STAFF_ROLES } from '@tamis/domain';
import { create } from 'zustand';
import { readJson, writeJson } from './storage';

const STORAGE_KEY_PREFIX = 'account:';

export const useAccountStore = create(() => ({
  token: null,
  account: null,
  preferredAudience: null,
  preferredPlayerId: null,
  /** The error code with which the server ended the last sign-in, if it did. */
  signOutCode: null,
  /** The number of sign-ins since launch. */
  signInCount: 0,
}));

/** Lists the sets of tabs that `account` can use, the default first. */
export function listAudiences(account) {
  if (!STAFF_ROLES.includes(account.role)) {
    return ['family'];
  }
  return account.players.length > 0 ? ['staff', 'family'] : ['staff'];
}

export function selectAudience(audience) {
  useAccountStore.setState({ preferredAudience: audience });
}

export function selectPlayer(playerId) {
  useAccountStore.setState({ preferredPlayerId: playerId });
}

/** Returns the signed-in account, or null. */
export function useAccount() {
  return useAccountStore((state) => state.account);
}

/** Returns `staff` or `family`, or null while signed out. */
export function getAudience({ account, preferredAudience } = useAccountStore.getState()) {
  if (!account) {
    return null;
  }
  const audiences = listAudiences(account);
  return audiences.includes(preferredAudience) ? preferredAudience : audiences[0];
}

export function useAudience() {
  return useAccountStore(getAudience);
}

/** Returns the linked child that the family tabs show, or null when the account has none. */
export function useSelectedPlayer() {
  return useAccountStore(({ account, preferredPlayerId }) => {
    const players = account?.players ?? [];
    return players.find((player) => player.id === preferredPlayerId) ?? players[0] ?? null;
  });
}

function getStorageKey(accountId) {
  return STORAGE_KEY_PREFIX + accountId;
}

export async function listStoredAccountIds() {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
    .map((key) => key.slice(STORAGE_KEY_PREFIX.length));
}

export function readAccountState(accountId) {
  return readJson(getStorageKey(accountId));
}

export function writeAccountState({ account, preferredAudience, preferredPlayerId }) {
  return writeJson(getStorageKey(account.id), { account, preferredAudience, preferredPlayerId });
}

export function removeAccountState(accountId) {
  return AsyncStorage.removeItem(getStorageKey(accountId));
}

/** Tells whether `playerId` is one of the players linked to `account`. */
export function isLinkedToPlayer(account, playerId) {
  return account.players.some(({ id }) => id === playerId);
}

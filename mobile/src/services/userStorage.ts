import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user:';
const CURRENT_USER_ID_KEY = `${KEY_PREFIX}currentId`;

/** One user's part of AsyncStorage. It is also a zustand `StateStorage`. */
export interface UserStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  listItems: (keyPrefix: string) => Promise<{ key: string; value: string }[]>;
}

/** Once `signal` aborts, writes are dropped, so a late one cannot undo `clearUserStorage`. */
export function createUserStorage(userId: string, signal: AbortSignal): UserStorage {
  const namespace = `${KEY_PREFIX}${userId}:`;
  return {
    getItem: (key) => AsyncStorage.getItem(namespace + key),
    async setItem(key, value) {
      if (!signal.aborted) await AsyncStorage.setItem(namespace + key, value);
    },
    async removeItem(key) {
      if (!signal.aborted) await AsyncStorage.removeItem(namespace + key);
    },
    async listItems(keyPrefix) {
      const entries = await AsyncStorage.multiGet(await listKeys(namespace + keyPrefix));
      return entries.map(([key, value]) => ({
        key: key.slice(namespace.length),
        value: value ?? '',
      }));
    },
  };
}

async function listKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export function getCurrentUserId(): Promise<string | null> {
  return AsyncStorage.getItem(CURRENT_USER_ID_KEY);
}

export function setCurrentUserId(userId: string): Promise<void> {
  return AsyncStorage.setItem(CURRENT_USER_ID_KEY, userId);
}

/** Removes the current user id and the data of every user. */
export async function clearUserStorage(): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(KEY_PREFIX));
}

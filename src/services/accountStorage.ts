import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * AsyncStorage key of a value that belongs to one account. Signing out removes
 * these values; a session that merely expires keeps them.
 */
export function getAccountStorageKey(userId: string, name: string): string {
  return `account.${userId}.${name}`;
}

export async function clearAccountStorage(userId: string): Promise<void> {
  const prefix = getAccountStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(prefix)));
}

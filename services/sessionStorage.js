import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { deleteSecret, readSecret, writeSecret } from './secretStorage';

const TOKEN_KEY = 'readback.token.v1';
const USER_KEY = 'readback.user.v1';

const storedUserSchema = z.looseObject({ id: z.string(), email: z.string() });

/**
 * Returns the stored session, or null. Both halves must exist: the iOS keychain outlives an
 * uninstall and AsyncStorage does not, so a fresh install starts signed out.
 */
export async function loadSession() {
  const [token, userJson] = await Promise.all([
    readSecret(TOKEN_KEY),
    AsyncStorage.getItem(USER_KEY),
  ]);
  if (!token || !userJson) return null;
  return { token, user: storedUserSchema.parse(JSON.parse(userJson)) };
}

export async function saveUser(user) {
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function saveSession({ token, user }) {
  // In this order, an interrupted write cannot pair one account's token with another's profile.
  await AsyncStorage.removeItem(USER_KEY);
  await writeSecret(TOKEN_KEY, token);
  await saveUser(user);
}

export async function clearSession() {
  await Promise.all([AsyncStorage.removeItem(USER_KEY), deleteSecret(TOKEN_KEY)]);
}

import AsyncStorage from '@react-native-async-storage/async-storage';

const getStorageKey = (userId) => `readback.reading.v1.${userId}`;

export async function loadReadingState(userId) {
  return JSON.parse(await AsyncStorage.getItem(getStorageKey(userId)));
}

export const saveReadingState = (userId, state) =>
  AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(state));

export const deleteReadingState = (userId) => AsyncStorage.removeItem(getStorageKey(userId));

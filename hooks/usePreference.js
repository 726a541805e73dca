import { useReadingStore } from '../stores/readingStore';

/** Like useState, for a small value that is stored on this device for the signed-in account. */
export function usePreference(name, defaultValue) {
  const value = useReadingStore((state) => state.preferences[name]);
  const setPreferences = useReadingStore((state) => state.setPreferences);
  return [value ?? defaultValue, (nextValue) => setPreferences({ [name]: nextValue })];
}

import { type Preferences, usePreferencesStore } from "@/store/preferences.store";

const updatePreferences = (changes: Partial<Preferences>) => usePreferencesStore.setState(changes);

export function usePreferences(): [Preferences, typeof updatePreferences] {
  return [usePreferencesStore(), updatePreferences];
}

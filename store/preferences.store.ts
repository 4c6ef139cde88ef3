import { create } from "zustand";

import type { KeyValueStorage } from "@/device/key-value-storage";
import type { Language } from "@/locales/translate";

export type ThemePreference = "system" | "light" | "dark";
export type LanguagePreference = "system" | Language;

export type Preferences = { theme: ThemePreference; language: LanguagePreference };

/** Choices that belong to the phone and outlast a sign-out. Change them with `setState`. */
export const usePreferencesStore = create<Preferences>()(() => ({
  theme: "system",
  language: "system",
}));

const STORAGE_KEY = "preferences";

/** Loads the stored preferences, and stores each later change. */
export async function restorePreferences(storage: KeyValueStorage): Promise<void> {
  const stored = await storage.getItem(STORAGE_KEY);
  if (stored) usePreferencesStore.setState(JSON.parse(stored) as Preferences);
  usePreferencesStore.subscribe((state) => storage.setItem(STORAGE_KEY, JSON.stringify(state)));
}

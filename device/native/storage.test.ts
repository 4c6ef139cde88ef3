import * as SecureStore from "expo-secure-store";
import { Storage } from "expo-sqlite/kv-store";

import { preferences, secureStorage } from "@/device/native/storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock("expo-sqlite/kv-store", () => ({ Storage: { setItem: jest.fn() } }));

test("stores a secret for this phone only, readable while it is locked", async () => {
  await secureStorage.setItem("tokens", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("tokens", "secret", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("reads a missing secret as null", async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);

  await expect(secureStorage.getItem("tokens")).resolves.toBeNull();
});

test("stores a preference in SQLite, which a reinstall erases", async () => {
  await preferences.setItem("me", "{}");

  expect(Storage.setItem).toHaveBeenCalledWith("me", "{}");
});

import { get } from "react-native-passkeys";

import { passkeys } from "@/device/native/passkeys";

jest.mock("react-native-passkeys", () => ({
  get: jest.fn(),
  create: jest.fn(),
  isSupported: jest.fn(),
}));

test.each([
  ["iOS", "UserCancelledException: User cancelled the passkey interaction"],
  ["Android", "UserCancelled"],
])("resolves to null when the user cancels on %s", async (_platform, message) => {
  jest.mocked(get).mockRejectedValue(new Error(message));

  expect(await passkeys.getCredential({ challenge: "abc" })).toBeNull();
});

test("rejects on any other failure", async () => {
  jest.mocked(get).mockRejectedValue(new Error("NoCredentials"));

  await expect(passkeys.getCredential({ challenge: "abc" })).rejects.toThrow("NoCredentials");
});

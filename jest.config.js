const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/server", "/dist/"],
};

module.exports = {
  // Some sync tests simulate hours of retries. The timeout only catches a hang.
  testTimeout: 120_000,
  projects: [
    // Logic without React Native: rules, SQLite queries, sync.
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/device/native/", "<rootDir>/e2e/"],
    },
    // The sync engine against the real server, which needs PostgreSQL.
    {
      ...shared,
      displayName: "integration",
      testEnvironment: "node",
      testMatch: ["<rootDir>/e2e/**/*.test.ts"],
    },
    // Screens and native adapters.
    {
      ...shared,
      displayName: "native",
      preset: "jest-expo",
      setupFiles: ["<rootDir>/dev/testing/jest-native-setup.ts"],
      // supercluster and kdbush are published as ES modules.
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", "(?!(supercluster|kdbush|"),
      ),
      testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/device/native/**/*.test.ts"],
    },
  ],
};

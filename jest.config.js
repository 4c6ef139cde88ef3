const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/server", "/dist/"],
};

module.exports = {
  projects: [
    // Logic without React Native: rules, SQLite queries, sync.
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/device/native/"],
    },
    // Screens and native adapters.
    {
      ...shared,
      displayName: "native",
      preset: "jest-expo",
      // supercluster and kdbush are published as ES modules.
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", "(?!(supercluster|kdbush|"),
      ),
      testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/device/native/**/*.test.ts"],
    },
  ],
};

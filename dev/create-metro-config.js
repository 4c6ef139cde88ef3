const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const repositoryRoot = path.dirname(require.resolve("../package.json"));

/** Configures an Expo project below dev/ to use the repository's source and packages. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.nodeModulesPaths = [path.join(repositoryRoot, "node_modules")];
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]server[\\/]\.(venv|data)[\\/]/,
  ].flat();
  return config;
};

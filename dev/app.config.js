// The browser preview: `expo start dev --web`.
module.exports = {
  name: "Berm",
  slug: "berm-preview",
  platforms: ["web"],
  web: { output: "single" },
  experiments: { reactCompiler: true },
};

// JavaScript for a development build on a phone: `expo start dev/phone --dev-client`.
// The build itself comes from the root app.config.ts.
module.exports = {
  name: "Berm",
  slug: "berm",
  scheme: "berm",
  platforms: ["ios", "android"],
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL ?? "http://localhost:8000", hasFirebase: false },
};

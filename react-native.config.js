// Crashlytics' iOS build phase fails without GoogleService-Info.plist, so a build without
// Firebase's files links neither of its packages.
const hasFirebase = Boolean(
  process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICE_INFO_PLIST,
);
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};

import type { ExpoConfig } from "expo/config";

// docs/phone-builds.md describes each variable.
const API_URL = new URL(process.env.API_URL ?? "http://localhost:8000");
const APP_ID = process.env.APP_ID ?? "com.berm.app";
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER ?? 1);
// The Maps SDK crashes when the manifest has no key, and only withholds the map for an invalid one.
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY ?? "unset";
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICE_INFO_PLIST = process.env.GOOGLE_SERVICE_INFO_PLIST;

const EMERALD = "#047857";
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST);
/** The systems verify links and passkeys only for an HTTPS domain. */
const associatedHosts = API_URL.protocol === "https:" ? [API_URL.hostname] : [];

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: "Berm uses the camera to add photos to a report.",
    NSPhotoLibraryUsageDescription: "Berm adds the photos that you choose to a report.",
    NSLocationWhenInUseUsageDescription:
      "Berm uses your location to pin reports and show nearby work, and shares it with your team only if you turn that on.",
  },
  nl: {
    NSCameraUsageDescription: "Berm gebruikt de camera om foto's aan een melding toe te voegen.",
    NSPhotoLibraryUsageDescription: "Berm voegt de foto's die je kiest toe aan een melding.",
    NSLocationWhenInUseUsageDescription:
      "Berm gebruikt je locatie om meldingen op de kaart te zetten en werk in de buurt te tonen, en deelt die alleen met je team als je dat aanzet.",
  },
};

const firebasePlugins: ExpoConfig["plugins"] = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  [
    "expo-build-properties",
    { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
  ],
];

const config: ExpoConfig = {
  name: "Berm",
  slug: "berm",
  version: "1.0.0",
  scheme: "berm",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: EMERALD,
  icon: "./assets/icon.png",
  locales: { en: { ios: PERMISSION_TEXTS.en }, nl: { ios: PERMISSION_TEXTS.nl } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    associatedDomains: associatedHosts.flatMap((host) => [
      `applinks:${host}`,
      `webcredentials:${host}`,
    ]),
    config: { usesNonExemptEncryption: false },
    infoPlist: PERMISSION_TEXTS.en,
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A restored outbox would be sent again from a second phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: EMERALD,
    },
    intentFilters: associatedHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/invitations/" }],
    })),
    // WRITE_EXTERNAL_STORAGE stays: the image picker requires it for the camera before Android 10.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: EMERALD, defaultChannel: "reports" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: EMERALD },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: API_URL.href.replace(/\/$/, ""), hasFirebase },
};

export default config;

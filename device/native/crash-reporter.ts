import type * as Crashlytics from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "@/device/crash-reporter";

function removeMessage(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);
  const redactedError = new Error(error.name);
  redactedError.stack = error.stack?.replace(`${error.name}: ${error.message}`, error.name);
  return redactedError;
}

export function createCrashReporter(hasFirebase: boolean): CrashReporter {
  if (!hasFirebase) return { recordError: (error) => console.error(error) };

  // A static import would also run in a build that does not link the native module.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library: typeof Crashlytics = require("@react-native-firebase/crashlytics");
  // Creating the instance also installs the handler for uncaught errors.
  const crashlytics = library.getCrashlytics();
  return { recordError: (error) => library.recordError(crashlytics, removeMessage(error)) };
}

export type CrashReporter = {
  /** Reports the error's type and stack. Its message may hold users' text, and is not sent. */
  recordError: (error: unknown) => void;
};

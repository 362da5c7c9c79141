/** The default handler terminates the process, which would cancel the report's request. */
const FATAL_ERROR_DELAY_MS = 500;

/** Passes each uncaught JavaScript error to `reportCrash`, then to React Native's handler. */
export function reportUncaughtErrors(reportCrash: (error: unknown) => void): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reportCrash(error);
    if (isFatal) {
      setTimeout(() => defaultHandler(error, isFatal), FATAL_ERROR_DELAY_MS);
    } else {
      defaultHandler(error, isFatal);
    }
  });
}

/** Returns a function whose calls share one run of `operation`. A failed run is not remembered. */
export function runOnceUntilSuccess(operation: () => Promise<void>): () => Promise<void> {
  let sharedRun: Promise<void> | null = null;

  return () => {
    sharedRun ??= operation().catch((error: unknown) => {
      sharedRun = null;
      throw error;
    });
    return sharedRun;
  };
}

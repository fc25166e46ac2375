/** A failure that the operator can fix. The message is one sentence, printed without a stack. */
export class OperatorError extends Error {}

/** Returns the root cause's system error code, such as `ENOENT`, or else its message. */
export function describeCause(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.cause) return describeCause(error.cause);
  const isSystemError = 'code' in error && /^E[A-Z]+$/.test(String(error.code));
  return isSystemError ? String(error.code) : error.message;
}

/** Runs the main function of an entry point. An `OperatorError` ends the process with code 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  // Databases and backups are readable only by the user that runs the server.
  process.umask(0o077);
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

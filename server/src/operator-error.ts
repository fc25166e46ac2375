/** A failure that the operator can fix. The message is one sentence, printed without a stack. */
export class OperatorError extends Error {}

/** Returns a system error code such as `ENOENT`, or else the error's message. */
export function describeCause(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const isSystemError = 'code' in error && /^E[A-Z_]+$/.test(String(error.code));
  return isSystemError ? String(error.code) : error.message;
}

/** Runs the main function of an entry point. An `OperatorError` ends the process with code 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

import { type DestinationStream, type Logger, pino } from 'pino';

/** Properties that name the kind of a failure, and never hold a value. */
const SAFE_ERROR_PROPERTIES = new Set([
  'code',
  'constraint',
  'errcode',
  'errstr',
  'responseCode',
  'routine',
  'syscall',
  'table',
]);

/** Omits the message: database, parser and SMTP errors quote users' data in it. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = '', message } = error;
  const messageIndex = stack.indexOf(message);
  const frames = messageIndex < 0 ? '' : stack.slice(messageIndex + message.length);
  return {
    type: error.constructor.name,
    ...Object.fromEntries(Object.entries(error).filter(([key]) => SAFE_ERROR_PROPERTIES.has(key))),
    stack: frames.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines, to standard output by default. Pass an error as `{ err }`. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    { serializers: { err: serializeError }, timestamp: pino.stdTimeFunctions.isoTime },
    destination,
  );
}

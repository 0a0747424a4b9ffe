import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's message may quote a query's values or an address, so only where it arose is logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    at: frames.filter((frame) => frame.startsWith('    at ')).map((frame) => frame.slice(7)),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log an error as `log.error({ error }, 'what failed')`. */
export function openLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError, err: describeError } }, destination);
}

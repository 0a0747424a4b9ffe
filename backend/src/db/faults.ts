// The system's codes for a lost connection, then PostgreSQL's: connection, shutdown, too many.
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|57P|53300)/;
// The driver gives its own such errors no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Tests an error and its causes, since Drizzle wraps the driver's. */
function faultTest(matches: (fault: NodeJS.ErrnoException) => boolean) {
  const holds = (error: unknown): boolean =>
    error instanceof Error && (matches(error) || holds(error.cause));
  return holds;
}

export const isDatabaseOutage = faultTest(
  ({ code = '', syscall, message }) =>
    syscall === 'connect' || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message),
);
export const isDeadlock = faultTest(({ code }) => code === '40P01');
/** A row was to point at one that has just been deleted. */
export const isBrokenReference = faultTest(({ code }) => code === '23503');

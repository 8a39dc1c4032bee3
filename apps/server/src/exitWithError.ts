/** Joins the messages of `error` and its causes. */
function describeError(error: unknown): string {
  // A refused connection to a host name with several addresses has no message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join(', ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause === undefined
    ? error.message
    : `${error.message}: ${describeError(error.cause)}`;
}

/** Prints one message for the operator, without a stack trace, and exits with code 1. */
export function exitWithError(error: unknown): never {
  process.stderr.write(`${describeError(error)}\n`);
  process.exit(1);
}

/** Joins the messages of an error and its causes into one line. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError && !error.message) {
    return describeError(error.errors[0]);
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

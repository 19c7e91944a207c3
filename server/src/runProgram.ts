import { describeError, getRootCause, isDatabaseUnavailable } from './db/errors.js';
import { OperatorError } from './OperatorError.js';

/** Runs the body of an entry point. On failure, prints the reason and exits with status 1. */
export async function runProgram(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (error instanceof OperatorError) {
      console.error(error.message);
    } else if (isDatabaseUnavailable(error)) {
      console.error(`Cannot use the database that DATABASE_URL names: ${describeError(error)}`);
    } else {
      console.error(getRootCause(error));
    }
    process.exit(1);
  }
}

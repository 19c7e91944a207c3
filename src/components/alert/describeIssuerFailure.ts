import { IssuerError } from '../../lib/issuer/IssuerError';
import type { ErrorReporter } from '../../lib/system/ErrorReporter';

/** The text to show for a rejected issuer operation. Logs any error that is not an `IssuerError`. */
export function describeIssuerFailure(operation: string, error: unknown, errors: ErrorReporter): string {
  if (error instanceof IssuerError) {
    return error.message;
  }
  errors.logError(operation, error);
  return 'Something went wrong. Try again.';
}

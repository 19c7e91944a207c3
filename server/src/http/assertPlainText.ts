import { httpErrors } from './httpErrors.js';

// With the u flag, \p{Cs} matches unpaired surrogates only.
const FORBIDDEN_CHARACTER_PATTERN = /(?!\n)[\p{Cc}\p{Cs}]/u;

/** Refuses control characters other than line feed, and unpaired surrogates, in each value of `fields`. */
export function assertPlainText(fields: Record<string, string>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (FORBIDDEN_CHARACTER_PATTERN.test(text)) {
      throw httpErrors.createInvalidFieldError(
        field,
        'contains a control character or an incomplete character',
      );
    }
  }
}

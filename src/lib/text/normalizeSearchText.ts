const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Folds case, accents and full-width forms. SQLite's own `LIKE` folds ASCII case only. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENT_PATTERN, '').toLowerCase();
}

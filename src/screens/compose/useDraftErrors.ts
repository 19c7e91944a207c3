import type { Draft } from '../../lib/issuer/draft';
import { validateDraft } from '../../lib/issuer/draftValidation';
import type { DraftErrors } from '../../lib/issuer/draftValidation';
import { useTime } from '../../store/hooks';

/**
 * The errors to show. An invalid value is reported at once, including an exact expiry that time has overtaken.
 * An empty field is reported only if `isSubmitted`.
 */
export function useDraftErrors(draft: Draft, isSubmitted: boolean): DraftErrors {
  // Only an exact expiry depends on the time, so no other draft renders each second.
  const nowMs = useTime((timeMs) => (draft.expiry.kind === 'time' ? timeMs : 0));
  const errors = validateDraft(draft, nowMs).errors ?? {};
  const isFilled = (field: keyof Draft): boolean => {
    const value = draft[field];
    return typeof value === 'string' ? value.trim() !== '' : value !== null;
  };
  return Object.fromEntries(
    Object.entries(errors).filter(([field]) => isSubmitted || isFilled(field as keyof Draft)),
  );
}

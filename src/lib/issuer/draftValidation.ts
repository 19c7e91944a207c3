import { z } from 'zod';
import { CATEGORIES, SEVERITIES } from '../alerts/alert';
import type { Category, Severity } from '../alerts/alert';
import { FORBIDDEN_CHARACTER_PATTERN, MAX_ALERT_LIFETIME_MS } from '../alerts/validation';
import {
  postAlertBodyBodyMax,
  postAlertBodyRadiusKmMax,
  postAlertBodyRadiusKmMin,
  postAlertBodyTitleMax,
} from '../api/generated/schemas';
import type { CircularArea } from '../geo/coordinates';
import { MINUTE_MS } from '../system/durations';
import { resolveExpiryMs } from './draft';
import type { Draft, DraftExpiry } from './draft';

export const MAX_TITLE_LENGTH = postAlertBodyTitleMax;
export const MAX_BODY_LENGTH = postAlertBodyBodyMax;
export const MIN_ALERT_RADIUS_KM = postAlertBodyRadiusKmMin;
export const MAX_ALERT_RADIUS_KM = postAlertBodyRadiusKmMax;
export const MIN_ALERT_LIFETIME_MS = 15 * MINUTE_MS;

export interface ValidDraft {
  title: string;
  body: string;
  severity: Severity;
  category: Category;
  area: CircularArea;
  expiry: DraftExpiry;
}

export type DraftErrors = Partial<Record<keyof Draft, string>>;

export type DraftValidation =
  { validDraft: ValidDraft; errors: null } | { validDraft: null; errors: DraftErrors };

/** Cleans pasted text: other line endings become line feeds, tabs become spaces, other controls are dropped. */
export function normalizeBody(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u0085]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(new RegExp(FORBIDDEN_CHARACTER_PATTERN, 'gu'), '')
    .trim();
}

export function normalizeTitle(text: string): string {
  return normalizeBody(text).replace(/\s+/g, ' ');
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

function createTextSchema(maxLength: number, emptyMessage: string, fieldLabel: string): z.ZodString {
  return z
    .string()
    .min(1, emptyMessage)
    .max(maxLength, `Shorten the ${fieldLabel} to ${maxLength} characters or fewer.`);
}

const RADIUS_MESSAGE = `Choose a radius from ${MIN_ALERT_RADIUS_KM} to ${MAX_ALERT_RADIUS_KM} km.`;

const sendableFieldsSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH, 'Enter a title.', 'title'),
  body: createTextSchema(MAX_BODY_LENGTH, 'Enter a message.', 'message'),
  severity: z.enum(SEVERITIES, 'Choose a severity.'),
  category: z.enum(CATEGORIES, 'Choose a category.'),
  area: z.object(
    {
      center: z.object({ lat: z.number(), lon: z.number() }),
      radiusKm: z.number().min(MIN_ALERT_RADIUS_KM, RADIUS_MESSAGE).max(MAX_ALERT_RADIUS_KM, RADIUS_MESSAGE),
    },
    'Choose the area.',
  ),
  expiry: z
    .number()
    .positive('Choose an expiry time in the future.')
    .min(MIN_ALERT_LIFETIME_MS, 'Choose an expiry at least 15 minutes from now.')
    .max(MAX_ALERT_LIFETIME_MS, 'Choose an expiry at most 72 hours from now.'),
});

/** The messages are written for the issuer, one for each invalid field. */
export function validateDraft(draft: Draft, nowMs: number): DraftValidation {
  const result = sendableFieldsSchema.safeParse({
    ...draft,
    title: normalizeTitle(draft.title),
    body: normalizeBody(draft.body),
    expiry: resolveExpiryMs(draft.expiry, nowMs) - nowMs,
  });
  if (result.success) {
    return { validDraft: { ...result.data, expiry: draft.expiry }, errors: null };
  }
  const errors: DraftErrors = {};
  for (const { path, message } of result.error.issues) {
    errors[path[0] as keyof Draft] ??= message;
  }
  return { validDraft: null, errors };
}

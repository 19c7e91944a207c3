import { z } from 'zod';
import { CATEGORIES, getAlertArea, SEVERITIES } from '../alerts/alert';
import type { Alert } from '../alerts/alert';
import { HOUR_MS } from '../system/durations';
import type { StorageFormat } from '../system/PersistedValue';

const draftSchema = z.object({
  title: z.string(),
  body: z.string(),
  severity: z.enum(SEVERITIES).nullable(),
  category: z.enum(CATEGORIES).nullable(),
  area: z.object({ center: z.object({ lat: z.number(), lon: z.number() }), radiusKm: z.number() }).nullable(),
  expiry: z.discriminatedUnion('kind', [
    /** Counted from the moment of sending. */
    z.object({ kind: z.literal('duration'), durationMs: z.number() }),
    z.object({ kind: z.literal('time'), timeMs: z.number() }),
  ]),
});

/** The Compose form as typed. It need not be valid. */
export type Draft = z.infer<typeof draftSchema>;

export type DraftExpiry = Draft['expiry'];

export const EMPTY_DRAFT: Draft = {
  title: '',
  body: '',
  severity: null,
  category: null,
  area: null,
  expiry: { kind: 'duration', durationMs: 6 * HOUR_MS },
};

export const DRAFT_FORMAT: StorageFormat<Draft> = {
  key: 'draft',
  version: 1,
  schema: draftSchema,
  defaultValue: EMPTY_DRAFT,
};

export function resolveExpiryMs(expiry: DraftExpiry, nowMs: number): number {
  return expiry.kind === 'time' ? expiry.timeMs : nowMs + expiry.durationMs;
}

/** For "Send again": the same content and lifetime, counted from the new moment of sending. */
export function createDraftFromAlert(alert: Alert): Draft {
  const { title, body, severity, category } = alert;
  const durationMs = Date.parse(alert.expiresAt) - Date.parse(alert.issuedAt);
  return {
    title,
    body,
    severity,
    category,
    area: getAlertArea(alert),
    expiry: { kind: 'duration', durationMs },
  };
}

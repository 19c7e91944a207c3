import { z } from 'zod';
import { listIssuerKeysResponseItem, postAlertBody } from '../api/generated/schemas';
import { HOUR_MS } from '../system/durations';
import type { Alert, IssuerKey } from './alert';

export const MAX_ALERT_LIFETIME_MS = 72 * HOUR_MS;

/** How many records a loop may parse, without verifying them, before it yields to the event loop. */
export const VALIDATIONS_PER_YIELD = 100;

/** Control characters other than line feed. With the `u` flag, the last range matches unpaired surrogates only. */
export const FORBIDDEN_CHARACTER_PATTERN = /[\0-\t\v-\x1f\x7f-\x9f\ud800-\udfff]/u;

const calendarTimestampSchema = z.iso.datetime();

function isPlainText(text: string): boolean {
  return !FORBIDDEN_CHARACTER_PATTERN.test(text);
}

function hasValidLifetime({ issuedAt, expiresAt }: Alert): boolean {
  const lifetimeMs = Date.parse(expiresAt) - Date.parse(issuedAt);
  return (
    [issuedAt, expiresAt].every((timestamp) => calendarTimestampSchema.safeParse(timestamp).success) &&
    lifetimeMs > 0 &&
    lifetimeMs <= MAX_ALERT_LIFETIME_MS
  );
}

/** Returns null unless `input` meets the Alert schema of server/openapi.yaml. Does not check the signature. */
export function parseAlert(input: unknown): Alert | null {
  const { data: alert } = postAlertBody.safeParse(input);
  return alert && [alert.issuerName, alert.title, alert.body].every(isPlainText) && hasValidLifetime(alert)
    ? alert
    : null;
}

/** Returns null unless `input` meets the IssuerKey schema of server/openapi.yaml. Does not check the signature. */
export function parseIssuerKey(input: unknown): IssuerKey | null {
  const { data: issuerKey } = listIssuerKeysResponseItem.safeParse(input);
  return issuerKey && isPlainText(issuerKey.issuerName) ? issuerKey : null;
}

/** Compares two validated records, whose fields are all primitives. */
export function isIdenticalRecord<T extends Alert | IssuerKey>(first: T, second: T): boolean {
  return (Object.keys(first) as (keyof T)[]).every((field) => first[field] === second[field]);
}

import { z } from 'zod';
import type { IssuerKey } from '../keys/issuerKeys.js';

/** Why the server closes a socket, with the WebSocket close code. */
export const CLOSE_CODES = {
  shutdown: 1001,
  unavailable: 1013,
  invalid_message: 4400,
  unknown_token: 4401,
  subscribe_timeout: 4408,
  too_many_messages: 4429,
} as const;

export type CloseReason = keyof typeof CLOSE_CODES;

const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);

export function parseClientMessage(text: string): z.infer<typeof clientMessageSchema> | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export const SUBSCRIBED_MESSAGE = JSON.stringify({ type: 'subscribed' });
export const PONG_MESSAGE = JSON.stringify({ type: 'pong' });

export function createAlertMessage(alertJson: string): string {
  return `{"type":"alert","alert":${alertJson}}`;
}

export function createIssuerKeyMessage(issuerKey: IssuerKey): string {
  return JSON.stringify({ type: 'issuerKey', issuerKey });
}

const FINAL_TEXT_FRAME = 0x81;
const EXTENDED_LENGTH_MARKER = 126;

/** An unmasked WebSocket text frame (RFC 6455, section 5.2). Throws a RangeError from 64 KiB. */
export function encodeTextFrame(text: string): Buffer {
  const payload = Buffer.from(text);
  if (payload.length < EXTENDED_LENGTH_MARKER) {
    return Buffer.concat([Buffer.of(FINAL_TEXT_FRAME, payload.length), payload]);
  }
  const header = Buffer.of(FINAL_TEXT_FRAME, EXTENDED_LENGTH_MARKER, 0, 0);
  header.writeUInt16BE(payload.length, 2);
  return Buffer.concat([header, payload]);
}

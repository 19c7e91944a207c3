import { z } from 'zod';
import type { StorageFormat } from '../system/PersistedValue';

const issuerSessionSchema = z.object({
  issuerId: z.string(),
  displayName: z.string(),
  email: z.string(),
  keyId: z.string(),
  privateKey: z.string(),
  /** Null once the server has refused it. Signing needs no token. */
  token: z.string().nullable(),
});

export type IssuerSession = z.infer<typeof issuerSessionSchema>;

/** Holds secrets: for the keychain only. */
export const ISSUER_SESSION_FORMAT: StorageFormat<IssuerSession | null> = {
  key: 'issuerSession',
  version: 1,
  schema: issuerSessionSchema,
  defaultValue: null,
};

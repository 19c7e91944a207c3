import { z } from 'zod';

export interface ServerSettings {
  apiUrl: string;
  authorityPublicKey: string;
}

const API_URL_MESSAGE = 'EXPO_PUBLIC_API_URL must be the https:// URL of the server.';
const AUTHORITY_KEY_MESSAGE =
  'EXPO_PUBLIC_AUTHORITY_PUBLIC_KEY must be the public authority key: 32 bytes in padded base64.';

const serverSettingsSchema = z.object({
  apiUrl: z.url({ protocol: /^https$/, error: API_URL_MESSAGE }),
  authorityPublicKey: z
    .string(AUTHORITY_KEY_MESSAGE)
    .trim()
    .regex(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/, AUTHORITY_KEY_MESSAGE),
});

/** Reads the release settings. app.config.ts calls it too, so that an invalid setting fails the build. */
export function readServerSettings(): ServerSettings {
  // The bundler inlines a variable only where its full name is written out.
  const { data, error } = serverSettingsSchema.safeParse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    authorityPublicKey: process.env.EXPO_PUBLIC_AUTHORITY_PUBLIC_KEY,
  });
  if (error) {
    throw new Error([...error.issues.map((issue) => issue.message), 'See docs/releasing.md.'].join('\n'));
  }
  return data;
}

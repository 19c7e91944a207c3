import proxyAddress from 'proxy-addr';
import { z } from 'zod';
import { OperatorError } from './OperatorError.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function defineInteger(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function defineList(isValidItem: (item: string) => boolean, error: string): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .refine((items) => items.every(isValidItem), error)
    .default([]);
}

function isOrigin(text: string): boolean {
  return URL.canParse(text) && new URL(text).origin === text;
}

function isAddressRange(text: string): boolean {
  try {
    proxyAddress.compile(text);
    // A bare number parses as an IPv4 address, but whoever writes one means a hop count.
    return !/^\d+$/.test(text);
  } catch {
    return false;
  }
}

const host = z.union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name');
const port = defineInteger(0, 65_535);
const limit = defineInteger(1, 1_000_000_000);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://ROLE:PASSWORD@localhost:5432/beaconline',
  }),
});

const AUTHORITY_KEY_ERROR =
  'must be 32 bytes in base64; "npm run admin -- generate-authority-key" prints one';

export const authorityConfigSchema = databaseConfigSchema.extend({
  AUTHORITY_PRIVATE_KEY: z.string(AUTHORITY_KEY_ERROR).regex(/^[A-Za-z0-9+/]{43}=$/, AUTHORITY_KEY_ERROR),
});

export const serverConfigSchema = authorityConfigSchema.extend({
  HOST: host.default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_HOST: host.default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  CORS_ORIGINS: defineList(isOrigin, 'must be comma-separated origins such as https://example.org'),
  TRUST_PROXY: defineList(isAddressRange, 'must be comma-separated IP addresses, CIDR ranges or "loopback"'),
  // These two defaults admit 10,000 phones that reconnect at once from behind one address.
  REQUESTS_PER_MINUTE: limit.default(100_000),
  MAX_UNSUBSCRIBED_SOCKETS: limit.default(12_000),
  INVALID_SIGNATURES_PER_MINUTE: limit.default(120),
  LOGIN_FAILURES_PER_ADDRESS: limit.default(100),
  LOGIN_FAILURES_PER_ACCOUNT: limit.default(50),
  LOGIN_FAILURES_PER_ACCOUNT_AND_ADDRESS: limit.default(10),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** An empty variable counts as unset. The error names each wrong variable and never repeats its value. */
export function loadConfig<Config>(schema: z.ZodType<Config>, environment = process.env): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} ${message}` : `${name} is not set. It ${message}`;
  });
  throw new OperatorError(lines.join('\n'));
}

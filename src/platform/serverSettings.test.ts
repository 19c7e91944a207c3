import { base64, base64urlnopad, hex } from '@scure/base';
import { readServerSettings } from './serverSettings';

const API_URL = 'https://alerts.example.org';
const KEY_BYTES = new Uint8Array(32).fill(0xfb);
const AUTHORITY_PUBLIC_KEY = base64.encode(KEY_BYTES);

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  process.env.EXPO_PUBLIC_AUTHORITY_PUBLIC_KEY = AUTHORITY_PUBLIC_KEY;
});

it('returns both settings without surrounding whitespace', () => {
  process.env.EXPO_PUBLIC_API_URL = ` ${API_URL} `;
  process.env.EXPO_PUBLIC_AUTHORITY_PUBLIC_KEY = `${AUTHORITY_PUBLIC_KEY}\n`;

  expect(readServerSettings()).toEqual({ apiUrl: API_URL, authorityPublicKey: AUTHORITY_PUBLIC_KEY });
});

it.each(['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_AUTHORITY_PUBLIC_KEY'])('names %s when it is unset', (name) => {
  delete process.env[name];

  expect(readServerSettings).toThrow(`${name} must be`);
});

it.each(['', 'alerts.example.org', 'http://alerts.example.org'])('rejects the URL "%s"', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(readServerSettings).toThrow('EXPO_PUBLIC_API_URL must be the https:// URL');
});

it.each([
  ['hex', hex.encode(KEY_BYTES)],
  ['base64url', base64urlnopad.encode(KEY_BYTES)],
  ['truncated', AUTHORITY_PUBLIC_KEY.slice(4)],
])('rejects a %s key', (_format, authorityPublicKey) => {
  process.env.EXPO_PUBLIC_AUTHORITY_PUBLIC_KEY = authorityPublicKey;

  expect(readServerSettings).toThrow('32 bytes in padded base64');
});

import { describe, expect, it } from 'vitest';
import { loadConfig, serverConfigSchema } from '../src/config.js';
import { generateKeyPair } from '../src/crypto/signatures.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/beaconline',
  AUTHORITY_PRIVATE_KEY: generateKeyPair().privateKey,
};

function loadSettings(overrides: NodeJS.ProcessEnv) {
  return loadConfig(serverConfigSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

describe('loadConfig', () => {
  it('defaults to loopback, with no metrics port, CORS origin or trusted proxy', () => {
    const config = loadSettings({});

    expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, CORS_ORIGINS: [], TRUST_PROXY: [] });
    expect(config.METRICS_PORT).toBeUndefined();
  });

  it.each(Object.keys(REQUIRED_SETTINGS))('has no default for %s', (name) => {
    expect(() => loadSettings({ [name]: '' })).toThrow(`${name} is not set`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/beaconline'],
    ['DATABASE_URL', 'localhost'],
    ['AUTHORITY_PRIVATE_KEY', 'c2hvcnQ='],
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['HOST', 'http://localhost'],
    ['METRICS_PORT', '-1'],
    ['LOG_LEVEL', 'verbose'],
    ['CORS_ORIGINS', 'https://example.org/path'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '1'],
    ['REQUESTS_PER_MINUTE', '0'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => loadSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
  });

  it('does not repeat a wrong secret', () => {
    expect(() => loadSettings({ AUTHORITY_PRIVATE_KEY: 'mistyped-secret' })).toThrow(
      /^(?!.*mistyped-secret)/,
    );
  });

  it('accepts spaces in a list', () => {
    expect(loadSettings({ TRUST_PROXY: 'loopback, 10.0.0.0/8' }).TRUST_PROXY).toEqual([
      'loopback',
      '10.0.0.0/8',
    ]);
  });

  it('accepts the URL of a Unix socket', () => {
    const databaseUrl = 'postgres:///beaconline?host=/var/run/postgresql';

    expect(loadSettings({ DATABASE_URL: databaseUrl }).DATABASE_URL).toBe(databaseUrl);
  });
});

import { findFreePort } from './ports';
import { createDatabaseIfMissing, getDatabaseUrl } from './postgres';

function setDatabaseUrl(value: string | undefined): void {
  jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL: value });
}

afterEach(() => jest.restoreAllMocks());

describe('getDatabaseUrl', () => {
  it.each([undefined, ''])('defaults to the local database when DATABASE_URL is %p', (value) => {
    setDatabaseUrl(value);

    expect(getDatabaseUrl().href).toBe('postgres://localhost:5432/beaconline');
  });

  it.each([
    'localhost:5432/beaconline',
    'postgres://localhost:5432',
    'postgres://role:p#ss@localhost/beaconline',
  ])('states the expected form for %s', (value) => {
    setDatabaseUrl(value);

    expect(getDatabaseUrl).toThrow('DATABASE_URL must have the form postgres://ROLE:PASSWORD@');
  });
});

describe('createDatabaseIfMissing', () => {
  it('names the address and the remedy when PostgreSQL is unreachable', async () => {
    const port = await findFreePort();

    await expect(createDatabaseIfMissing(new URL(`postgres://127.0.0.1:${port}/beaconline`))).rejects.toThrow(
      `PostgreSQL at 127.0.0.1:${port} is unreachable. Start it, or set DATABASE_URL in .env.`,
    );
  });
});

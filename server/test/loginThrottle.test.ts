import { beforeEach, describe, expect, it } from 'vitest';
import type { ApiClient } from './support/ApiClient.js';
import { setUpDeployment } from './support/Deployment.js';
import { generateAccount } from './support/fixtures.js';
import type { TestAccount } from './support/fixtures.js';

const LIMITS = {
  LOGIN_FAILURES_PER_ACCOUNT_AND_ADDRESS: '4',
  LOGIN_FAILURES_PER_ACCOUNT: '6',
  LOGIN_FAILURES_PER_ADDRESS: '8',
};
const STRANGER_ADDRESS = '192.0.2.1';
const OFFICER_ADDRESS = '198.51.100.1';

const deployment = setUpDeployment();
let api: ApiClient;
let account: TestAccount;

beforeEach(async () => {
  ({ api } = await deployment.startInstance(LIMITS));
  account = await deployment.createAccount();
});

/** Returns the status of each attempt. */
async function failSignIns(count: number, address: string, target = account): Promise<number[]> {
  const statuses = [];
  for (let index = 0; index < count; index++) {
    statuses.push((await api.sendSignIn({ ...target, password: 'wrong' }, { address })).status);
  }
  return statuses;
}

describe('login throttle', () => {
  it('refuses even the right password from an address that failed too often', async () => {
    await failSignIns(4, STRANGER_ADDRESS);

    expect((await api.sendSignIn(account, { address: STRANGER_ADDRESS })).status).toBe(429);
  });

  it('applies on every instance', async () => {
    const otherInstance = await deployment.startInstance(LIMITS);
    await failSignIns(4, STRANGER_ADDRESS);

    expect((await otherInstance.api.sendSignIn(account, { address: STRANGER_ADDRESS })).status).toBe(429);
  });

  it('throttles an unknown email like a known one', async () => {
    expect(await failSignIns(5, STRANGER_ADDRESS, generateAccount())).toEqual([401, 401, 401, 401, 429]);
  });

  it('counts parallel attempts', async () => {
    const statuses = await Promise.all(Array.from({ length: 8 }, () => failSignIns(1, STRANGER_ADDRESS)));

    expect(statuses.flat().filter((status) => status === 401)).toHaveLength(4);
  });

  it('limits one address across accounts', async () => {
    for (let index = 0; index < 8; index++) await failSignIns(1, STRANGER_ADDRESS, generateAccount());

    expect(await failSignIns(1, STRANGER_ADDRESS)).toEqual([429]);
  });

  it('gives each address fewer attempts once an account is targeted from many', async () => {
    for (let index = 1; index <= 6; index++) await failSignIns(1, `203.0.113.${index}`);

    expect(await failSignIns(3, STRANGER_ADDRESS)).toEqual([401, 401, 429]);
  });

  it('lets the owner of a targeted account sign in, even after a typing error', async () => {
    for (let index = 1; index <= 6; index++) await failSignIns(5, `203.0.113.${index}`);
    await failSignIns(1, OFFICER_ADDRESS);

    expect((await api.sendSignIn(account, { address: OFFICER_ADDRESS })).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    for (let index = 0; index < 10; index++) await api.sendSignIn(account, { address: OFFICER_ADDRESS });

    expect(await failSignIns(4, OFFICER_ADDRESS)).toEqual([401, 401, 401, 401]);
  });

  it('ends with its window', async () => {
    await failSignIns(5, OFFICER_ADDRESS);

    await deployment.runQuery('update login_attempts set expire = expire - 15 * 60 * 1000');

    expect((await api.sendSignIn(account, { address: OFFICER_ADDRESS })).status).toBe(200);
  });
});

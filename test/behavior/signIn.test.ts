import { SECOND_MS } from '../../src/lib/system/durations';
import { VALID_DRAFT } from '../engine/engineFixtures';
import { TEST_ACCOUNT } from '../engine/FakeServer';
import { TestWorld } from '../engine/TestWorld';
import { createRevocation, createSignedAlert, DEFAULT_ISSUER } from '../signedFixtures';

let world: TestWorld;

beforeEach(() => {
  world = new TestWorld();
});

function signIn(device, { email, password } = TEST_ACCOUNT) {
  return device.engine.issuerAccount.signIn(email, password);
}

function getProfile(device) {
  return device.engine.issuerAccount.profile.getValue();
}

it('accepts an email with spaces around it', async () => {
  const device = await world.launchDevice();

  await signIn(device, { ...TEST_ACCOUNT, email: ` ${TEST_ACCOUNT.email} ` });

  expect(getProfile(device)).toMatchObject({
    displayName: DEFAULT_ISSUER.issuerKey.issuerName,
    status: 'active',
  });
});

it("passes on the server's refusal", async () => {
  const device = await world.launchDevice();

  await expect(signIn(device, { ...TEST_ACCOUNT, password: 'wrong' })).rejects.toThrow(
    'Wrong email or password.',
  );
});

it('fails with "Can\'t reach the server" with no network', async () => {
  const device = await world.launchOfflineDevice();

  await expect(signIn(device)).rejects.toThrow("Can't reach the server");
});

it('fails with "Can\'t reach the server" after 10 s without an answer', async () => {
  const device = await world.launchDevice();
  world.server.stubbedResponses.set('POST /auth/login', 'timeout');
  const onFailure = jest.fn();
  signIn(device).catch(({ message }) => onFailure(message));

  await world.clock.advanceBy(10 * SECOND_MS - 1);
  expect(onFailure).not.toHaveBeenCalled();

  await world.clock.advanceBy(1);
  expect(onFailure).toHaveBeenCalledWith("Can't reach the server");
});

it("fails if the app's authority key did not sign the record", async () => {
  const device = await world.launchDevice();
  const issuerKey = { ...DEFAULT_ISSUER.issuerKey, issuerName: 'Another Authority' };
  world.server.stubbedResponses.set('POST /auth/login', { status: 200, data: { token: 'token', issuerKey } });

  await expect(signIn(device)).rejects.toThrow('does not trust that server');
});

it('stays signed out if the keychain cannot be written', async () => {
  const device = await world.launchDevice();
  device.secureStorage.isFull = true;

  await expect(signIn(device)).rejects.toThrow("couldn't save your sign-in");
  expect(getProfile(device)).toBeNull();
});

it('generates a new key at each sign-in', async () => {
  const device = await world.launchIssuerDevice();
  const firstKeyId = getProfile(device).keyId;

  await signIn(device);

  expect(getProfile(device).keyId).not.toBe(firstKeyId);
});

it('keeps the private key and the token in the keychain only', async () => {
  const device = await world.launchIssuerDevice();
  const { privateKey, token } = JSON.parse(device.secureStorage.items.get('issuerSession')).value;

  const dataOutsideKeychain = JSON.stringify([...device.settingsStorage.items, ...world.server.requests]);

  expect(dataOutsideKeychain).not.toContain(privateKey);
  expect(dataOutsideKeychain).not.toContain(token);
});

it('stays signed in after a restart', async () => {
  const device = await world.launchIssuerDevice();

  await world.restartDevice(device);

  expect(getProfile(device).status).toBe('active');
});

it('refuses to sign once its key is revoked', async () => {
  const device = await world.launchIssuerDevice();

  await world.publishIssuerKey(
    createRevocation({ issuerKey: world.server.issuerKeys.get(getProfile(device).keyId) }),
  );

  await expect(device.engine.alertSender.sendAlert(createSignedAlert().id, VALID_DRAFT)).rejects.toThrow(
    'Sign in again',
  );
});

describe('sign-out', () => {
  it('deletes the private key, also with no network', async () => {
    const device = await world.launchIssuerDevice({ isOnline: false });

    await device.engine.issuerAccount.signOut();

    expect(device.secureStorage.items.size).toBe(0);
  });

  it('invalidates the token', async () => {
    const device = await world.launchIssuerDevice();

    await device.engine.issuerAccount.signOut();
    await world.waitUntilSettled();

    expect(world.server.sessionTokens.size).toBe(0);
  });
});

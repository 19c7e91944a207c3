import { signFields } from '../../src/lib/crypto/signatures';
import { DAY_MS, MINUTE_MS } from '../../src/lib/system/durations';
import {
  listHistoryIds,
  listNotifiedIds,
  listOfferedIds,
  listSoundedIds,
  listVisibleIds,
} from '../engine/deviceQueries';
import { formatTimestamp } from '../engine/engineFixtures';
import { TestWorld } from '../engine/TestWorld';
import { createRevocation, createSignedAlert, createTestIssuer, DEFAULT_ISSUER } from '../signedFixtures';

let world: TestWorld;

beforeEach(() => {
  world = new TestWorld();
});

const unknownIssuer = createTestIssuer({ issuerName: 'Campus Safety' });

describe('verification', () => {
  it.each([
    ['issuerName', { issuerName: 'National Weather Service' }],
    ['issuerId', { issuerId: unknownIssuer.issuerKey.issuerId }],
  ])('drops a correctly signed alert whose %s differs from the key record', async (_field, overrides) => {
    const device = await world.launchDevice();

    await world.receiveFromMesh(device, createSignedAlert(overrides));

    expect(listHistoryIds(device)).toEqual([]);
  });

  it('refuses a key record that the authority did not sign', async () => {
    const device = await world.launchDevice();
    const { authoritySignature, ...fields } = unknownIssuer.issuerKey;

    await world.publishIssuerKey({
      ...fields,
      authoritySignature: signFields(fields, unknownIssuer.privateKey),
    });

    expect(device.engine.keyRing.getKey(fields.keyId)).toBeUndefined();
  });

  it('keeps the count of invalid signatures across a restart', async () => {
    const device = await world.launchDevice();
    await world.receiveFromMesh(device, { ...createSignedAlert(), title: 'Altered' });

    await world.restartDevice(device);

    expect(device.engine.invalidSignatureCounter.getValue()).toBe(1);
  });

  it('verifies with cached keys after a week offline', async () => {
    const device = await world.launchOfflineDevice();
    device.kill();
    await world.clock.advanceBy(7 * DAY_MS);
    await device.launch();
    const alert = createSignedAlert({ issuedAt: formatTimestamp(7 * DAY_MS) });

    await world.receiveFromMesh(device, alert);

    expect(listSoundedIds(device)).toEqual([alert.id]);
  });
});

describe('an alert with an unknown key', () => {
  const alert = createSignedAlert({ severity: 'critical' }, unknownIssuer);

  it('is listed below all verified alerts', async () => {
    const device = await world.launchOfflineDevice();
    const lowAlert = createSignedAlert({ severity: 'low' });

    await world.receiveFromMesh(device, alert);
    await world.receiveFromMesh(device, lowAlert);

    expect(listVisibleIds(device)).toEqual([lowAlert.id, alert.id]);
  });

  it('does not notify', async () => {
    const device = await world.launchOfflineDevice();

    await world.receiveFromMesh(device, alert);

    expect(listNotifiedIds(device)).toEqual([]);
  });

  it('is not relayed', async () => {
    const device = await world.launchOfflineDevice();

    await world.receiveFromMesh(device, alert);

    expect(listOfferedIds(device)).toEqual([]);
  });

  it('notifies once and is relayed when the immediate key refresh verifies it', async () => {
    const device = await world.launchDevice();
    world.server.issuerKeys.set(alert.keyId, unknownIssuer.issuerKey);

    await world.receiveFromMesh(device, alert);

    expect(listSoundedIds(device)).toEqual([alert.id]);
    expect(listOfferedIds(device)).toEqual([alert.id]);
  });

  it('is dropped and counted when its key shows the signature to be invalid', async () => {
    const device = await world.launchDevice();
    await world.receiveFromMesh(device, { ...alert, title: 'Altered' });

    await world.publishIssuerKey(unknownIssuer.issuerKey);

    expect(listHistoryIds(device)).toEqual([]);
    expect(device.engine.invalidSignatureCounter.getValue()).toBe(1);
  });

  it('is verified after a restart if the process died between saving the key and the re-check', async () => {
    const device = await world.launchOfflineDevice();
    await world.receiveFromMesh(device, alert);
    device.engine.keyRing.addKey(unknownIssuer.issuerKey);

    await world.restartDevice(device);

    expect(listSoundedIds(device)).toEqual([alert.id]);
  });
});

describe('key refresh', () => {
  it('runs at most once a minute for unknown keys', async () => {
    const device = await world.launchDevice();
    world.server.requests.length = 0;

    for (let alertIndex = 0; alertIndex < 5; alertIndex += 1) {
      await world.receiveFromMesh(device, createSignedAlert({}, unknownIssuer));
    }

    expect(world.server.countRequests('GET /issuer-keys')).toBe(1);
  });

  it('catches up on an unknown key that arrived within that minute', async () => {
    const device = await world.launchDevice();
    await world.receiveFromMesh(device, createSignedAlert({}, createTestIssuer()));
    const alert = createSignedAlert({}, unknownIssuer);
    world.server.issuerKeys.set(alert.keyId, unknownIssuer.issuerKey);
    await world.receiveFromMesh(device, alert);

    await world.clock.advanceBy(MINUTE_MS);

    expect(listSoundedIds(device)).toEqual([alert.id]);
  });

  it('runs every 24 hours', async () => {
    await world.launchDevice();
    world.server.requests.length = 0;

    await world.clock.advanceBy(DAY_MS - 1);
    expect(world.server.countRequests('GET /issuer-keys')).toBe(0);

    await world.clock.advanceBy(1);
    expect(world.server.countRequests('GET /issuer-keys')).toBe(1);
  });

  it('fetches a revocation that was pushed while the phone was offline', async () => {
    const device = await world.launchOfflineDevice();
    await world.publishIssuerKey(createRevocation());

    device.networkMonitor.setValue(true);
    await world.waitUntilSettled();

    expect(device.engine.keyRing.isRevoked(DEFAULT_ISSUER.issuerKey.keyId)).toBe(true);
  });
});

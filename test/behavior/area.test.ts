import { listNotifiedIds, listSoundedIds, listVisibleIds } from '../engine/deviceQueries';
import { CENTER_IN_RENO, HOME_IN_SAN_FRANCISCO, RENO } from '../engine/engineFixtures';
import { TestWorld } from '../engine/TestWorld';
import { createSignedAlert, SAN_FRANCISCO } from '../signedFixtures';

let world: TestWorld;

beforeEach(() => {
  world = new TestWorld();
});

const renoAlert = createSignedAlert(CENTER_IN_RENO);

function getHomeAt({ lat, lon }) {
  return { homeLat: lat, homeLon: lon };
}

it('counts every alert as in-area when no home and no location are set', async () => {
  const device = await world.launchDevice();

  await world.publishAlert(renoAlert);

  expect(listVisibleIds(device)).toEqual([renoAlert.id]);
});

// One degree of latitude is 111.2 km.
it.each([
  ['just within the sum of both radii', { lat: 0, lon: 0 }, { lat: 1, lon: 0 }, 106.3, true],
  ['just beyond the sum of both radii', { lat: 0, lon: 0 }, { lat: 1, lon: 0 }, 106.1, false],
  ['across longitude 180°', { lat: -16.8, lon: 179.95 }, { lat: -16.8, lon: -179.95 }, 10, true],
  ['across a pole', { lat: 89.9, lon: 0 }, { lat: 89.9, lon: 180 }, 20, true],
])('filters an area %s', async (_description, home, center, radiusKm, inArea) => {
  const device = await world.launchDevice({ settings: { ...getHomeAt(home), radiusKm: 5 } });
  const alert = createSignedAlert({ centerLat: center.lat, centerLon: center.lon, radiusKm });

  await world.publishAlert(alert);

  expect(device.getReceivedAlert(alert.id).inArea).toBe(inArea);
});

it("notifies when the home area moves into an active alert's area", async () => {
  const device = await world.launchDevice({ settings: HOME_IN_SAN_FRANCISCO });
  await world.publishAlert(renoAlert);

  device.engine.settings.updateFields(getHomeAt(RENO));
  await world.waitUntilSettled();

  expect(listSoundedIds(device)).toEqual([renoAlert.id]);
});

describe('live location', () => {
  it("notifies once, however often the user enters an active alert's area", async () => {
    const device = await world.launchDevice({ settings: HOME_IN_SAN_FRANCISCO });
    await world.publishAlert(renoAlert);

    for (const location of [RENO, SAN_FRANCISCO, RENO]) {
      device.locationProvider.setLocation(location);
      await world.waitUntilSettled();
    }

    expect(listNotifiedIds(device)).toEqual([renoAlert.id]);
  });

  it('counts together with the home area', async () => {
    const device = await world.launchDevice({ settings: HOME_IN_SAN_FRANCISCO });
    device.locationProvider.setLocation(RENO);

    await world.publishAlert(renoAlert);
    await world.publishAlert(createSignedAlert());

    expect(listVisibleIds(device)).toHaveLength(2);
  });

  it('applies after a restart, before the first new position', async () => {
    const device = await world.launchDevice();
    device.locationProvider.setLocation(SAN_FRANCISCO);
    await world.waitUntilSettled();
    device.locationProvider.setLocation(null);
    world.server.storeAlert(renoAlert);

    await world.restartDevice(device);

    expect(device.getReceivedAlert(renoAlert.id).inArea).toBe(false);
  });

  it('falls back to the home area when the permission is withdrawn', async () => {
    const device = await world.launchDevice({ settings: HOME_IN_SAN_FRANCISCO });
    device.locationProvider.setLocation(RENO);
    await world.publishAlert(renoAlert);

    device.permissionProvider.statuses.location = 'denied';
    await device.engine.deviceAccess.refresh();

    expect(listVisibleIds(device)).toEqual([]);
  });

  it('stops and forgets the position when the user turns it off', async () => {
    const device = await world.launchDevice();
    device.locationProvider.setLocation(RENO);

    device.engine.settings.updateFields({ useLiveLocation: false });
    await world.waitUntilSettled();

    expect(device.locationProvider.trackingOptions).toBeNull();
    expect(device.settingsStorage.items.has('liveLocation')).toBe(false);
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])(
    'with the background permission %s, tracks with inBackground %s',
    async (backgroundLocation, inBackground) => {
      const device = await world.launchDevice({ permissions: { backgroundLocation } });

      expect(device.locationProvider.trackingOptions).toEqual({ inBackground });
    },
  );

  it('starts without a restart when the permission is granted in the system settings', async () => {
    const device = await world.launchDevice({ permissions: { location: 'denied' } });

    device.permissionProvider.statuses.location = 'granted';
    device.appStateMonitor.setValue(true);
    await world.waitUntilSettled();

    expect(device.locationProvider.trackingOptions).not.toBeNull();
  });
});

import { MAX_STORED_ALERT_COUNT, MAX_UNKNOWN_KEY_ALERT_COUNT } from '../../src/lib/alerts/retention';
import { HOUR_MS } from '../../src/lib/system/durations';
import { listHistoryIds } from '../engine/deviceQueries';
import { createReceivedAlert } from '../engine/engineFixtures';
import { TestWorld } from '../engine/TestWorld';
import { SeededRandom } from '../SeededRandom';
import { createSignedAlert, createTestIssuer } from '../signedFixtures';
import { START_TIME_MS } from '../VirtualClock';

let world: TestWorld;

beforeEach(() => {
  world = new TestWorld();
});

const random = new SeededRandom(1);
const templateAlert = createSignedAlert();
const unknownIssuer = createTestIssuer();

/** Fills the history with `specialRows`, oldest first, and then with active verified alerts. */
async function launchDeviceWithFullHistory(specialRows) {
  const device = await world.launchOfflineDevice();
  const rows = Array.from({ length: MAX_STORED_ALERT_COUNT }, (_, index) => {
    const { cancelsId = null, ...overrides } = specialRows[index] ?? {};
    const alert = { ...templateAlert, id: random.generateUuid(), cancelsId };
    return createReceivedAlert(alert, { receivedAtMs: START_TIME_MS - HOUR_MS + index, ...overrides });
  });
  rows.forEach((row) => device.engine.alertStore.stageAlert(row));
  device.engine.alertStore.commitChanges();
  const listRemainingIndexes = () =>
    [...specialRows.keys()].filter((index) => device.engine.alertStore.getAlert(rows[index].alert.id));
  return { device, listRemainingIndexes };
}

const EXPIRED = { state: 'expired', expiresAtMs: START_TIME_MS - 1 };
const CANCELLED = { state: 'cancelled', cancelledAtMs: START_TIME_MS };

it('prunes unverified, then the oldest expired, then cancelled alerts', async () => {
  const specialRows = [CANCELLED, EXPIRED, EXPIRED, { verification: 'revokedKey' }];
  const { device, listRemainingIndexes } = await launchDeviceWithFullHistory(specialRows);

  const remainingIndexes = specialRows.map(() => {
    device.engine.alertIngestion.ingestAlert(createSignedAlert(), { via: 'mesh', hops: 1 });
    return listRemainingIndexes();
  });

  expect(remainingIndexes).toEqual([[0, 1, 2], [0, 2], [0], []]);
});

it('exceeds the limit rather than prune an active verified alert or an unexpired cancellation', async () => {
  const { device } = await launchDeviceWithFullHistory([{ cancelsId: random.generateUuid() }]);

  device.engine.alertIngestion.ingestAlert(createSignedAlert(), { via: 'mesh', hops: 1 });

  expect(device.engine.alertRepository.countRows()).toBe(MAX_STORED_ALERT_COUNT + 1);
});

it('never lets an alert with an unknown key displace a verified one', async () => {
  const { device, listRemainingIndexes } = await launchDeviceWithFullHistory([EXPIRED]);

  device.engine.alertIngestion.ingestAlert(createSignedAlert({}, unknownIssuer), { via: 'mesh', hops: 1 });

  expect(listRemainingIndexes()).toEqual([0]);
});

it('keeps the newest 50 alerts with an unknown key', async () => {
  const device = await world.launchOfflineDevice();
  const alerts = Array.from({ length: MAX_UNKNOWN_KEY_ALERT_COUNT + 3 }, () =>
    createSignedAlert({}, unknownIssuer),
  );

  alerts.forEach((alert) => device.engine.alertIngestion.ingestAlert(alert, { via: 'mesh', hops: 1 }));

  expect(listHistoryIds(device).reverse()).toEqual(alerts.slice(3).map(({ id }) => id));
});

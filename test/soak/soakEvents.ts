import { SEVERITIES } from '../../src/lib/alerts/alert';
import { isCancellableBy } from '../../src/lib/issuer/AlertSender';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/system/durations';
import { listHistoryIds } from '../engine/deviceQueries';
import { VALID_DRAFT } from '../engine/engineFixtures';
import { signIssuerKey } from '../signedFixtures';
import type { SoakPhone } from './SoakPhone';
import { VILLAGES } from './SoakWorld';
import type { SoakWorld } from './SoakWorld';

const MAX_CLOCK_ERROR_MS = 3 * HOUR_MS;

function selectIssuerPhone(world: SoakWorld): SoakPhone | undefined {
  return world.selectItem(
    world.issuerPhones.filter(
      ({ device }) =>
        device.isRunning() && device.engine.issuerAccount.profile.getValue().status !== 'keyRevoked',
    ),
  );
}

/** Runs `send` and records what the phone signs. A process that dies in it never shows its result. */
async function recordSending(
  world: SoakWorld,
  { device }: SoakPhone,
  send: () => Promise<unknown>,
): Promise<void> {
  const unsubscribe = device.engine.alertStore.events.on('change', ({ changedAlerts }) => {
    unsubscribe();
    const { alert } = changedAlerts.find(({ isOwn }) => isOwn);
    world.signedAlerts.push(alert);
    if (device.isRunning()) {
      world.sentAlerts.push(alert);
    }
  });
  await send();
}

async function sendAlert(world: SoakWorld): Promise<void> {
  const phone = selectIssuerPhone(world);
  if (!phone) {
    return;
  }
  const draft = {
    ...VALID_DRAFT,
    title: `Warning ${world.signedAlerts.length}`,
    severity: world.selectItem(SEVERITIES.slice(1)),
    area: { center: world.selectItem(VILLAGES), radiusKm: world.selectItem([2, 70, 200]) },
    expiry: { kind: 'duration', durationMs: world.selectItem([15 * MINUTE_MS, 6 * HOUR_MS, 24 * HOUR_MS]) },
  };
  await recordSending(world, phone, () =>
    phone.device.engine.alertSender.sendAlert(world.random.generateUuid(), draft),
  );
  world.forger.forgeAlert(world.signedAlerts.at(-1));
}

async function cancelAlert(world: SoakWorld): Promise<void> {
  const phone = selectIssuerPhone(world);
  if (!phone) {
    return;
  }
  const { alertSender, alertStore, issuerAccount, serverClock } = phone.device.engine;
  const target = world.selectItem(
    alertStore
      .listActiveAlerts()
      .filter(({ alert, expiresAtMs }) => alert.cancelsId === null && expiresAtMs > serverClock.getTimeMs())
      .filter((stored) => isCancellableBy(stored, issuerAccount.profile.getValue())),
  );
  if (target) {
    await recordSending(world, phone, () => alertSender.cancelAlert(target.alert.id));
  }
}

function movePhone(world: SoakWorld): void {
  world.moveToVillage(
    world.selectItem([...world.phones, world.forger]).radio,
    world.generateInteger(VILLAGES.length),
  );
}

/** The network is down everywhere, or up for a random few phones. */
function changeNetwork(world: SoakWorld): void {
  const coverageRatio = world.selectItem([0, 0, 0, 0.05, 0.3]);
  for (const phone of world.phones) {
    const isOnline = world.random.generateFraction() < coverageRatio;
    if (isOnline !== phone.isOnline()) {
      phone.device.networkMonitor.setValue(isOnline);
    }
  }
}

function scheduleKill(world: SoakWorld): void {
  world.selectItem(world.phones).killAtWrite(world.generateInteger(8));
}

/** The kills land in the writes of a new alert: its transaction, its notification's record, its relay count. */
async function sendAlertWithKills(world: SoakWorld): Promise<void> {
  for (let killIndex = 0; killIndex < 6; killIndex += 1) {
    scheduleKill(world);
  }
  await sendAlert(world);
}

function clearHistory(world: SoakWorld): void {
  const { device, deletedAlertIds } = world.selectItem(world.listRunningPhones());
  const verifiedIds = listHistoryIds(device).filter(
    (id) => device.getReceivedAlert(id).verification === 'verified',
  );
  device.engine.history.clearHistory();
  verifiedIds.forEach((alertId) => deletedAlertIds.add(alertId));
}

function skewClock(world: SoakWorld): void {
  world.selectItem(world.phones).device.clockErrorMs =
    world.generateInteger(2 * MAX_CLOCK_ERROR_MS) - MAX_CLOCK_ERROR_MS;
}

export function revokeIssuerKey(world: SoakWorld): void {
  const { keyId } = world.selectItem(world.issuerPhones).device.engine.issuerAccount.profile.getValue();
  world.revokedKeyIds.add(keyId);
  world.server.publishIssuerKey(signIssuerKey({ ...world.server.issuerKeys.get(keyId), revoked: true }));
}

/** Each event with its probability in one step. */
export const SOAK_EVENTS: [(world: SoakWorld) => unknown, number][] = [
  [sendAlert, 0.04],
  [sendAlertWithKills, 0.04],
  [cancelAlert, 0.03],
  [movePhone, 0.5],
  [changeNetwork, 0.05],
  [scheduleKill, 0.1],
  [(world) => world.launchStoppedPhones(), 0.5],
  [clearHistory, 0.08],
  [skewClock, 0.04],
];

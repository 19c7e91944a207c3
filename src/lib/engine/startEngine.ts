import { precomputeSignatureTable } from '../crypto/signatures';
import { MINUTE_MS } from '../system/durations';
import { Timer } from '../system/Timer';
import type { Engine } from './createEngine';

/** The work that only the passing of time makes due. */
function runMaintenance(engine: Engine): void {
  engine.lifecycle.updateActiveAlerts();
  engine.notifications.dispatchPendingNotifications();
  engine.inventory.updateSnapshot();
  engine.locationTracker.updateTracking();
  engine.peerSightings.pruneSightings();
  // A write a minute, all day, would cost more battery than a statistic is worth.
  if (engine.appStateMonitor.isForeground()) {
    engine.peerSightings.saveSightings();
  }
}

/** Catches up after a period in which the process may have been suspended. */
async function resumeEngine(engine: Engine): Promise<void> {
  runMaintenance(engine);
  await Promise.all([engine.deviceAccess.refresh(), engine.onlineSync.reconnect()]);
}

function startMesh({
  connectivity,
  inventory,
  meshController,
  meshRelay,
  meshTransport,
  peerSightings,
}: Engine): void {
  meshTransport.onNearbyPeerCount((peerCount) => connectivity.setNearbyPeerCount(peerCount));
  meshTransport.onPeer((event) => {
    if (event.type !== 'unlinked') {
      peerSightings.recordSighting(event.peerId, event.type === 'sighted' ? event.rssi : null);
    }
  });
  inventory.start();
  meshRelay.start();
  meshController.start();
}

/** Starts the services for the life of the process. None of them needs a mounted UI. */
export function startEngine(engine: Engine): void {
  const { appStateMonitor, clock, deviceAccess, errors, keyIngestion, lifecycle } = engine;

  // The order matters: an alert that expired or was revoked while the app was closed must not sound.
  engine.locationTracker.start();
  lifecycle.start();
  errors.logRejection('re-check stored alerts', keyIngestion.recheckAlerts());
  engine.notifications.start();
  startMesh(engine);
  engine.onlineSync.start();
  engine.uploadQueue.start();
  engine.backgroundServiceController?.start();
  // While the first requests are under way, so that no alert waits for it.
  void clock.yieldToEventLoop().then(precomputeSignatureTable);

  const minuteTimer: Timer = new Timer(clock, () => {
    minuteTimer.restart(MINUTE_MS);
    runMaintenance(engine);
    void deviceAccess.refresh();
  });
  minuteTimer.restart(MINUTE_MS);
  engine.peerSightings.pruneSightings();
  appStateMonitor.onChange((isForeground) => {
    if (isForeground) {
      errors.logRejection('resume in the foreground', resumeEngine(engine));
    }
  });
}

/** The periodic OS task. The process can be suspended as soon as it resolves. */
export async function runBackgroundSync(engine: Engine): Promise<void> {
  await resumeEngine(engine);
  engine.uploadQueue.startQueuedUploads();
  await engine.uploadQueue.waitUntilIdle();
  await engine.notifications.waitUntilIdle();
  await engine.backgroundServiceController?.warnIfStopped();
}

import { MINUTE_MS } from '../../src/lib/system/durations';
import { TEST_ACCOUNT } from '../engine/FakeServer';
import * as invariants from './invariants';
import { revokeIssuerKey, SOAK_EVENTS } from './soakEvents';
import { SoakWorld } from './SoakWorld';

const PERIOD_COUNT = 18;
const STEP_MS = 10 * MINUTE_MS;
const STEPS_PER_PERIOD = 23;
/** Ends each 4-hour period. Nothing fails or moves in it, so that "could be reached" has a definite answer. */
const SETTLING_TIME_MS = 10 * MINUTE_MS;

export interface SoakSummary {
  sentAlertCount: number;
  soundCount: number;
  droppedForgeryCount: number;
}

async function runFaultySteps(world: SoakWorld): Promise<void> {
  for (let stepIndex = 0; stepIndex < STEPS_PER_PERIOD; stepIndex += 1) {
    for (const [runEvent, probability] of SOAK_EVENTS) {
      if (world.random.generateFraction() < probability) {
        await runEvent(world);
      }
    }
    await world.clock.advanceBy(STEP_MS);
  }
}

async function settleAndCheck(world: SoakWorld, durationMs: number): Promise<void> {
  world.phones.forEach((phone) => phone.cancelPendingKill());
  await world.launchStoppedPhones();
  await world.clock.advanceBy(durationMs);
  invariants.assertReachablePhonesHoldAlerts(world);
  invariants.assertConcernedPhonesSounded(world);
  invariants.assertNoExtraSound(world);
  invariants.assertNoForgeryPassed(world);
  invariants.assertNoErrorLogged(world);
}

/** The server refuses an alert that a fast clock dated in the future. Its issuer taps Retry once that date is past. */
async function endOutage(world: SoakWorld): Promise<void> {
  world.phones.forEach(({ device }) => device.networkMonitor.setValue(true));
  const latestIssueMs = Math.max(...world.sentAlerts.map(({ issuedAt }) => Date.parse(issuedAt)));
  await settleAndCheck(world, Math.max(SETTLING_TIME_MS, latestIssueMs - world.clock.getTimeMs()));
  for (const { device } of world.issuerPhones) {
    device.engine.alertStore
      .getAlerts(world.sentAlerts.map(({ id }) => id))
      .filter(({ isOwn, uploadState }) => isOwn && uploadState === 'failed')
      .forEach(({ alert }) => device.engine.uploadQueue.retryFailedUpload(alert.id));
  }
  await settleAndCheck(world, SETTLING_TIME_MS);
}

/** Runs 30 phones through 72 hours of outage and faults. Rejects when an invariant fails. */
export async function runSoak(seed: number): Promise<SoakSummary> {
  const world = new SoakWorld(seed);
  // Only the issuers have ever been online.
  world.phones.forEach((phone) => phone.device.networkMonitor.setValue(world.issuerPhones.includes(phone)));
  await world.launchStoppedPhones();
  for (const { device } of world.issuerPhones) {
    await device.engine.issuerAccount.signIn(TEST_ACCOUNT.email, TEST_ACCOUNT.password);
    device.networkMonitor.setValue(false);
  }

  const revocationPeriodIndex = world.generateInteger(PERIOD_COUNT);
  for (let periodIndex = 0; periodIndex < PERIOD_COUNT; periodIndex += 1) {
    if (periodIndex === revocationPeriodIndex) {
      revokeIssuerKey(world);
    }
    await runFaultySteps(world);
    await settleAndCheck(world, SETTLING_TIME_MS);
  }

  await endOutage(world);
  invariants.assertSentAlertsReachedFeed(world);

  world.phones.forEach(({ device }) => device.database.close());
  return {
    sentAlertCount: world.sentAlerts.length,
    soundCount: world.phones.flatMap(({ notifications }) => notifications.filter(({ sound }) => sound))
      .length,
    droppedForgeryCount: world.phones.reduce(
      (sum, { device }) => sum + device.engine.invalidSignatureCounter.getValue(),
      0,
    ),
  };
}

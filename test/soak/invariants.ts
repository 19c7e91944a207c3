import assert from 'node:assert/strict';
import { getAlertArea, getSeverityRank } from '../../src/lib/alerts/alert';
import type { Alert } from '../../src/lib/alerts/alert';
import { hashMeshItem } from '../../src/lib/crypto/canonicalJson';
import { calculateDistanceKm } from '../../src/lib/geo/coordinates';
import type { SoakPhone } from './SoakPhone';
import type { SoakWorld } from './SoakWorld';

const HOME_RADIUS_KM = 5;

function describePair(phone: SoakPhone, alert: Alert): string {
  return `${phone.radio.name}, "${alert.title}"${alert.cancelsId ? ' (cancellation)' : ''} ${alert.id}`;
}

/** The alerts and cancellations that are in force, by the true time and everything that was ever signed. */
function listAlertsInForce({ clock, revokedKeyIds, signedAlerts }: SoakWorld): Alert[] {
  return signedAlerts.filter(
    ({ id, keyId, expiresAt }) =>
      Date.parse(expiresAt) > clock.getTimeMs() &&
      !revokedKeyIds.has(keyId) &&
      !signedAlerts.some(({ cancelsId }) => cancelsId === id),
  );
}

function holdsAlert({ device }: SoakPhone, alert: Alert): boolean {
  const stored = device.engine.alertStore.getAlert(alert.id);
  return stored?.verification === 'verified' && stored.hash === hashMeshItem(alert);
}

/** A phone whose clock is ahead takes an alert for expired, which no peer may correct. */
function holdsUnexpiredAlert(phone: SoakPhone, alert: Alert): boolean {
  return (
    holdsAlert(phone, alert) && Date.parse(alert.expiresAt) > phone.device.engine.serverClock.getTimeMs()
  );
}

/** An alert could reach a phone if the feed has it and the phone is online, or if a phone in radio range has it. */
export function assertReachablePhonesHoldAlerts(world: SoakWorld): void {
  for (const alert of listAlertsInForce(world)) {
    const isInFeed = world.server.feed.some(({ id }) => id === alert.id);
    const holders = world.phones.filter((phone) => holdsUnexpiredAlert(phone, alert));
    for (const phone of world.phones) {
      const isReachable =
        (isInFeed && phone.isOnline()) || holders.some(({ radio }) => radio.neighbors.has(phone.radio));
      if (isReachable && !phone.deletedAlertIds.has(alert.id)) {
        assert(holdsAlert(phone, alert), `a reachable phone lacks an alert: ${describePair(phone, alert)}`);
      }
    }
  }
}

function isRelevantToPhone(phone: SoakPhone, alert: Alert): boolean {
  const { center, radiusKm } = getAlertArea(alert);
  const isOwn = phone.device.engine.issuerAccount.profile.getValue()?.keyId === alert.keyId;
  return (
    alert.cancelsId === null && !isOwn && calculateDistanceKm(center, phone.home) <= radiusKm + HOME_RADIUS_KM
  );
}

/** The alerts of one feed pull share the sound of the most severe one. */
export function assertConcernedPhonesSounded(world: SoakWorld): void {
  for (const alert of listAlertsInForce(world)) {
    for (const phone of world.phones.filter(
      (each) => isRelevantToPhone(each, alert) && holdsUnexpiredAlert(each, alert),
    )) {
      const notification = phone.notifications.find(({ alertId }) => alertId === alert.id);
      const hasSounded = phone.notifications.some(
        ({ shownAtMs, sound }) =>
          shownAtMs === notification?.shownAtMs &&
          sound &&
          getSeverityRank(sound) >= getSeverityRank(alert.severity),
      );
      assert(hasSounded, `a phone did not sound: ${describePair(phone, alert)}`);
    }
  }
}

export function assertNoExtraSound({ phones, signedAlerts }: SoakWorld): void {
  for (const alert of signedAlerts) {
    for (const phone of phones) {
      const sounds = phone.notifications.filter(
        ({ alertId, sound }) => alertId === alert.id && sound !== null,
      );
      const maxSoundCount = isRelevantToPhone(phone, alert) ? 1 : 0;
      assert(
        sounds.length <= maxSoundCount,
        `a phone sounded ${sounds.length} times: ${describePair(phone, alert)}`,
      );
    }
  }
}

export function assertNoForgeryPassed({ phones, server, signedAlerts }: SoakWorld): void {
  const genuineHashes = new Set(signedAlerts.map((alert) => hashMeshItem(alert)));
  for (const { notifications, offeredHashes, radio } of phones) {
    assert(
      notifications.every(({ id }) => genuineHashes.has(id)),
      `${radio.name} notified a forgery`,
    );
    assert(
      [...offeredHashes].every((hash) => genuineHashes.has(hash)),
      `${radio.name} relayed a forgery`,
    );
  }
  assert(
    server.feed.every((alert) => genuineHashes.has(hashMeshItem(alert))),
    'a forgery was uploaded',
  );
}

/** The server refuses the alerts of a revoked key. */
export function assertSentAlertsReachedFeed({ revokedKeyIds, sentAlerts, server }: SoakWorld): void {
  for (const alert of sentAlerts.filter(({ keyId }) => !revokedKeyIds.has(keyId))) {
    assert(
      server.feed.some(({ id }) => id === alert.id),
      `"${alert.title}" ${alert.id} never reached the feed`,
    );
  }
}

export function assertNoErrorLogged({ phones }: SoakWorld): void {
  assert.deepEqual(
    phones.flatMap(({ device }) => device.loggedErrors),
    [],
  );
}

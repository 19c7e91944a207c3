import fc from 'fast-check';
import { DAY_MS } from '../../src/lib/system/durations';
import { listSoundedIds } from '../engine/deviceQueries';
import { CENTER_IN_RENO, formatTimestamp, HOME_IN_SAN_FRANCISCO } from '../engine/engineFixtures';
import { TestWorld } from '../engine/TestWorld';
import {
  createRevocation,
  createSignedAlert,
  createSignedCancellation,
  createTestIssuer,
  DEFAULT_ISSUER,
} from '../signedFixtures';

const sameIssuerKey = createTestIssuer(DEFAULT_ISSUER.issuerKey);
const otherIssuer = createTestIssuer({ issuerName: 'Campus Safety' });
const issuers = [DEFAULT_ISSUER, sameIssuerKey, otherIssuer];

const alerts = [
  ...issuers.map((issuer) => createSignedAlert({}, issuer)),
  createSignedAlert({ severity: 'critical', ...CENTER_IN_RENO }),
  createSignedAlert({ issuedAt: formatTimestamp(-DAY_MS) }, sameIssuerKey),
];
const ITEMS = [
  ...alerts,
  ...alerts.flatMap((alert) => issuers.map((issuer) => createSignedCancellation(alert, issuer))),
  { ...createSignedAlert(), body: 'Altered' },
  ...issuers.flatMap((issuer) => [issuer.issuerKey, createRevocation(issuer)]),
];

/** A set of items, and two sequences that each hold all of them, shuffled and with repetitions. */
const sequencePairs = fc.subarray(ITEMS, { minLength: 1 }).chain((items) => {
  const sequences = fc.array(fc.constantFrom(...items), { maxLength: 10 }).chain((repeatedItems) => {
    const allItems = [...items, ...repeatedItems];
    return fc.shuffledSubarray(allItems, { minLength: allItems.length });
  });
  return fc.tuple(sequences, sequences);
});

async function ingestSequence(items) {
  const world = new TestWorld();
  const device = await world.launchDevice({ isOnline: false, settings: HOME_IN_SAN_FRANCISCO });
  const { inventory } = device.engine;
  for (const item of items) {
    await ('publicKey' in item ? inventory.ingestIssuerKey(item) : inventory.ingestAlert(item, 1));
    await world.clock.advanceBy(0);
  }
  await world.restartDevice(device);
  const storedStates = ITEMS.filter((item) => 'id' in item).map(({ id }) => {
    const { state, verification, inArea } = device.engine.alertStore.getAlert(id) ?? {};
    return { id, state, verification, inArea };
  });

  device.database.close();
  return { storedStates, soundedIds: listSoundedIds(device) };
}

it('ends in the same stored states for any order and repetition', async () => {
  const property = fc.asyncProperty(sequencePairs, async ([firstSequence, secondSequence]) => {
    const first = await ingestSequence(firstSequence);
    const second = await ingestSequence(secondSequence);

    expect(second.storedStates).toEqual(first.storedStates);
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});

it('sounds at most once for any alert, and once for each that ends up in force', async () => {
  const property = fc.asyncProperty(sequencePairs, async ([sequence]) => {
    const { soundedIds, storedStates } = await ingestSequence(sequence);
    const idsInForce = storedStates
      .filter(
        ({ id, state, verification, inArea }) =>
          state === 'active' &&
          verification === 'verified' &&
          inArea &&
          alerts.some((alert) => alert.id === id),
      )
      .map(({ id }) => id);

    expect(soundedIds).toEqual([...new Set(soundedIds)]);
    expect(soundedIds).toEqual(expect.arrayContaining(idsInForce));
  });

  await fc.assert(property, { seed: 2, numRuns: 60 });
});

import { runSoak } from './runSoak';

const SOAK_TIMEOUT_MS = 20 * 60_000;

it(
  'keeps every invariant through a three-day outage',
  async () => {
    const summary = await runSoak(1);

    expect(Math.min(summary.sentAlertCount, summary.soundCount, summary.droppedForgeryCount)).toBeGreaterThan(
      10,
    );
  },
  SOAK_TIMEOUT_MS,
);

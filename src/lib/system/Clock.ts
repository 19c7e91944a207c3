export type CancelTimeout = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch, by this phone's own clock. */
  getTimeMs(): number;
  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout;
  /** Resolves after pending input, rendering and I/O callbacks have run. */
  yieldToEventLoop(): Promise<void>;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};

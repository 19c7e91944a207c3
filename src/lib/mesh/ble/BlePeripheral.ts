import type { Unsubscribe } from '../../system/events';

/** The native library reports neither which central wrote nor when one disconnects. */
export interface BlePeripheral {
  /**
   * Opens the GATT server if necessary and advertises. A later call replaces `manufacturerData` and keeps
   * connections. iOS ignores the data. Rejects on a phone that cannot advertise.
   */
  advertise(manufacturerData: Uint8Array): Promise<void>;
  /** Stops advertising and closes the GATT server. */
  stop(): Promise<void>;
  /** Sends to every subscribed central. A full queue rejects on iOS and drops the frame silently on Android. */
  notify(frame: Uint8Array): Promise<void>;
  onWrite(listener: (frame: Uint8Array) => void): Unsubscribe;
}

import type { Unsubscribe } from '../../system/events';

export type BleState = 'on' | 'off' | 'denied' | 'unsupported';

export interface BleAdvertisement {
  /** The OS's handle for the advertiser: a rotating address on Android, a UUID on iOS. */
  deviceId: string;
  rssi: number | null;
  /** The payload after the company id. Null for an iPhone, which cannot advertise data. */
  manufacturerData: Uint8Array | null;
}

export interface BleConnectionListener {
  onNotification(frame: Uint8Array): void;
  /** Fires once, unless `disconnect` ended the connection. */
  onDisconnect(): void;
}

export interface BleCentral {
  /** iOS cannot schedule background scans, suppresses repeated discoveries and writes with response. */
  readonly platform: 'android' | 'ios';
  /** Also delivers the current state once it is known. */
  onState(listener: (state: BleState) => void): Unsubscribe;
  /** Scans for the mesh service at low latency. The scan has ended when `onError` fires. */
  startScan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): void;
  stopScan(): void;
  /** Connects, negotiates the MTU, discovers the characteristic and subscribes. Has no timeout of its own. */
  connect(deviceId: string, listener: BleConnectionListener): Promise<{ mtu: number }>;
  /** One write at a time per device. On Android the promise resolves once the frame is queued. */
  write(deviceId: string, frame: Uint8Array): Promise<void>;
  /** Ends a connection or a pending `connect`. */
  disconnect(deviceId: string): void;
}

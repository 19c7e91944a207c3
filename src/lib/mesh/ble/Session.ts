import type { Frame, Identity } from './frameCodec';

/** Outbound when this phone is the central. */
export type LinkDirection = 'outbound' | 'inbound';

/** An unreliable frame pipe to one peer, after the handshake. */
export interface Session {
  readonly direction: LinkDirection;
  readonly frameSize: number;
  readonly remoteIdentity: Identity;
  /** Never rejects. */
  writeFrame(frame: Frame): Promise<void>;
  /** Releases the session. With `notifiesPeer`, sends a `close` frame first. */
  close(notifiesPeer: boolean): void;
}

export interface SessionListener {
  handleFrame(frame: Frame): void;
  handleDisconnect(): void;
}

/** Returns null to refuse the session, which the caller then closes. */
export type AdmitSession = (session: Session) => SessionListener | null;

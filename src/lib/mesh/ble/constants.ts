import { MINUTE_MS, SECOND_MS } from '../../system/durations';

export const MESH_SERVICE_UUID = '666c9393-95bc-4560-94cd-636980a8b323';
export const MESH_CHARACTERISTIC_UUID = 'd527bd56-0ed6-4007-82a2-e148beafead5';

/** The Bluetooth SIG reserves 0xFFFF for use without an assigned company id. */
export const MANUFACTURER_ID = 0xffff;

export const REQUESTED_MTU = 247;

// Advertising

export const PEER_KEY_BYTE_COUNT = 3;
export const PEER_ID_LIFETIME_MS = 15 * MINUTE_MS;
/** Android takes a new address at every restart of the advertiser, which fails the connections under way. */
export const MIN_ADVERTISING_RESTART_INTERVAL_MS = 2 * SECOND_MS;
export const ADVERTISING_RETRY_BACKOFF = {
  baseDelayMs: 5 * SECOND_MS,
  growthFactor: 2,
  maxDelayMs: 15 * MINUTE_MS,
};

// Scanning

export const SCAN_SCHEDULES = {
  // Continuous. The restart resets the duplicate filter of iOS and the long-scan demotion of Android.
  foreground: { windowMs: 30 * SECOND_MS, periodMs: 30 * SECOND_MS },
  balanced: { windowMs: 10 * SECOND_MS, periodMs: 30 * SECOND_MS },
  saver: { windowMs: 10 * SECOND_MS, periodMs: 2 * MINUTE_MS },
};
/** Keeps any 30 s to 5 starts. Android drops a sixth without reporting an error. */
export const MIN_SCAN_RESTART_INTERVAL_MS = 6_500;
/** Lets a peer that is discovered late in one window and early in the previous one stay nearby. */
export const NEARBY_GRACE_MS = 10 * SECOND_MS;
/** Android reports every advertisement, several a second for each peer. */
export const MIN_SIGHTING_INTERVAL_MS = 5 * SECOND_MS;
/** Longer than any scan period, so that a peer keeps its backoff from one window to the next. */
export const KNOWN_PEER_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_KNOWN_PEERS = 256;

// Link selection

export const MAX_HELD_OUTBOUND_LINKS = 3;
export const MAX_HELD_LINKS = 6;
/** One more than is held, for a peer whose digest differs. Typical controllers allow no more. */
export const MAX_LINKS = MAX_HELD_LINKS + 1;
/** A link may be evicted after this long without packet data. */
export const LINK_IDLE_MS = 3 * SECOND_MS;
/** How long a link beyond the held number has to move an item, and so earn the slot of another. */
export const LINK_PROBATION_MS = 15 * SECOND_MS;
export const EVICTION_RETRY_INTERVAL_MS = SECOND_MS;
/** An older sighting is unlikely to lead to a connection, since phones move and change address. */
export const MAX_CONNECTABLE_SIGHTING_AGE_MS = 30 * SECOND_MS;
/** While an alert spreads over held links, digests differ briefly and need no new connection. */
export const DIGEST_SETTLE_MS = 4 * SECOND_MS;
/** Shorter than `PEER_ID_LIFETIME_MS`, since a new peer id restarts the wait. */
export const RESYNC_DELAY_MS = 10 * MINUTE_MS;
export const MAX_CONNECT_JITTER_MS = 500;
/** Covers connecting, subscribing and the handshake. */
export const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
export const CONNECT_RETRY_BACKOFF = { baseDelayMs: SECOND_MS, growthFactor: 2, maxDelayMs: 5 * MINUTE_MS };
/** Applies after a link that either side closed, until one of the two digests changes. */
export const RECHECK_BACKOFF = { baseDelayMs: 30 * SECOND_MS, growthFactor: 4, maxDelayMs: 15 * MINUTE_MS };

// Sessions and frames

export const LINK_VERSION = 1;
export const ATT_HEADER_BYTE_COUNT = 3;
/** What fits in the default MTU of 23. */
export const MIN_FRAME_SIZE = 20;
export const MAX_FRAME_SIZE = REQUESTED_MTU - ATT_HEADER_BYTE_COUNT;
export const HANDSHAKE_RETRY_INTERVAL_MS = 600;
export const MAX_HANDSHAKES_PER_SECOND = 10;
/** Android resolves a write when it is queued, and a disconnect discards the queue. */
export const DISCONNECT_DELAY_MS = 300;
export const WINDOW_FRAME_COUNT = 8;
/** Long enough for the reply to a packet to carry its acknowledgement. */
export const ACK_DELAY_MS = 100;
export const RETRANSMIT_BACKOFF = { baseDelayMs: 600, growthFactor: 2, maxDelayMs: 2 * SECOND_MS };
export const MAX_RETRANSMISSIONS = 10;
export const MAX_QUEUED_BYTES_PER_LINK = 16_384;
export const REASSEMBLY_TIMEOUT_MS = 2 * MINUTE_MS;
/** The peripheral waits longer, so that it pings only a central whose timers are suspended, or that has left. */
export const KEEPALIVE_INTERVALS_MS = { outbound: 5 * MINUTE_MS, inbound: 5 * MINUTE_MS + 15 * SECOND_MS };

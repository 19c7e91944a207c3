import { DAY_MS, MINUTE_MS, SECOND_MS } from '../system/durations';

export const PACKET_VERSION = 1;
export const MAX_PACKET_BYTE_COUNT = 4_096;
export const PEER_ID_BYTE_COUNT = 8;
/** The count saturates here, so that no peer can make an alert unforwardable by inflating it. */
export const MAX_HOP_COUNT = 65_535;

/** About 1 KB a packet, so that a new alert never waits long behind an inventory page. */
export const MAX_HASHES_PER_PACKET = 112;
/** History keeps 5,000 alerts; the remainder is room for key records. */
export const MAX_OFFERED_HASHES_PER_LINK = 6_000;
/** The hash of an ingested item is not requested again within the longest lifetime of an alert. */
export const SETTLED_HASH_LIFETIME_MS = 3 * DAY_MS;
export const MAX_SETTLED_HASHES = 10_000;

/** A packet that has been handed to the transport can no longer be overtaken. */
export const MAX_PACKETS_IN_FLIGHT_PER_LINK = 2;
export const MAX_REQUESTS_PER_LINK = 8;
export const REQUEST_TIMEOUT_MS = 3 * SECOND_MS;
export const REQUEST_RETRY_BACKOFF = {
  baseDelayMs: 4 * SECOND_MS,
  growthFactor: 2,
  maxDelayMs: 5 * MINUTE_MS,
};
/** Enough that the last retries fall after `REDELIVERY_INTERVAL_MS`. */
export const MAX_REQUEST_FAILURES = 10;
export const UNKNOWN_KEY_RETRY_DELAY_MS = MINUTE_MS;
export const REDELIVERY_INTERVAL_MS = 10 * MINUTE_MS;
export const MAX_RECORDED_DELIVERIES = 20_000;

export const MAX_QUEUED_ITEMS_PER_LINK = 2 * MAX_REQUESTS_PER_LINK;
export const MAX_VERIFICATIONS_PER_SECOND = 25;
export const MAX_INVALID_ITEMS_PER_LINK = 3;

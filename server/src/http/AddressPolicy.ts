import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { ServerConfig } from '../config.js';
import { httpErrors } from './httpErrors.js';

const IPV6_SUBSCRIBER_PREFIX_LENGTH = 64;

/** Identifies a client by address and limits its request rate, for HTTP and WebSocket alike. */
export class AddressPolicy {
  readonly isTrustedProxy: (address: string, hopIndex: number) => boolean;
  private readonly requestLimiter: RateLimiterMemory;

  constructor(config: ServerConfig) {
    this.isTrustedProxy = proxyAddress.compile(config.TRUST_PROXY);
    this.requestLimiter = new RateLimiterMemory({ points: config.REQUESTS_PER_MINUTE, duration: 60 });
  }

  /** An IPv4 address, or an IPv6 /64 prefix, since one subscriber controls all addresses of that prefix. */
  getClientAddress(request: IncomingMessage): string {
    const text = proxyAddress(request, this.isTrustedProxy);
    if (!ipaddr.isValid(text)) return 'unknown';
    const address = ipaddr.process(text);
    if (address.kind() === 'ipv4') return address.toString();
    const network = ipaddr.IPv6.networkAddressFromCIDR(
      `${address.toString()}/${IPV6_SUBSCRIBER_PREFIX_LENGTH}`,
    );
    return `${network.toString()}/${IPV6_SUBSCRIBER_PREFIX_LENGTH}`;
  }

  /** Throws a 429 error once `address` exceeds REQUESTS_PER_MINUTE on this instance. */
  async countRequest(address: string): Promise<void> {
    // Unlike consume, penalty resolves when the limit is exceeded.
    const { consumedPoints, msBeforeNext } = await this.requestLimiter.penalty(address);
    if (consumedPoints > this.requestLimiter.points)
      throw httpErrors.createTooManyRequestsError(msBeforeNext);
  }
}

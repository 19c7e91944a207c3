import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { ServerConfig } from '../config.js';
import { hashToken } from '../crypto/tokens.js';
import type { Database } from '../db/database.js';
import { loginAttempts } from '../db/schema.js';
import { httpErrors } from '../http/httpErrors.js';

const WINDOW_SECONDS = 15 * 60;

/** What each address may still try once an account exceeds LOGIN_FAILURES_PER_ACCOUNT. */
const REDUCED_ATTEMPT_LIMIT = 2;

/**
 * Limits password guessing across all instances.
 *
 * An account is never locked, since anyone who knows its email could then keep its owner out. Its limit only
 * reduces the attempts of each address, so the owner can always sign in from an address that has not failed.
 */
export class LoginThrottle {
  private readonly counters: RateLimiterPostgres;

  constructor(
    database: Database,
    private readonly config: ServerConfig,
  ) {
    this.counters = new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(loginAttempts),
      tableCreated: true,
      points: config.LOGIN_FAILURES_PER_ADDRESS,
      duration: WINDOW_SECONDS,
    });
  }

  /** Counts the attempt as failed before the password is checked, so parallel guesses cannot pass a limit. */
  async countAttempt(email: string, address: string): Promise<void> {
    const keys = createCounterKeys(email, address);
    await this.incrementWithinLimit(keys.address, this.config.LOGIN_FAILURES_PER_ADDRESS);

    const accountFailureCount = (await this.counters.get(keys.account))?.consumedPoints ?? 0;
    const attemptLimit = this.config.LOGIN_FAILURES_PER_ACCOUNT_AND_ADDRESS;
    const isAccountTargeted = accountFailureCount >= this.config.LOGIN_FAILURES_PER_ACCOUNT;
    await this.incrementWithinLimit(
      keys.accountAndAddress,
      isAccountTargeted ? Math.min(attemptLimit, REDUCED_ATTEMPT_LIMIT) : attemptLimit,
    );
    await this.counters.penalty(keys.account);
  }

  /** Reverts countAttempt after a correct password. */
  async refundAttempt(email: string, address: string): Promise<void> {
    const keys = createCounterKeys(email, address);
    await Promise.all([
      this.counters.reward(keys.address),
      this.counters.reward(keys.account),
      this.counters.delete(keys.accountAndAddress),
    ]);
  }

  private async incrementWithinLimit(key: string, limit: number): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.counters.penalty(key);
    if (consumedPoints > limit) throw httpErrors.createTooManySignInsError(msBeforeNext);
  }
}

function createCounterKeys(
  email: string,
  address: string,
): Record<'address' | 'account' | 'accountAndAddress', string> {
  // The hash bounds the key's length, and hides a password that was typed into the email field.
  const account = hashToken(email);
  return { address, account, accountAndAddress: `${account} ${address}` };
}

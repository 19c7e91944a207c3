import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { readFeedPage } from '../alerts/feed.js';
import { getLatestCursor, INITIAL_CURSOR } from '../db/cursors.js';
import { openConnection, QUERY_TIMEOUT_MS } from '../db/database.js';
import type { QueryRunner } from '../db/database.js';
import { alerts, issuerKeys } from '../db/schema.js';
import { CHANGE_CHANNEL } from '../db/writeLock.js';
import { SECOND_MS } from '../durations.js';
import { listKeys } from '../keys/issuerKeys.js';
import type { ServerContext } from '../ServerContext.js';
import { createAlertMessage, createIssuerKeyMessage } from './protocol.js';

const RECONNECT_DELAY_MS = SECOND_MS / 2;
// A connection can fail without an error. The query then times out, which triggers a reconnection.
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Turns the alerts and key records that any instance commits into push messages.
 *
 * A notification carries no data and only prompts a read from the last cursor, so nothing is lost while the
 * connection is down. The connection is outside the pool, so a burst of requests cannot delay a push.
 */
export class ChangeListener {
  private alertCursor = INITIAL_CURSOR;
  private keyCursor = INITIAL_CURSOR;
  private isStopped = false;
  private wakeController = new AbortController();
  private loop?: Promise<void>;

  constructor(
    private readonly context: ServerContext,
    private readonly broadcast: (messages: string[]) => void,
  ) {}

  async start(): Promise<void> {
    this.alertCursor = await getLatestCursor(this.context.database, alerts.receivedAt);
    this.keyCursor = await getLatestCursor(this.context.database, issuerKeys.changedAt);
    this.loop = this.listenUntilStopped();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.wakeController.abort();
    await this.loop;
  }

  private async listenUntilStopped(): Promise<void> {
    while (!this.isStopped) {
      try {
        await this.listenUntilDisconnected();
      } catch (error) {
        this.context.metrics.listenerConnected.set(0);
        this.context.logger.warn({ error }, 'The change listener has no database connection');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  private async listenUntilDisconnected(): Promise<void> {
    const client = await openConnection(this.context.config.DATABASE_URL, {
      query_timeout: QUERY_TIMEOUT_MS,
    });
    const connection = drizzle(client);
    const wakeLoop = (): void => this.wakeController.abort();
    client.on('notification', wakeLoop).on('error', wakeLoop);
    try {
      await client.query(`listen ${CHANGE_CHANNEL}`);
      this.context.metrics.listenerConnected.set(1);
      while (!this.isStopped) {
        // Replaced before the read, so a notification that arrives during the read skips the wait.
        this.wakeController = new AbortController();
        const hasMore = await this.broadcastChanges(connection);
        if (!hasMore)
          await sleep(POLL_INTERVAL_MS, undefined, { signal: this.wakeController.signal }).catch(() => {});
      }
    } finally {
      await client.end();
    }
  }

  /** Returns whether more alerts remain. */
  private async broadcastChanges(connection: QueryRunner): Promise<boolean> {
    // Keys are read last and sent first, so a phone always holds an alert's key before the alert.
    const page = await readFeedPage(connection, this.alertCursor);
    const keys = await listKeys(connection, this.keyCursor);
    this.broadcast([
      ...keys.map(({ record }) => createIssuerKeyMessage(record)),
      ...page.alertJsons.map(createAlertMessage),
    ]);
    this.alertCursor = page.nextSince;
    this.keyCursor = keys.at(-1)?.changedAt ?? this.keyCursor;
    return page.hasMore;
  }
}

import { eq } from 'drizzle-orm';
import { compareAlertPriority } from '../alerts/alert';
import type { Alert } from '../alerts/alert';
import { ONLINE_SOURCE } from '../alerts/AlertIngestion';
import type { AlertIngestion } from '../alerts/AlertIngestion';
import { AlertBatch } from '../alerts/AlertStore';
import type { AlertStore } from '../alerts/AlertStore';
import { parseAlert, parseIssuerKey, VALIDATIONS_PER_YIELD } from '../alerts/validation';
import type { ApiClient } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import { cursors } from '../db/schema';
import type { SqliteDatabase } from '../db/SqliteDatabase';
import type { KeyIngestion } from '../keys/KeyIngestion';
import type { KeyRefreshSchedule } from '../keys/KeyRefreshSchedule';
import type { KeyRing } from '../keys/KeyRing';
import type { Clock } from '../system/Clock';
import type { ServerClock } from '../system/ServerClock';
import type { Connectivity } from './Connectivity';

interface FeedReaderOptions {
  api: ApiClient;
  database: SqliteDatabase;
  alertStore: AlertStore;
  alertIngestion: AlertIngestion;
  keyRing: KeyRing;
  keyIngestion: KeyIngestion;
  connectivity: Connectivity;
  clock: Clock;
  serverClock: ServerClock;
}

interface FeedDownload {
  alerts: Alert[];
  nextSince: string | undefined;
  /** False if a page after the first one failed. */
  isComplete: boolean;
}

/** One pull of the feed: every page, then the keys if they are due, ingested as one batch. */
export class FeedReader {
  constructor(private readonly options: FeedReaderOptions) {}

  /** Resolves with whether the phone has caught up with the server. Rejects if the first page fails. */
  async readFeed(keyRefreshSchedule: KeyRefreshSchedule): Promise<boolean> {
    const { alertStore, keyIngestion } = this.options;
    const { alerts, nextSince, isComplete } = await this.downloadPages();
    const keyResult = await this.downloadKeys(alerts, keyRefreshSchedule);
    const issuerKeys = Array.isArray(keyResult) ? keyResult : [];
    const usedKeyIds = new Set(alerts.map(({ keyId }) => keyId));

    // Each record costs a signature check, so only the ones that these alerts need may delay them.
    const batch = new AlertBatch();
    await keyIngestion.addIssuerKeys(
      issuerKeys.filter((key) => usedKeyIds.has(parseIssuerKey(key)?.keyId ?? '')),
    );
    const hasIdConflict = await this.ingestAlerts(alerts, batch);
    await keyIngestion.recheckAlerts(batch);
    // Alerts that the store may lack stay ahead of the cursor. It keeps only the newest ones with an unknown key.
    const isAwaitingKeys = !Array.isArray(keyResult) && alerts.some((alert) => !this.hasKey(alert));
    if (nextSince !== undefined && !isAwaitingKeys && !hasIdConflict) {
      alertStore.commitChanges({ batch, writeInTransaction: () => this.saveCursor(nextSince) });
    }
    await keyIngestion.addIssuerKeys(issuerKeys);
    await keyIngestion.recheckAlerts(batch);
    return isComplete && keyResult !== 'failed';
  }

  /** Resolves with null if no refresh is due. */
  private downloadKeys(alerts: Alert[], schedule: KeyRefreshSchedule): Promise<unknown[] | null | 'failed'> {
    const { alertStore, api } = this.options;
    if (alerts.some((alert) => !this.hasKey(alert))) {
      schedule.reportUnknownKey();
    }
    // A phone that missed an alert's push can also have missed the revocation of its key.
    if (alerts.some((alert) => this.hasKey(alert) && !alertStore.getAlert(alert.id))) {
      schedule.markRefreshDue();
    }
    return schedule.fetchKeysIfDue(() => api.fetchIssuerKeys()).catch(() => 'failed');
  }

  private hasKey({ keyId }: Alert): boolean {
    return this.options.keyRing.getKey(keyId) !== undefined;
  }

  /** Resolves with whether an unexpired alert was refused because another verified alert has its id. */
  private async ingestAlerts(alerts: Alert[], batch: AlertBatch): Promise<boolean> {
    const { alertIngestion, clock, serverClock } = this.options;
    let hasIdConflict = false;
    for (const alert of alerts.sort(compareAlertPriority)) {
      const outcome = alertIngestion.ingestAlert(alert, ONLINE_SOURCE, { batch });
      hasIdConflict ||= outcome === 'idTaken' && Date.parse(alert.expiresAt) > serverClock.getTimeMs();
      await clock.yieldToEventLoop();
    }
    return hasIdConflict;
  }

  private async downloadPages(): Promise<FeedDownload> {
    const { api, connectivity } = this.options;
    const download: FeedDownload = { alerts: [], nextSince: this.readCursor(), isComplete: false };
    for (let pageIndex = 0; !download.isComplete; pageIndex += 1) {
      try {
        const page = await api.fetchFeedPage(download.nextSince);
        connectivity.recordContact();
        download.alerts.push(...(await this.parseAlerts(page.alerts)));
        download.nextSince = page.nextSince;
        download.isComplete = !page.hasNextPage;
      } catch (error) {
        if (pageIndex === 0 || !(error instanceof ApiError)) {
          throw error;
        }
        break;
      }
    }
    return download;
  }

  /** Skips malformed items, so that one of them cannot block the feed. */
  private async parseAlerts(inputs: unknown[]): Promise<Alert[]> {
    const alerts: Alert[] = [];
    for (let index = 0; index < inputs.length; index += VALIDATIONS_PER_YIELD) {
      alerts.push(
        ...inputs.slice(index, index + VALIDATIONS_PER_YIELD).flatMap((input) => parseAlert(input) ?? []),
      );
      await this.options.clock.yieldToEventLoop();
    }
    return alerts;
  }

  private readCursor(): string | undefined {
    return this.options.database.select().from(cursors).where(eq(cursors.name, 'feed')).get()?.value;
  }

  private saveCursor(value: string): void {
    this.options.database
      .insert(cursors)
      .values({ name: 'feed', value })
      .onConflictDoUpdate({ target: cursors.name, set: { value } })
      .run();
  }
}

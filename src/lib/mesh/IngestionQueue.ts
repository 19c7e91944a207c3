import type { CancelTimeout, Clock } from '../system/Clock';
import { SECOND_MS } from '../system/durations';
import { MAX_QUEUED_ITEMS_PER_LINK, MAX_VERIFICATIONS_PER_SECOND } from './constants';
import type { LinkId } from './MeshTransport';

type IngestionTask = () => Promise<void>;

const CLOSED_LINKS = 'closedLinks';

/**
 * Runs one verification at a time, at a bounded rate, and takes the links in turn. A peer that floods its own
 * queue therefore delays another peer's item by one verification.
 */
export class IngestionQueue {
  private readonly queues = new Map<LinkId | typeof CLOSED_LINKS, IngestionTask[]>();
  private isRunning = false;
  private windowStartMs = 0;
  private windowTaskCount = 0;
  private cancelResume: CancelTimeout | null = null;

  constructor(private readonly clock: Clock) {}

  /** Returns false if the link's queue is full. A peer that sends only requested items never fills it. */
  enqueue(linkId: LinkId, task: IngestionTask): boolean {
    const queue = this.queues.get(linkId) ?? [];
    if (queue.length >= MAX_QUEUED_ITEMS_PER_LINK) return false;

    queue.push(task);
    this.queues.set(linkId, queue);
    this.runNextTask();
    return true;
  }

  /** Moves a closed link's tasks to one shared queue, so that reconnecting gains a peer no capacity. */
  closeLink(linkId: LinkId): void {
    const queue = this.queues.get(linkId);
    if (!queue) return;

    this.queues.delete(linkId);
    const sharedQueue = [...(this.queues.get(CLOSED_LINKS) ?? []), ...queue];
    this.queues.set(CLOSED_LINKS, sharedQueue.slice(0, MAX_QUEUED_ITEMS_PER_LINK));
  }

  clear(): void {
    this.queues.clear();
    this.cancelResume?.();
  }

  private runNextTask(): void {
    const [nextEntry] = this.queues;
    if (this.isRunning || !nextEntry) return;

    this.cancelResume?.();
    if (!this.consumeRateLimit()) {
      const delayMs = this.windowStartMs + SECOND_MS - this.clock.getTimeMs();
      this.cancelResume = this.clock.scheduleTimeout(() => this.runNextTask(), delayMs);
      return;
    }

    const [linkId, [task, ...remainingTasks]] = nextEntry;
    this.queues.delete(linkId);
    if (remainingTasks.length > 0) this.queues.set(linkId, remainingTasks);

    this.isRunning = true;
    void task!().finally(() => {
      this.isRunning = false;
      this.runNextTask();
    });
  }

  private consumeRateLimit(): boolean {
    const nowMs = this.clock.getTimeMs();
    if (nowMs < this.windowStartMs || nowMs >= this.windowStartMs + SECOND_MS) {
      this.windowStartMs = nowMs;
      this.windowTaskCount = 0;
    }
    this.windowTaskCount += 1;
    return this.windowTaskCount <= MAX_VERIFICATIONS_PER_SECOND;
  }
}

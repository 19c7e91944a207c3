import type { Clock } from '../system/Clock';
import { Timer } from '../system/Timer';
import { MAX_QUEUED_ITEMS_PER_LINK, MAX_VERIFICATIONS_PER_SECOND } from './constants';
import type { LinkId } from './MeshTransport';
import { RateLimiter } from './RateLimiter';

type IngestionTask = () => Promise<void>;

const CLOSED_LINKS = 'closedLinks';

/**
 * Runs one verification at a time, at a bounded rate, and takes the links in turn. A peer that floods its own
 * queue therefore delays another peer's item by one verification.
 */
export class IngestionQueue {
  private readonly queues = new Map<LinkId | typeof CLOSED_LINKS, IngestionTask[]>();
  private isRunning = false;
  private readonly rateLimiter: RateLimiter;
  private readonly resumeTimer: Timer;

  constructor(clock: Clock) {
    this.rateLimiter = new RateLimiter(clock, MAX_VERIFICATIONS_PER_SECOND);
    this.resumeTimer = new Timer(clock, () => this.runNextTask());
  }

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
    this.resumeTimer.cancel();
  }

  private runNextTask(): void {
    const [nextEntry] = this.queues;
    if (this.isRunning || !nextEntry) return;

    if (!this.rateLimiter.tryAcquire()) {
      this.resumeTimer.fireBy(this.rateLimiter.getWindowEndMs());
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
}

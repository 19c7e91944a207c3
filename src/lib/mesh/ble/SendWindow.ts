import { WINDOW_FRAME_COUNT } from './constants';
import { getSequenceOffset, SEQUENCE_NUMBER_COUNT } from './frameCodec';
import type { Segment } from './frameCodec';

interface QueuedSegment {
  segment: Segment;
  onSettled?: (isAcknowledged: boolean) => void;
}

/** The segments that the peer has not acknowledged, oldest first. */
export class SendWindow {
  private readonly queue: QueuedSegment[] = [];
  /** The sequence number of `queue[0]`. */
  private baseSequence = 0;
  private nextIndex = 0;
  /** How many of the queued segments have been sent at least once. */
  private sentCount = 0;

  isEmpty(): boolean {
    return this.queue.length === 0;
  }

  getByteCount(): number {
    return this.queue.reduce((byteCount, { segment }) => byteCount + segment.payload.length, 0);
  }

  enqueue(segment: Segment, onSettled?: QueuedSegment['onSettled']): void {
    this.queue.push({ segment, onSettled });
  }

  /** Returns null if every segment has been sent or the window is full. */
  takeNextSegment(): (Segment & { sequence: number }) | null {
    const queued = this.queue[this.nextIndex];
    if (!queued || this.nextIndex >= WINDOW_FRAME_COUNT) return null;

    const sequence = (this.baseSequence + this.nextIndex) % SEQUENCE_NUMBER_COUNT;
    this.nextIndex += 1;
    this.sentCount = Math.max(this.sentCount, this.nextIndex);
    return { ...queued.segment, sequence };
  }

  /** Returns whether `ack` covered any new segment. */
  acknowledge(ack: number): boolean {
    const segmentCount = getSequenceOffset(ack, this.baseSequence);
    if (segmentCount === 0 || segmentCount > this.sentCount) return false;

    this.baseSequence = ack;
    this.sentCount -= segmentCount;
    this.nextIndex = Math.max(0, this.nextIndex - segmentCount);
    for (const { onSettled } of this.queue.splice(0, segmentCount)) onSettled?.(true);
    return true;
  }

  /** Makes `takeNextSegment` start again from the oldest unacknowledged segment. */
  rewind(): void {
    this.nextIndex = 0;
  }

  clear(): void {
    for (const { onSettled } of this.queue.splice(0)) onSettled?.(false);
  }
}

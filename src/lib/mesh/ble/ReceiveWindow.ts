import { WINDOW_FRAME_COUNT } from './constants';
import { getSequenceOffset, SEQUENCE_NUMBER_COUNT } from './frameCodec';
import type { Segment } from './frameCodec';

/** Restores the order of segments, holding at most one window of them. */
export class ReceiveWindow {
  private readonly segmentsBySequence = new Map<number, Segment>();
  private expectedSequence = 0;

  getAck(): number {
    return this.expectedSequence;
  }

  /** Returns the segments that are now in order: none for a duplicate or after a gap. */
  insert(sequence: number, segment: Segment): Segment[] {
    if (getSequenceOffset(sequence, this.expectedSequence) >= WINDOW_FRAME_COUNT) return [];
    this.segmentsBySequence.set(sequence, segment);

    const segments: Segment[] = [];
    while (this.segmentsBySequence.has(this.expectedSequence)) {
      segments.push(this.segmentsBySequence.get(this.expectedSequence)!);
      this.segmentsBySequence.delete(this.expectedSequence);
      this.expectedSequence = (this.expectedSequence + 1) % SEQUENCE_NUMBER_COUNT;
    }
    return segments;
  }
}

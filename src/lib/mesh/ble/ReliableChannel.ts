import type { Clock } from '../../system/Clock';
import type { RandomSource } from '../../system/RandomSource';
import { Timer } from '../../system/Timer';
import { calculateBackoffMs } from '../backoff';
import { ACK_DELAY_MS, MAX_RETRANSMISSIONS, RETRANSMIT_BACKOFF, WINDOW_FRAME_COUNT } from './constants';
import type { ChannelFrame, Segment } from './frameCodec';
import { ReceiveWindow } from './ReceiveWindow';
import { SendWindow } from './SendWindow';

interface ReliableChannelOptions {
  clock: Clock;
  random: RandomSource;
  /** False on iOS, which can suspend the app before a timer fires. */
  canDelayAcks: boolean;
  /** Never rejects. A frame that the radio refuses is retransmitted like a lost one. */
  writeFrame(frame: ChannelFrame): Promise<void>;
  onSegment(segment: Segment): void;
  /** The peer has stopped acknowledging. */
  onTimeout(): void;
}

/** Delivers segments once and in order, with a sliding window and cumulative, piggybacked acknowledgements. */
export class ReliableChannel {
  private readonly sendWindow = new SendWindow();
  private readonly receiveWindow = new ReceiveWindow();
  private readonly retransmitTimer: Timer;
  private readonly ackTimer: Timer;
  private timeoutCount = 0;
  /** Segments received since the last frame that carried an acknowledgement. */
  private unacknowledgedCount = 0;
  private isAckDue = false;
  private isWriting = false;
  private isClosed = false;

  constructor(private readonly options: ReliableChannelOptions) {
    this.retransmitTimer = new Timer(options.clock, () => this.retransmitSegments());
    this.ackTimer = new Timer(options.clock, () => this.sendAck());
  }

  hasPendingSegments(): boolean {
    return !this.sendWindow.isEmpty();
  }

  getPendingByteCount(): number {
    return this.sendWindow.getByteCount();
  }

  sendSegment(segment: Segment, onSettled?: (isAcknowledged: boolean) => void): void {
    this.sendWindow.enqueue(segment, onSettled);
    if (!this.retransmitTimer.isPending()) this.restartRetransmitTimer();
    this.writeNextFrame();
  }

  handleFrame(frame: ChannelFrame): void {
    if (this.sendWindow.acknowledge(frame.ack)) {
      this.timeoutCount = 0;
      this.restartRetransmitTimer();
    }
    if (frame.kind !== 'ack') this.receiveSegment(frame.sequence, frame);
    this.writeNextFrame();
  }

  close(): void {
    this.isClosed = true;
    this.retransmitTimer.cancel();
    this.ackTimer.cancel();
    this.sendWindow.clear();
  }

  private receiveSegment(sequence: number, segment: Segment): void {
    this.unacknowledgedCount += 1;
    const orderedSegments = this.receiveWindow.insert(sequence, segment);
    for (const orderedSegment of orderedSegments) {
      if (!this.isClosed) this.options.onSegment(orderedSegment);
    }
    // A reply sent from `onSegment` has already carried the acknowledgement.
    if (this.isClosed || this.unacknowledgedCount === 0) return;

    const isMidPacket = orderedSegments.at(-1)?.kind === 'fragment';
    const canDelayAck = this.options.canDelayAcks || isMidPacket;
    if (canDelayAck && this.unacknowledgedCount < WINDOW_FRAME_COUNT / 2) {
      this.ackTimer.fireBy(this.options.clock.getTimeMs() + ACK_DELAY_MS);
    } else {
      this.sendAck();
    }
  }

  private sendAck(): void {
    this.isAckDue = true;
    this.writeNextFrame();
  }

  private writeNextFrame(): void {
    if (this.isWriting || this.isClosed) return;
    const segment = this.sendWindow.takeNextSegment();
    if (!segment && !this.isAckDue) return;

    this.isAckDue = false;
    this.unacknowledgedCount = 0;
    this.ackTimer.cancel();
    this.isWriting = true;
    const ack = this.receiveWindow.getAck();
    void this.options.writeFrame(segment ? { ...segment, ack } : { kind: 'ack', ack }).then(() => {
      this.isWriting = false;
      this.writeNextFrame();
    });
  }

  private restartRetransmitTimer(): void {
    if (this.sendWindow.isEmpty()) {
      this.retransmitTimer.cancel();
      return;
    }
    const jitterFraction = this.options.random.generateFraction();
    this.retransmitTimer.restart(
      calculateBackoffMs(RETRANSMIT_BACKOFF, this.timeoutCount + 1, jitterFraction),
    );
  }

  private retransmitSegments(): void {
    this.timeoutCount += 1;
    if (this.timeoutCount > MAX_RETRANSMISSIONS) {
      this.options.onTimeout();
      return;
    }
    this.sendWindow.rewind();
    this.restartRetransmitTimer();
    this.writeNextFrame();
  }
}

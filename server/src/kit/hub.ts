export interface HubEvent {
  /** An audience. */
  to: string;
  event: string;
  payload?: unknown;
}

type Listener = (event: HubEvent) => void;

/** Carries committed events to the listeners in this process. */
export class Hub {
  private readonly listeners = new Map<string, Set<Listener>>();

  subscribe(to: string, listener: Listener): () => void {
    const listeners = this.listeners.get(to) ?? new Set();
    this.listeners.set(to, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(to);
    };
  }

  publish(events: readonly HubEvent[]): void {
    for (const event of events) {
      for (const listener of this.listeners.get(event.to) ?? []) listener(event);
    }
  }
}

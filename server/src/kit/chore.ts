import type { Logger } from 'pino';

/** A background job that runs on a timer or on demand, never twice at once. */
export class Chore {
  private running?: Promise<void>;
  private wanted = false;
  private timer?: NodeJS.Timeout;
  private stopped = false;

  /** `step` returns true while it has more to do. */
  constructor(
    private readonly everyMs: number,
    private readonly step: () => Promise<boolean>,
    private readonly log: Logger,
  ) {}

  /** Resolves once everything that was due at the call is done. */
  run(): Promise<void> {
    this.wanted = true;
    this.running ??= this.drain().finally(() => {
      this.running = undefined;
    });
    return this.running;
  }

  start(): void {
    this.timer = setInterval(() => this.run(), this.everyMs);
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.timer);
    await this.running;
  }

  private async drain(): Promise<void> {
    while (this.wanted && !this.stopped) {
      // The embedded database answers without yielding, so requests get their turn here.
      await new Promise(setImmediate);
      this.wanted = false;
      try {
        if (await this.step()) this.wanted = true;
      } catch (error) {
        this.log.error({ stack: (error as Error).stack }, 'chore failed');
      }
    }
  }
}

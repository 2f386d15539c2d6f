import { setTimeout as delay } from 'node:timers/promises';
import type { Clock } from '../src/store/lib/clock';
import { settled } from './inFlight';

/** Retries an assertion, in real time, until it holds. */
export async function eventually(assertion: () => unknown): Promise<void> {
  const deadline = Date.now() + 10_000;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await delay(5);
    }
  }
}

export class FakeClock implements Clock {
  private time = 0;
  private started = new Date(2027, 0, 5, 9, 14, 7).getTime();
  private readonly timers = new Set<{ due: number; run(): void }>();

  now = () => this.started + this.time;

  elapsed = () => this.time;

  /** Someone sets the date, or the network corrects it. */
  moveDate(ms: number): void {
    this.started += ms;
  }

  /** Time passes, but no timer runs until `advance`: the app is busy or paused. */
  stall(ms: number): void {
    this.time += ms;
  }

  after(ms: number, run: () => void) {
    const timer = { due: this.time + ms, run };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  get waiting(): number {
    return this.timers.size;
  }

  /** Whether something is waiting for exactly this much more time to pass. */
  waitsFor = (ms: number) => [...this.timers].some(({ due }) => due === this.time + ms);

  /** Whatever a timer starts has settled before the next one runs. */
  async advance(ms: number): Promise<void> {
    const end = this.time + ms;
    for (;;) {
      await settled();
      const [next] = [...this.timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
      this.time = Math.max(this.time, next?.due ?? end);
      if (!next) {
        return;
      }
      this.timers.delete(next);
      next.run();
    }
  }
}

import type { Clock } from '../src/domain/clock.ts';

/** Advances one millisecond at each reading, so consecutive events have distinct times. */
export class FakeClock implements Clock {
  private epochMs = Date.parse('2027-01-08T12:00:00Z');

  now(): Date {
    return new Date(this.epochMs++);
  }

  advanceTime(milliseconds: number): void {
    this.epochMs += milliseconds;
  }
}

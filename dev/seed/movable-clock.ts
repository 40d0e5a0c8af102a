import type { Clock } from '@jabita/backend/store/store';
import { after, before } from '@jabita/core/time';

/** Tells the real time, except while the seed acts out the past. */
export class MovableClock implements Clock {
  private moment: Date | null = null;

  now(): Date {
    return this.moment ?? new Date();
  }

  goBack(milliseconds: number): void {
    this.moment = before(new Date(), milliseconds);
  }

  advance(milliseconds: number): void {
    this.moment = after(this.now(), milliseconds);
  }

  release(): void {
    this.moment = null;
  }
}

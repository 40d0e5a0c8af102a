import type { Job, JobHandlers } from '@jabita/backend/store/jobs';
import type { Clock } from '@jabita/backend/store/store';
import { after, SECOND } from '@jabita/core/time';

interface WaitingJob extends Job {
  runAt: Date;
  failures: number;
}

export class JobList {
  private waiting: WaitingJob[] = [];

  constructor(private readonly clock: Clock) {}

  add(job: Job, runAt: Date, failures = 0): void {
    this.waiting.push({ ...job, runAt, failures });
    this.waiting.sort((a, b) => a.runAt.getTime() - b.runAt.getTime());
  }

  /** A job that throws waits ever longer, at the pace that graphile-worker keeps. */
  async runDue(handlers: JobHandlers): Promise<void> {
    for (let job = this.takeDue(); job; job = this.takeDue()) {
      try {
        await handlers[job.name](job.id);
      } catch {
        const failures = job.failures + 1;
        this.add(job, after(this.clock.now(), Math.exp(Math.min(failures, 10)) * SECOND), failures);
      }
    }
  }

  private takeDue(): WaitingJob | undefined {
    const [next] = this.waiting;
    return next && next.runAt <= this.clock.now() ? this.waiting.shift() : undefined;
  }
}

import { Injectable } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { Database } from '../../database/database';
import { Log } from '../log';

export const EVERY_MINUTE = '* * * * *';

interface Job {
  cron: string;
  task: () => Promise<void>;
  running?: Promise<void>;
  runAgain?: boolean;
}

/**
 * Recurring work on pg-boss. A job has no payload: it finds what is due in the tables, by the
 * API's clock. So it commits with the write that makes it due, any run finishes what another
 * left, and the queue holds nothing personal. A task must be safe on two instances at once.
 */
@Injectable()
export class Jobs {
  private readonly jobs = new Map<string, Job>();
  private boss: PgBoss | undefined;

  constructor(
    private readonly db: Database,
    private readonly log: Log,
  ) {}

  /** Call it from a constructor. The job also runs at start-up. */
  every(cron: string, name: string, task: () => Promise<void>): void {
    this.jobs.set(name, { cron, task });
  }

  /** Runs the job here without waiting for its schedule, which remains the retry. */
  soon(name: string): void {
    if (this.boss) this.run(name).catch(() => undefined);
  }

  /** Resolves after a whole run that began after this call. */
  run(name: string): Promise<void> {
    const job = this.jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}`);
    job.runAgain = true;
    job.running ??= this.drain(name, job);
    return job.running;
  }

  /** Runs every job once, as their schedules do. */
  async runAll(): Promise<void> {
    await Promise.allSettled([...this.jobs.keys()].map((name) => this.run(name)));
  }

  async start(): Promise<void> {
    const boss = new PgBoss({
      db: { executeSql: (text, values) => this.db.pool.query(text, values) },
      pollingIntervalSeconds: 5,
      deleteAfterHours: 1,
    });
    boss.on('error', (error) => this.log.failure('The job queue failed', error));
    await this.oneInstanceAtATime(async () => {
      await boss.start();
      for (const [name, { cron }] of this.jobs) {
        await boss.createQueue(name, { name, retryLimit: 0 });
        await boss.schedule(name, cron);
        // pg-boss stores what a handler throws, and an error's message can quote personal data.
        await boss.work(name, { batchSize: 100 }, () =>
          this.run(name).catch(() => Promise.reject(new Error('See the log'))),
        );
      }
    });
    this.boss = boss;
    void this.runAll();
  }

  async stop(): Promise<void> {
    const { boss } = this;
    this.boss = undefined;
    await boss?.stop({ timeout: 10_000 }).catch(() => undefined);
    await Promise.allSettled([...this.jobs.values()].map((job) => job.running));
  }

  private async drain(name: string, job: Job): Promise<void> {
    try {
      while (job.runAgain) {
        job.runAgain = false;
        await job.task();
      }
    } catch (error) {
      this.log.failure(`The job ${name} failed and will run again`, error);
      throw error;
    } finally {
      job.running = undefined;
    }
  }

  /** Instances that create queues at the same moment deadlock on pg-boss's partitions. */
  private async oneInstanceAtATime(work: () => Promise<void>): Promise<void> {
    if (this.db.isEmbedded) return work();
    const client = await this.db.pool.connect();
    try {
      await client.query("SELECT pg_advisory_lock(hashtext('job queues'))");
      await work();
    } finally {
      client.release(true);
    }
  }
}

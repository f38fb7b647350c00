import { type DynamicModule, Module } from '@nestjs/common';
import { Database } from '../database/database';
import { Clock } from './clock';
import { Settings } from './config/settings';
import { FileStore } from './files/file-store';
import { Jobs } from './jobs/jobs';
import { LiveBus } from './live/live-bus';
import { Log } from './log';
import { Mailer } from './mail/mailer';
import { Throttle } from './throttle';

/** What the server stands on. It is opened before the modules and closed after them. */
export interface Ground {
  settings: Settings;
  log: Log;
  clock: Clock;
  db: Database;
  files: FileStore;
}

@Module({})
class CommonModule {}

export function commonModule({ settings, log, clock, db, files }: Ground): DynamicModule {
  const providers = [
    { provide: Settings, useValue: settings },
    { provide: Log, useValue: log },
    { provide: Clock, useValue: clock },
    { provide: Database, useValue: db },
    { provide: FileStore, useValue: files },
    Jobs,
    LiveBus,
    Mailer,
    Throttle,
  ];
  return { module: CommonModule, global: true, providers, exports: providers };
}

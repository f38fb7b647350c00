import 'reflect-metadata';
import { join } from 'node:path';
import { type DynamicModule, Module } from '@nestjs/common';
import type { DestinationStream } from 'pino';
import { Clock } from './common/clock';
import { commonModule, type Ground } from './common/common.module';
import { Settings, StartError } from './common/config/settings';
import type { FileStore } from './common/files/file-store';
import { FolderStore } from './common/files/folder-store';
import { Log } from './common/log';
import { Database } from './database/database';
import { AccountDeletionModule } from './modules/account-deletion/account-deletion.module';
import { AuthModule } from './modules/auth/auth.module';
import { BillingModule } from './modules/billing/billing.module';
import { CommentModule } from './modules/comment/comment.module';
import { FriendModule } from './modules/friend/friend.module';
import { GroupModule } from './modules/group/group.module';
import { HealthModule } from './modules/health/health.module';
import { IdeaModule } from './modules/idea/idea.module';
import { MediaModule } from './modules/media/media.module';
import { ModerationModule } from './modules/moderation/moderation.module';
import { NotificationModule } from './modules/notification/notification.module';
import { ProfileModule } from './modules/profile/profile.module';
import { RatingModule } from './modules/rating/rating.module';
import { ShareModule } from './modules/share/share.module';
import { SiteModule } from './modules/site/site.module';

/** What a program that embeds the server, such as a test, may put in place of the defaults. */
export interface Substitutes {
  clock?: Clock;
  files?: FileStore;
  logTo?: DestinationStream;
  /** Keeps the embedded database in memory. */
  inMemory?: boolean;
}

async function openFileStore({ env, dataDir }: Settings): Promise<FileStore> {
  if (!env.S3_BUCKET) return new FolderStore(join(dataDir, 'media'));
  const { S3Store } = await import('./common/files/s3-store.js');
  return new S3Store(env);
}

function openDatabase({ env, dataDir }: Settings, log: Log, inMemory = false): Promise<Database> {
  if (!env.DATABASE_URL) {
    return Database.open({ folder: inMemory ? undefined : join(dataDir, 'database') }, log);
  }
  return Database.open({ url: env.DATABASE_URL, poolSize: env.DATABASE_POOL_SIZE }, log).catch(
    (error: NodeJS.ErrnoException) => {
      throw new StartError(
        `DATABASE_URL: cannot use that database (${error.message || error.code}).`,
      );
    },
  );
}

export async function openGround(
  env: NodeJS.ProcessEnv,
  substitutes: Substitutes = {},
): Promise<Ground> {
  const settings = new Settings(env);
  const log = new Log(settings.env.LOG_LEVEL, substitutes.logTo);
  return {
    settings,
    log,
    clock: substitutes.clock ?? new Clock(),
    files: substitutes.files ?? (await openFileStore(settings)),
    db: await openDatabase(settings, log, substitutes.inMemory),
  };
}

@Module({
  imports: [
    AuthModule,
    ProfileModule,
    IdeaModule,
    MediaModule,
    GroupModule,
    FriendModule,
    ShareModule,
    RatingModule,
    CommentModule,
    NotificationModule,
    BillingModule,
    AccountDeletionModule,
    ModerationModule,
    HealthModule,
    SiteModule,
  ],
})
class ApplicationModule {}

export function applicationOn(ground: Ground): DynamicModule {
  return { module: ApplicationModule, imports: [commonModule(ground)] };
}

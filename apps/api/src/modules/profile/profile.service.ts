import type { Alerts, DeviceInput, Profile, ProfileInput } from '@ideas/contract';
import { erasureDate, planAt, trialDaysLeft } from '@ideas/rules';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import type { Viewer } from '../../common/http/viewer';
import { LiveBus } from '../../common/live/live-bus';
import { Problem } from '../../common/problem';
import { digest } from '../../common/secrets';
import { Database } from '../../database/database';
import { isUniqueViolation } from '../../database/faults';
import { sql } from '../../database/sql';
import type { Prisma } from '../../generated/client';
import { friendIdsOf } from '../friend/friend.repository';
import { unusedInviteCode } from './invite-code';

@Injectable()
export class ProfileService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveBus,
  ) {}

  async get(id: string): Promise<Profile> {
    const row = await this.db.orm.profile.findUnique({
      where: { id },
      include: { credential: true },
    });
    if (!row?.credential) throw new Problem('SIGNED_OUT');
    const now = this.clock.now();
    return {
      id,
      authSubject: row.authSubject,
      email: row.credential.email,
      emailConfirmed: row.credential.emailConfirmedAt !== null,
      displayName: row.displayName,
      handle: row.handle,
      inviteCode: row.inviteCode,
      createdAt: row.createdAt.toISOString(),
      plan: planAt(row, now),
      trialEndsAt: row.trialEndsAt.toISOString(),
      trialDaysLeft: trialDaysLeft(row.trialEndsAt, now),
      proExpiresAt: row.proExpiresAt?.toISOString() ?? null,
      deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
      erasesAt: row.deletionRequestedAt && erasureDate(row.deletionRequestedAt).toISOString(),
      alerts: { shared: row.alertShared, comment: row.alertComment, rating: row.alertRating },
    };
  }

  async rename(id: string, { displayName, handle }: ProfileInput): Promise<Profile> {
    const profile = await this.update(id, { displayName, handle }).catch((error: unknown) => {
      throw isUniqueViolation(error) ? new Problem('HANDLE_TAKEN') : error;
    });
    await this.announce(id);
    return profile;
  }

  setAlerts(id: string, { shared, comment, rating }: Alerts): Promise<Profile> {
    return this.update(id, { alertShared: shared, alertComment: comment, alertRating: rating });
  }

  async renewInviteCode(id: string): Promise<Profile> {
    return this.update(id, { inviteCode: await unusedInviteCode(this.db) });
  }

  /** A token belongs to the sign-in that registered it last, and ends with it. */
  async registerDevice({ id, tokenHash }: Viewer, { token, platform }: DeviceInput): Promise<void> {
    await this.db.transaction(async (tx) => {
      await tx.rows(sql`DELETE FROM device_token WHERE session_hash = ${tokenHash}`);
      await tx.rows(sql`
        INSERT INTO device_token (token_hash, token, user_id, session_hash, platform, updated_at)
        SELECT ${digest(token)}, ${token}, ${id}, token_hash, ${platform}, ${this.clock.now()}
        FROM session WHERE token_hash = ${tokenHash}
        ON CONFLICT (token_hash) DO UPDATE SET user_id = excluded.user_id,
          session_hash = excluded.session_hash, platform = excluded.platform,
          updated_at = excluded.updated_at`);
    });
  }

  /** After a change of name or plan, which shows on friends' screens and own other devices. */
  async announce(id: string): Promise<void> {
    this.live.send([id, ...(await friendIdsOf(this.db, id))], { type: 'everything' });
  }

  private async update(id: string, data: Prisma.ProfileUpdateManyMutationInput): Promise<Profile> {
    await this.db.orm.profile.updateMany({ where: { id, deletionRequestedAt: null }, data });
    return this.get(id);
  }
}

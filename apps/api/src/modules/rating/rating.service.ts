import type { PageQuery, RatingDetails, RatingResult } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { found } from '../../common/problem';
import { Database } from '../../database/database';
import { sql } from '../../database/sql';
import { IdeaAccess } from '../idea/idea-access';
import { recountRatings } from '../idea/totals.repository';
import { Notifier } from '../notification/notifier';
import { detailsOf } from './rating.repository';

@Injectable()
export class RatingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: IdeaAccess,
    private readonly notifier: Notifier,
  ) {}

  /** Null withdraws. The same stars again notify nobody, but do cover the idea's latest edit. */
  rate(raterId: string, ideaId: string, stars: number | null): Promise<RatingResult> {
    return this.db.transaction(async (tx) => {
      const { idea } = await this.access.toWrite(tx, raterId, ideaId, 'rate');
      const changed = stars !== idea.my_rating;
      if (!changed && (stars === null || idea.rated_revision === idea.revision)) {
        return { ratingAvg: idea.rating_avg, ratingCount: idea.rating_count, myRating: stars };
      }
      await tx.rows(
        stars === null
          ? sql`DELETE FROM rating WHERE idea_id = ${ideaId} AND rater_id = ${raterId}`
          : sql`
            INSERT INTO rating (idea_id, rater_id, stars, idea_revision, updated_at)
            VALUES (${ideaId}, ${raterId}, ${stars}, ${idea.revision}, ${this.clock.now()})
            ON CONFLICT (idea_id, rater_id) DO UPDATE SET stars = excluded.stars,
              idea_revision = excluded.idea_revision, updated_at = excluded.updated_at`,
      );
      const [total] = await recountRatings(tx, [ideaId]);
      if (changed) await this.notifier.rated(tx, idea, raterId, stars);
      this.access.announce(tx, idea);
      return { ...found(total), myRating: stars };
    });
  }

  async details(ownerId: string, ideaId: string, page: PageQuery): Promise<RatingDetails> {
    const { idea } = await this.access.toRead(ownerId, ideaId, 'seeRatingDetails');
    return detailsOf(this.db, idea, page);
  }
}

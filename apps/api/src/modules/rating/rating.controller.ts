import {
  type RatingDetails,
  type RatingResult,
  ratingDetails,
  ratingInput,
  ratingResult,
} from '@ideas/contract';
import { Body, Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { Describe, dto, Id, PageQuery } from '../../common/http/route';
import { Me, type Viewer } from '../../common/http/viewer';
import { RatingService } from './rating.service';

class RatingInput extends dto(ratingInput) {}

@Controller('ideas/:id')
export class RatingController {
  constructor(private readonly ratings: RatingService) {}

  @Put('rating')
  @Describe('Rate an idea that is shared with me', ratingResult)
  rate(
    @Me() viewer: Viewer,
    @Id() id: string,
    @Body() { stars }: RatingInput,
  ): Promise<RatingResult> {
    return this.ratings.rate(viewer.id, id, stars);
  }

  @Delete('rating')
  @Describe('Withdraw my rating', ratingResult)
  withdraw(@Me() viewer: Viewer, @Id() id: string): Promise<RatingResult> {
    return this.ratings.rate(viewer.id, id, null);
  }

  @Get('ratings')
  @Describe('Who gave my idea which stars (Pro)', ratingDetails)
  details(
    @Me() viewer: Viewer,
    @Id() id: string,
    @Query() page: PageQuery,
  ): Promise<RatingDetails> {
    return this.ratings.details(viewer.id, id, page);
  }
}
